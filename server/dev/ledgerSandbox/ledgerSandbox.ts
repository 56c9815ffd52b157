import { Router } from 'express';

export interface LedgerSandbox {
  /** The environment variables that point the production client at this sandbox. */
  settings: Record<string, string>;
  router: Router;
}

/** `baseUrl` is the address at which `router` is served. */
export async function createLedgerSandbox(_options: {
  baseUrl: string;
  publicUrl: string;
  databaseUrl: string;
}): Promise<LedgerSandbox> {
  return { settings: {}, router: Router() };
}
