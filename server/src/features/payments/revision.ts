import type { BillingDocument } from '@domain/billing/records';
import { isQuote } from '@domain/billing/status';
import { hashToken } from '../auth/secrets';

/** Changes with what a customer agrees to, because staff can edit a quote while it is open. */
export function calculateRevision(document: BillingDocument): string {
  const { lines, notes, terms, total, siteId } = document;
  const depositCents = isQuote(document) ? document.depositCents : 0;
  return hashToken(JSON.stringify([lines, notes, terms, total, siteId, depositCents]));
}
