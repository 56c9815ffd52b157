import type { GatewayMethod } from '@domain/payments/checkout';
import type { CheckoutRequest, GatewayPayment } from '../../src/gateways/paymentProtocol';

export interface TestNumber {
  number: string;
  status: GatewayPayment['status'];
  /** Shown beside the number, and reported as the reason of a failure. */
  outcome: string;
}

export const testNumbers: Record<GatewayMethod, TestNumber[]> = {
  card: [
    { number: '4242424242424242', status: 'succeeded', outcome: 'Succeeds' },
    { number: '4000000000000002', status: 'failed', outcome: 'The card was declined' },
    { number: '4000000000009995', status: 'failed', outcome: 'Insufficient funds' },
  ],
  ach: [
    { number: '000123456789', status: 'pending', outcome: 'Processes until settled or returned' },
    { number: '000111111113', status: 'failed', outcome: 'The bank account is closed' },
  ],
};

export function findTestNumber(method: GatewayMethod, typedNumber: string): TestNumber | undefined {
  return testNumbers[method].find(({ number }) => number === typedNumber.replace(/\D/g, ''));
}

export function buildTestPayment(
  id: string,
  checkout: Pick<CheckoutRequest, 'reference' | 'method' | 'cents' | 'receiptEmail'>,
  { number, status, outcome }: TestNumber,
  createdAt = new Date().toISOString(),
): GatewayPayment {
  const { reference, method, cents, receiptEmail } = checkout;
  return {
    id,
    reference,
    method,
    cents,
    receiptEmail,
    status,
    label: `${method === 'card' ? 'Card' : 'Bank account'} ending ${number.slice(-4)}`,
    createdAt,
    failure:
      status === 'failed' ? { kind: 'declined', reason: outcome, occurredAt: createdAt } : null,
    refunds: [],
  };
}
