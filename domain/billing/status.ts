import type { CalendarDate } from '../calendar';
import type { BillingDocument, DocumentReference, Invoice, Payment, Quote } from './records';

export type QuoteStatus = Quote['status'] | 'expired';

export function isQuote(document: BillingDocument): document is Quote {
  return 'depositCents' in document;
}

export function isOpeningBalance(document: BillingDocument): boolean {
  return !isQuote(document) && document.kind === 'openingBalance';
}

export function getDocumentReference(document: BillingDocument): DocumentReference {
  return { type: isQuote(document) ? 'quote' : 'invoice', documentId: document.id };
}

export function getQuoteStatus(quote: Quote, today: CalendarDate): QuoteStatus {
  const isPastValidity = quote.validUntil !== null && today > quote.validUntil;
  return quote.status === 'sent' && isPastValidity ? 'expired' : quote.status;
}

/** An open quote can be edited, accepted or declined. */
export function isQuoteOpen(quote: Quote, today: CalendarDate): boolean {
  const status = getQuoteStatus(quote, today);
  return status === 'draft' || status === 'sent';
}

function calculateInvoiceStatus({
  voidedAt,
  sentAt,
  paidCents,
  total,
}: Invoice): Invoice['status'] {
  if (voidedAt !== null) {
    return 'void';
  }
  if (sentAt === null) {
    return 'draft';
  }
  if (paidCents >= total) {
    return 'paid';
  }
  return paidCents > 0 ? 'partial' : 'sent';
}

export function alignInvoiceStatus(invoice: Invoice): Invoice {
  return { ...invoice, status: calculateInvoiceStatus(invoice) };
}

/** The unpaid part of an invoice, or of a quote's deposit. */
export function getBalanceCents(document: BillingDocument): number {
  if (isQuote(document)) {
    return Math.max(0, document.depositCents - document.paidCents);
  }
  return document.voidedAt === null ? Math.max(0, document.total - document.paidCents) : 0;
}

/** What can still be asked for: the balance, less the transfers that are processing. */
export function getPayableCents(document: BillingDocument): number {
  return Math.max(0, getBalanceCents(document) - document.pendingCents);
}

/** Whether the customer has the invoice and still owes on it. */
export function isOutstanding({ status }: Invoice): boolean {
  return status === 'sent' || status === 'partial';
}

export function isOverdue(invoice: Invoice, today: CalendarDate): boolean {
  return isOutstanding(invoice) && today > invoice.dueDate && getPayableCents(invoice) > 0;
}

/** A draft stays editable with a deposit on it, because the work can differ from the quote. */
export function isInvoiceEditable({ kind, status, paidCents, pendingCents }: Invoice): boolean {
  // A sale added to an opening balance would miss the sales tax report and the books.
  if (kind === 'openingBalance') {
    return false;
  }
  return status === 'draft' || (status !== 'void' && paidCents + pendingCents === 0);
}

export function isReversible({ method, status }: Payment): boolean {
  return status === 'succeeded' && method !== 'card' && method !== 'ach';
}

export function getRefundedCents({ refunds }: Payment): number {
  return refunds.reduce((sum, refund) => sum + refund.cents, 0);
}

/** What the company holds of `payment`: nothing unless it succeeded, and less its refunds. */
export function getNetCents(payment: Payment): number {
  return payment.status === 'succeeded'
    ? Math.max(0, payment.cents - getRefundedCents(payment))
    : 0;
}

/** Staff record the refund of cash or a check. A card or ACH refund comes from the gateway. */
export function isManuallyRefundable(payment: Payment): boolean {
  return (payment.method === 'cash' || payment.method === 'check') && getNetCents(payment) > 0;
}

export type DisplayStatus = QuoteStatus | Invoice['status'] | 'overdue';

/** The stored status, unless `today` has made the document expired or overdue. */
export function getDisplayStatus(document: BillingDocument, today: CalendarDate): DisplayStatus {
  if (isQuote(document)) {
    return getQuoteStatus(document, today);
  }
  return isOverdue(document, today) ? 'overdue' : document.status;
}

/** Whether the document can be sent or handed over. */
export function isSendable(document: BillingDocument, today: CalendarDate): boolean {
  const status = getDisplayStatus(document, today);
  return status !== 'void' && status !== 'expired' && status !== 'declined';
}

/** How a further payment of `cents` would leave `document`. A quote keeps all of it as deposit. */
export function previewPayment(
  document: BillingDocument,
  cents: number,
): { balanceCents: number; creditCents: number } {
  const remainderCents = getBalanceCents(document) - cents;
  return {
    balanceCents: Math.max(0, remainderCents),
    creditCents: isQuote(document) ? 0 : Math.max(0, -remainderCents),
  };
}
