import { calculateLedger } from '@domain/billing/ledger';
import type { BillingDocument, DocumentReference, Payment } from '@domain/billing/records';
import { getNetCents } from '@domain/billing/status';
import type { Customer, Site } from '@domain/customers/records';
import { findCollectableCents } from '@domain/payments/checkout';
import { findRecords, requireRecord, type RuleSteps } from '@domain/rule';

export interface CountedPayment {
  payment: Payment;
  /** After refunds, and for applied credit only the part that the ledger still covers. */
  countedCents: number;
}

export interface DocumentRecords {
  document: BillingDocument;
  customer: Customer;
  site: Site | null;
  /** The payments that count toward the document, oldest first. */
  payments: CountedPayment[];
  /** What the customer can be asked to pay now. */
  collectableCents: number;
}

export function* findDocumentRecords({
  type,
  documentId,
}: DocumentReference): RuleSteps<DocumentRecords> {
  const document = yield* requireRecord(type, documentId);
  const { customerId, siteId } = document;
  const customerPayments = yield* findRecords('payment', 'customerId', customerId);
  const { appliedCreditCents } = calculateLedger({
    quotes: [],
    invoices: yield* findRecords('invoice', 'customerId', customerId),
    payments: customerPayments,
  });
  return {
    document,
    customer: yield* requireRecord('customer', customerId),
    site: siteId ? yield* requireRecord('site', siteId) : null,
    payments: customerPayments
      .filter(payment => payment[`${type}Id`] === documentId)
      .toSorted((first, second) =>
        (first.date + first.createdAt).localeCompare(second.date + second.createdAt),
      )
      .map(payment => ({
        payment,
        countedCents: appliedCreditCents.get(payment.id) ?? getNetCents(payment),
      }))
      .filter(({ countedCents }) => countedCents > 0),
    collectableCents: yield* findCollectableCents(document),
  };
}

/** The document that a payment or a delivery belongs to. A moved deposit belongs to its invoice. */
export function getParentReference({
  quoteId,
  invoiceId,
}: Pick<Payment, 'quoteId' | 'invoiceId'>): DocumentReference {
  if (invoiceId !== null) {
    return { type: 'invoice', documentId: invoiceId };
  }
  if (quoteId !== null) {
    return { type: 'quote', documentId: quoteId };
  }
  throw new Error('Expected quoteId or invoiceId to be set');
}
