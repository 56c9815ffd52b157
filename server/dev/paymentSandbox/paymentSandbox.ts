import { Router } from 'express';

export interface PaymentSandbox {
  /** The environment variables that point the production client at this sandbox. */
  settings: Record<string, string>;
  router: Router;
}

/** `baseUrl` is the address at which `router` is served. */
export async function createPaymentSandbox(_options: {
  baseUrl: string;
  publicUrl: string;
  databaseUrl: string;
}): Promise<PaymentSandbox> {
  return { settings: {}, router: Router() };
}
