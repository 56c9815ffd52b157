import type { CalendarDate } from '../calendar';
import type { Invoice, Payment, Quote, Settlement } from './records';
import { alignInvoiceStatus, getNetCents } from './status';

/** The documents and payments of one customer. */
export interface AccountRecords {
  quotes: readonly Quote[];
  invoices: readonly Invoice[];
  payments: readonly Payment[];
}

export interface Ledger {
  quotes: Quote[];
  invoices: Invoice[];
  creditCents: number;
  /** How much of each `credit` payment counts, by payment ID. */
  appliedCreditCents: Map<string, number>;
}

function sumPayments(payments: readonly Payment[]): Settlement {
  const settlement = { paidCents: 0, pendingCents: 0 };
  for (const payment of payments.filter(({ method }) => method !== 'credit')) {
    settlement.paidCents += getNetCents(payment);
    settlement.pendingCents += payment.status === 'pending' ? payment.cents : 0;
  }
  return { ...settlement, paymentIds: payments.map(payment => payment.id) };
}

function getChargedCents(invoice: Invoice): number {
  return invoice.voidedAt === null ? invoice.total : 0;
}

function getLaterDate(first: CalendarDate | null, second: CalendarDate): CalendarDate {
  return first !== null && first > second ? first : second;
}

/**
 * The one derivation of paid amounts, invoice statuses and customer credit from payment records.
 *
 * Money beyond an invoice's total is credit. Applied credit counts, oldest first, only as far as
 * that money is still there, so reversing an overpayment also reopens the invoice that it paid.
 */
export function calculateLedger(records: AccountRecords): Ledger {
  const payments = [...records.payments].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
  );
  const invoicesById = new Map<string | null, Invoice>();
  let creditCents = 0;
  for (const invoice of records.invoices) {
    const received = sumPayments(payments.filter(payment => payment.invoiceId === invoice.id));
    const paidCents = Math.min(received.paidCents, getChargedCents(invoice));
    creditCents += received.paidCents - paidCents;
    invoicesById.set(invoice.id, { ...invoice, ...received, paidCents, lastPaymentDate: null });
  }

  const appliedCreditCents = new Map<string, number>();
  for (const payment of payments) {
    const invoice = invoicesById.get(payment.invoiceId);
    let countedCents = getNetCents(payment);
    if (invoice && payment.method === 'credit') {
      const balanceCents = getChargedCents(invoice) - invoice.paidCents;
      countedCents = Math.min(countedCents, creditCents, balanceCents);
      creditCents -= countedCents;
      invoice.paidCents += countedCents;
      appliedCreditCents.set(payment.id, countedCents);
    }
    if (invoice && countedCents > 0) {
      invoice.lastPaymentDate = getLaterDate(invoice.lastPaymentDate, payment.date);
    }
  }

  return {
    quotes: records.quotes.map(quote => ({
      ...quote,
      ...sumPayments(payments.filter(payment => payment.quoteId === quote.id)),
    })),
    invoices: [...invoicesById.values()].map(alignInvoiceStatus),
    creditCents,
    appliedCreditCents,
  };
}
