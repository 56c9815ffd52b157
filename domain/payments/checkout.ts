import { checkAmountCents, findJobInvoice } from '../billing/documents';
import type { BillingDocument, Invoice, Quote } from '../billing/records';
import { getPayableCents, isOutstanding, isQuote } from '../billing/status';
import { DomainError } from '../errors';
import type { RuleSteps } from '../rule';
import { assertValid, checkEmail, type Violation } from '../validation';

export const gatewayMethods = ['card', 'ach'] as const;
export type GatewayMethod = (typeof gatewayMethods)[number];

/** The invoice for the job of `quote`, once the customer has it. */
export function* findIssuedInvoice({ jobId }: Quote): RuleSteps<Invoice | null> {
  const invoice = jobId === null ? undefined : yield* findJobInvoice(jobId);
  return invoice && invoice.status !== 'draft' ? invoice : null;
}

/** What a hosted page may ask for. An issued invoice replaces the request for its quote's deposit. */
export function* findCollectableCents(document: BillingDocument): RuleSteps<number> {
  const isCollectable = isQuote(document)
    ? document.status === 'accepted' && !(yield* findIssuedInvoice(document))
    : isOutstanding(document);
  return isCollectable ? getPayableCents(document) : 0;
}

function checkCheckoutCents(cents: number, collectableCents: number): Violation | null {
  return cents > collectableCents ? { code: 'above_amount_due' } : checkAmountCents(cents);
}

export function* validateCheckout(
  document: BillingDocument,
  { cents, receiptEmail }: { cents: number; receiptEmail: string },
): RuleSteps<void> {
  const collectableCents = yield* findCollectableCents(document);
  if (collectableCents === 0) {
    throw new DomainError('nothing_to_pay');
  }
  assertValid({
    cents: checkCheckoutCents(cents, collectableCents),
    receiptEmail: checkEmail(receiptEmail),
  });
}
