import type { BillingDocument, Invoice, Payment } from '@domain/billing/records';
import { findBillingSettings } from '@domain/billing/settingsRules';
import { isQuote } from '@domain/billing/status';
import type { CalendarDate } from '@domain/calendar';
import type { Company } from '@domain/company/records';
import { findToday } from '@domain/company/today';
import type { Customer } from '@domain/customers/records';
import { findIssuedInvoice } from '@domain/payments/checkout';
import { findRecords, requireRecord, type RuleSteps } from '@domain/rule';
import { findDocumentRecords } from '../documents/documentRecords';
import type { DocumentLink } from './documentLinks';

/** The records behind one hosted page. */
export interface HostedDocument {
  company: Company;
  customer: Customer;
  address: string;
  document: BillingDocument;
  /** For a quote: the invoice that has replaced it. */
  issuedInvoice: Invoice | null;
  /** Oldest first. Applied credit has the amount that counts as its `cents`. */
  payments: Payment[];
  collectableCents: number;
  isAccountReady: boolean;
  today: CalendarDate;
}

export function* findHostedDocument(link: DocumentLink): RuleSteps<HostedDocument> {
  const { companyId, type, documentId } = link;
  const {
    document,
    customer,
    site,
    payments: counted,
    collectableCents,
  } = yield* findDocumentRecords(link);
  const payments = yield* findRecords('payment', `${type}Id`, documentId);
  const getAppliedCents = (id: string): number =>
    counted.find(({ payment }) => payment.id === id)?.countedCents ?? 0;
  return {
    company: yield* requireRecord('company', companyId),
    customer,
    address: site?.address ?? '',
    document,
    issuedInvoice: isQuote(document) ? yield* findIssuedInvoice(document) : null,
    payments: payments
      .toSorted((first, second) => first.createdAt.localeCompare(second.createdAt))
      .map(payment =>
        payment.method === 'credit' ? { ...payment, cents: getAppliedCents(payment.id) } : payment,
      ),
    collectableCents,
    isAccountReady: (yield* findBillingSettings(companyId)).paymentStatus === 'ready',
    today: yield* findToday({ companyId, occurredAt: new Date().toISOString() }),
  };
}
