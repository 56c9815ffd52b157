import type { CalendarDate } from '../calendar';
import type { LineFields } from '../lines';
import type { Totals } from '../money';
import { hasPermission } from '../permissions';
import type { VisibilityTable } from '../visibility';

export const paymentAccountStatuses = ['not_connected', 'pending', 'ready'] as const;

export interface BillingPreferences {
  defaultDueDays: number;
  hasOverdueReminders: boolean;
}

export interface NextNumbers {
  nextQuoteNumber: number;
  nextInvoiceNumber: number;
}

/** One per company, with the company's ID. It is missing until its first change. */
export interface BillingSettings extends BillingPreferences, NextNumbers {
  id: string;
  paymentStatus: (typeof paymentAccountStatuses)[number];
  /** The company's earlier tax rates, one of which an offline phone may still show. */
  formerTaxRates: number[];
}

/** One per customer, with the customer's ID. It is missing until its first change. */
export interface CustomerAccount {
  id: string;
  isTaxExempt: boolean;
  /** Derived by `calculateLedger`. */
  creditCents: number;
}

/** Derived by `calculateLedger`, and stored for the roles that may not read payment records. */
export interface Settlement {
  paidCents: number;
  /** Bank transfers that are still processing. */
  pendingCents: number;
  /** Lets a phone without payment records tell that a queued payment is already counted. */
  paymentIds: string[];
}

export interface DocumentContent {
  lines: LineFields[];
  /** Printed for the customer. */
  notes: string;
  terms: string;
}

export interface ShownTaxRate {
  /** The rate with which the editor showed the total. See `findTaxRate`. */
  shownTaxRate?: number;
}

export interface DocumentBase extends DocumentContent, Totals, Settlement {
  id: string;
  /** Such as `INV-0042`. `null` on a phone until the server has assigned it, and on an opening balance. */
  number: string | null;
  customerId: string;
  jobId: string | null;
  taxRate: number;
  createdAt: string;
  /** When the document first went to the customer, by any means. */
  sentAt: string | null;
  handedOverAt: string | null;
}

/** `expired` is not stored, because it depends on the day. See `getQuoteStatus`. */
export const quoteStatuses = ['draft', 'sent', 'accepted', 'declined'] as const;

export interface QuoteFields extends DocumentContent {
  /** Becomes the title of the job. */
  title: string;
  siteId: string;
  wellId: string | null;
  depositCents: number;
}

export interface Quote extends DocumentBase, QuoteFields {
  status: (typeof quoteStatuses)[number];
  /** The last day on which it can be accepted. Set by the first sending. */
  validUntil: CalendarDate | null;
  answeredAt: string | null;
  /** The name that the customer typed to accept. `null` when staff marked the answer. */
  acceptedByName: string | null;
}

export const invoiceStatuses = ['draft', 'sent', 'partial', 'paid', 'void'] as const;

/** An `openingBalance` is imported. It has no number, is no sale, and is not sent to accounting. */
export const invoiceKinds = ['sale', 'openingBalance'] as const;

export interface InvoiceFields extends DocumentContent {
  siteId: string | null;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
}

export interface Invoice extends DocumentBase, InvoiceFields {
  kind: (typeof invoiceKinds)[number];
  status: (typeof invoiceStatuses)[number];
  quoteId: string | null;
  /** The date of the latest payment that counts toward `paidCents`. */
  lastPaymentDate: CalendarDate | null;
  voidedAt: string | null;
}

export type BillingDocument = Quote | Invoice;

export const documentTypes = ['quote', 'invoice'] as const;
export type DocumentType = (typeof documentTypes)[number];

export interface DocumentReference {
  type: DocumentType;
  documentId: string;
}

export const manualPaymentMethods = ['cash', 'check'] as const;
export type ManualPaymentMethod = (typeof manualPaymentMethods)[number];

/** `credit` applies the customer's credit to an invoice, and brings in no money. */
export const paymentMethods = ['card', 'ach', ...manualPaymentMethods, 'credit'] as const;

/** In the order in which a payment can pass through them. */
export const paymentStatuses = ['pending', 'succeeded', 'failed'] as const;

/** `returned` is the bank taking back an ACH payment, and `reversed` is staff undoing a payment. */
export const paymentFailureKinds = ['declined', 'returned', 'reversed'] as const;

export interface PaymentFailure {
  kind: (typeof paymentFailureKinds)[number];
  reason: string;
  occurredAt: string;
}

export interface Refund {
  id: string;
  cents: number;
  reason: string;
  occurredAt: string;
}

export interface Payment {
  id: string;
  customerId: string;
  /** Set for a deposit, also after it has moved to the invoice. */
  quoteId: string | null;
  invoiceId: string | null;
  method: (typeof paymentMethods)[number];
  cents: number;
  status: (typeof paymentStatuses)[number];
  date: CalendarDate;
  checkNumber: string;
  /** The gateway's ID of a card or ACH payment. */
  externalId: string | null;
  /** The gateway's name for the card or account, such as "Card ending 4242". */
  label: string;
  /** The member who recorded it, or `null` for the gateway. */
  memberId: string | null;
  createdAt: string;
  /** Set exactly when `status` is `failed`. */
  failure: PaymentFailure | null;
  refunds: Refund[];
}

export const deliveryMethods = ['email', 'text'] as const;

/** The link of a `revoked` delivery opens no page. */
export const deliveryStatuses = ['queued', 'sent', 'failed', 'revoked'] as const;

/** One sending of a document. Exactly one of `quoteId` and `invoiceId` is set. */
export interface Delivery {
  id: string;
  quoteId: string | null;
  invoiceId: string | null;
  method: (typeof deliveryMethods)[number];
  recipient: string;
  status: (typeof deliveryStatuses)[number];
  /** A `DeliveryFailureCode` when `status` is `failed`. */
  failureReason: string;
  createdAt: string;
}

export interface BillingRecords {
  billingSettings: BillingSettings;
  customerAccount: CustomerAccount;
  quote: Quote;
  invoice: Invoice;
  payment: Payment;
  delivery: Delivery;
}

export const billingVisibility: VisibilityTable<BillingRecords> = {
  billingSettings: { permission: 'documents.edit' },
  customerAccount: {
    permission: 'documents.edit',
    redact: (account, { role }) =>
      hasPermission(role, 'payments.manage') ? account : { ...account, creditCents: 0 },
  },
  quote: { permission: 'documents.edit' },
  invoice: { permission: 'documents.edit' },
  payment: { permission: 'payments.manage' },
  delivery: { permission: 'documents.edit' },
};
