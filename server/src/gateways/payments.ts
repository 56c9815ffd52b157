import type { Config } from '../config';

export type PaymentGateway = object;

export function createPaymentGateway(_config: Config): PaymentGateway | null {
  return null;
}
