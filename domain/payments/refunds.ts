import { checkAmountCents } from '../billing/documents';
import type { Payment, Refund } from '../billing/records';
import { getNetCents } from '../billing/status';
import { DomainError } from '../errors';
import { assertValid, checkText, maxLengths } from '../validation';

export type RefundRequest = Omit<Refund, 'occurredAt'>;

export function isGatewayRefundable(payment: Payment): boolean {
  return payment.externalId !== null && getNetCents(payment) > 0;
}

/** A repeat of a recorded refund is valid, because the gateway makes each refund ID once. */
export function validateGatewayRefund(payment: Payment, request: RefundRequest): void {
  const { id, cents, reason } = request;
  if (payment.refunds.some(refund => refund.id === id && refund.cents === cents)) {
    return;
  }
  if (!isGatewayRefundable(payment)) {
    throw new DomainError('payment_not_refundable');
  }
  assertValid({
    cents: checkAmountCents(cents, getNetCents(payment)),
    reason: checkText(reason, { required: true, maxLength: maxLengths.name }),
  });
}
