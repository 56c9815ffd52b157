import type { Invoice } from '@domain/billing/records';
import { countDaysBetween, type CalendarDate } from '@domain/calendar';
import { calculateLineCents } from '@domain/money';
import type { Cell } from './csv';

const header = [
  '*InvoiceNo',
  '*Customer',
  '*InvoiceDate',
  '*DueDate',
  'Terms',
  'Memo',
  'Item(Product/Service)',
  'ItemDescription',
  'ItemQuantity',
  'ItemRate',
  '*ItemAmount',
];

// The limits of the QuickBooks Online invoice import. The header counts as a row.
const maxInvoiceCount = 100;
const maxRowCount = 1000;
const maxNameLength = 100;

/** QuickBooks reads a colon as a sub-customer, and refuses a double quote. */
function formatCustomerName(name: string): string {
  const allowedName = name
    .replace(/\s*:\s*/g, ' ')
    .replace(/"/g, "'")
    .trim();
  return [...allowedName].slice(0, maxNameLength).join('');
}

function formatDate(date: CalendarDate): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

/** The layout has no tax column, so tax is a line, and the lines add up to the invoice's total. */
function buildItemCells({ lines, subtotal, tax, total }: Invoice): Cell[][] {
  const extraLines = [
    { name: 'Sales tax', cents: tax },
    // A total is never negative, even when the discounts exceed the other lines.
    { name: 'Unused discount', cents: total - subtotal - tax },
  ];
  return [
    ...lines.map(line => [
      null,
      line.desc,
      line.qty,
      { cents: line.unitCents },
      { cents: calculateLineCents(line) },
    ]),
    ...extraLines
      .filter(({ cents }) => cents !== 0)
      .map(({ name, cents }) => [name, name, 1, { cents }, { cents }]),
  ];
}

function buildRows(invoice: Invoice, customerName: string): Cell[][] {
  const dueDayCount = countDaysBetween(invoice.issueDate, invoice.dueDate);
  return buildItemCells(invoice).map(itemCells => [
    invoice.number,
    formatCustomerName(customerName),
    formatDate(invoice.issueDate),
    formatDate(invoice.dueDate),
    dueDayCount === 0 ? 'Due on receipt' : `Net ${dueDayCount}`,
    invoice.notes,
    ...itemCells,
  ]);
}

/** Returns the rows of each file, at least one. An invoice is never split between files. */
export function buildQuickBooksFiles(
  invoices: Invoice[],
  getCustomerName: (customerId: string) => string,
): Cell[][][] {
  let file = { rows: [header] as Cell[][], invoiceCount: 0 };
  const files = [file];
  for (const invoice of invoices) {
    const rows = buildRows(invoice, getCustomerName(invoice.customerId));
    if (file.invoiceCount === maxInvoiceCount || file.rows.length + rows.length > maxRowCount) {
      file = { rows: [header], invoiceCount: 0 };
      files.push(file);
    }
    file.rows.push(...rows);
    file.invoiceCount += 1;
  }
  return files.map(({ rows }) => rows);
}
