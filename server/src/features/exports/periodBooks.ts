import {
  isIssuedSale,
  listCashMovements,
  checkExportRange,
  type CashMovement,
  type ExportRange,
} from '@domain/accounting/books';
import type { Invoice } from '@domain/billing/records';
import type { Customer } from '@domain/customers/records';
import { requireRecord } from '@domain/rule';
import { assertValid } from '@domain/validation';
import { sql } from 'kysely';
import { runRuleSteps } from '../../records/companyWrite';
import { loadRecordsByIds, selectRecords, type CompanyScope } from '../../records/recordQueries';

/** What the reports of one date range are built from. */
export interface PeriodBooks {
  /** The sales issued in the range, including the void ones. */
  invoices: Invoice[];
  movements: CashMovement[];
  getCustomerName(customerId: string): string;
  /** Finds the invoice of one of `movements`, which can be from outside the range. */
  findPaidInvoice(invoiceId: string | null): Invoice | undefined;
}

async function loadMovements(
  scope: CompanyScope,
  { from, to }: ExportRange,
): Promise<CashMovement[]> {
  const { timeZone } = await runRuleSteps(scope, requireRecord('company', scope.companyId));
  const payments = await selectRecords(scope, 'payment')
    .where(sql<boolean>`(date between ${from} and ${to} or refunds <> '[]' or status = 'failed')`)
    .orderBy('createdAt')
    .execute();
  return payments
    .flatMap(payment => listCashMovements(payment, timeZone))
    .filter(({ date }) => date >= from && date <= to)
    .sort((first, second) => first.date.localeCompare(second.date));
}

export async function loadPeriodBooks(
  scope: CompanyScope,
  range: ExportRange,
): Promise<PeriodBooks> {
  assertValid({ to: checkExportRange(range) });
  const invoices = await selectRecords(scope, 'invoice')
    .where('issueDate', '>=', range.from)
    .where('issueDate', '<=', range.to)
    .orderBy('issueDate')
    .orderBy('number')
    .execute();
  const movements = await loadMovements(scope, range);
  const payments = movements.map(movement => movement.payment);
  const customerIds = new Set([...invoices, ...payments].map(record => record.customerId));
  const customers = await selectRecords(scope, 'customer')
    .clearSelect()
    .select(['id', 'name'])
    .where(sql<boolean>`id = any(${[...customerIds]}::uuid[])`)
    .$castTo<Pick<Customer, 'id' | 'name'>>()
    .execute();
  const namesById = new Map(customers.map(({ id, name }) => [id, name]));
  const invoicesById = new Map(invoices.map(invoice => [invoice.id, invoice]));
  const otherInvoiceIds = payments
    .flatMap(payment => payment.invoiceId ?? [])
    .filter(id => !invoicesById.has(id));
  for (const invoice of await loadRecordsByIds(scope, 'invoice', otherInvoiceIds)) {
    invoicesById.set(invoice.id, invoice);
  }
  return {
    invoices: invoices.filter(isIssuedSale),
    movements,
    getCustomerName: customerId => namesById.get(customerId) ?? '',
    findPaidInvoice: invoiceId => invoicesById.get(invoiceId ?? ''),
  };
}

export function listSales({ invoices }: PeriodBooks): Invoice[] {
  return invoices.filter(invoice => invoice.status !== 'void');
}

export function sumCents<Item>(items: Item[], getCents: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getCents(item), 0);
}
