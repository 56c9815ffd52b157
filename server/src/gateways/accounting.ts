import type { Config } from '../config';

export type AccountingGateway = object;

export function createAccountingGateway(_config: Config): AccountingGateway | null {
  return null;
}
