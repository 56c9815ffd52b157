import { hasPermission } from '../permissions';
import { putRecord, type RecordChange } from '../records';
import { findRecords, type RuleContext, type RuleSteps } from '../rule';
import { calculateLedger, type AccountRecords } from './ledger';
import type { BillingDocument, CustomerAccount, Invoice, Payment } from './records';
import { alignInvoiceStatus } from './status';

export function* findCustomerAccount(customerId: string): RuleSteps<CustomerAccount> {
  const [account] = yield* findRecords('customerAccount', 'id', customerId);
  return account ?? { id: customerId, isTaxExempt: false, creditCents: 0 };
}

/** A technician's phone holds no payment records, so a rule that runs there must estimate. */
export function canReadPayments({ isProvisional, role }: RuleContext): boolean {
  return !isProvisional || hasPermission(role, 'payments.manage');
}

function mergeById<Item extends { id: string }>(
  stored: readonly Item[],
  changed: readonly Item[],
): Item[] {
  return [...new Map([...stored, ...changed].map(item => [item.id, item])).values()];
}

/** The documents of `settled` that differ from those of `stored`. */
function listChangedDocuments<Item extends BillingDocument>(
  stored: readonly Item[],
  settled: Item[],
): Item[] {
  const storedTexts = new Set(stored.map(document => JSON.stringify(document)));
  return settled.filter(document => !storedTexts.has(JSON.stringify(document)));
}

/**
 * Returns the changes that save `changed` and bring the rest of the customer's documents and
 * credit into line with it. Every change to a payment or to an invoice's total goes through here.
 */
export function* settleAccount(
  customerId: string,
  changed: { invoice?: Invoice; payments?: Payment[] },
): RuleSteps<RecordChange[]> {
  const { invoice, payments = [] } = changed;
  const stored: AccountRecords = {
    quotes: yield* findRecords('quote', 'customerId', customerId),
    invoices: yield* findRecords('invoice', 'customerId', customerId),
    payments: yield* findRecords('payment', 'customerId', customerId),
  };
  const { quotes, invoices, creditCents } = calculateLedger({
    quotes: stored.quotes,
    invoices: mergeById(stored.invoices, invoice ? [invoice] : []),
    payments: mergeById(stored.payments, payments),
  });
  const account = yield* findCustomerAccount(customerId);
  // `invoice` comes first, because a REST route responds with the first change of its type.
  const changedInvoices = mergeById(
    invoices.filter(({ id }) => id === invoice?.id),
    listChangedDocuments(stored.invoices, invoices),
  );
  return [
    ...changedInvoices.map(record => putRecord('invoice', record)),
    ...listChangedDocuments(stored.quotes, quotes).map(record => putRecord('quote', record)),
    ...payments.map(record => putRecord('payment', record)),
    ...(creditCents === account.creditCents
      ? []
      : [putRecord('customerAccount', { ...account, creditCents })]),
  ];
}

/** Saves `invoice` through `settleAccount`, or as it is where there are no payment records. */
export function* saveInvoice(
  invoice: Invoice,
  context: RuleContext,
  payments: Payment[] = [],
): RuleSteps<RecordChange[]> {
  if (canReadPayments(context)) {
    return yield* settleAccount(invoice.customerId, { invoice, payments });
  }
  const paidCents = Math.min(invoice.paidCents, invoice.total);
  return [putRecord('invoice', alignInvoiceStatus({ ...invoice, paidCents }))];
}
