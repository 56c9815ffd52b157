import { getTaxedCents } from '@domain/accounting/books';
import type { Invoice } from '@domain/billing/records';
import { getBalanceCents, isOpeningBalance } from '@domain/billing/status';
import type { Cell } from './csv';
import { listSales, sumCents, type PeriodBooks } from './periodBooks';

const statusLabels = {
  draft: 'Draft',
  sent: 'Unpaid',
  partial: 'Partly paid',
  paid: 'Paid',
  void: 'Void',
};
const movementLabels = { payment: 'Payment', refund: 'Refund', reversal: 'Reversal' };
const methodLabels = {
  card: 'Card',
  ach: 'Bank transfer',
  cash: 'Cash',
  check: 'Check',
  credit: 'Customer credit',
};

/** A void invoice is listed with zero amounts, so that numbers have no gaps and columns add up. */
export function buildInvoiceRows(books: PeriodBooks): Cell[][] {
  return [
    [
      'Invoice',
      'Customer',
      'Date',
      'Due date',
      'Status',
      'Subtotal',
      'Sales tax',
      'Total',
      'Paid',
      'Balance',
    ],
    ...books.invoices.map(invoice => [
      invoice.number,
      books.getCustomerName(invoice.customerId),
      invoice.issueDate,
      invoice.dueDate,
      statusLabels[invoice.status],
      ...[
        invoice.subtotal,
        invoice.tax,
        invoice.total,
        invoice.paidCents,
        getBalanceCents(invoice),
      ].map(cents => ({ cents: invoice.status === 'void' ? 0 : cents })),
    ]),
  ];
}

function formatPaymentTarget(invoice: Invoice | undefined): string | null {
  if (!invoice) {
    return 'Deposit';
  }
  return isOpeningBalance(invoice) ? 'Opening balance' : invoice.number;
}

export function buildPaymentRows(books: PeriodBooks): Cell[][] {
  return [
    ['Date', 'Type', 'Customer', 'For', 'Method', 'Reference', 'Amount', 'Reason'],
    ...books.movements.map(({ date, kind, cents, reason, payment }) => [
      date,
      movementLabels[kind],
      books.getCustomerName(payment.customerId),
      formatPaymentTarget(books.findPaidInvoice(payment.invoiceId)),
      methodLabels[payment.method],
      payment.checkNumber || payment.label,
      { cents },
      reason,
    ]),
  ];
}

function sumTaxColumns(invoices: Invoice[]): Cell[] {
  const taxedCents = sumCents(invoices, getTaxedCents);
  const taxCents = sumCents(invoices, invoice => invoice.tax);
  const salesCents = sumCents(invoices, invoice => invoice.total) - taxCents;
  return [salesCents, salesCents - taxedCents, taxedCents, taxCents].map(cents => ({ cents }));
}

export function buildSalesTaxRows(books: PeriodBooks): Cell[][] {
  const sales = listSales(books);
  return [
    [
      'Invoice',
      'Customer',
      'Date',
      'Tax rate (%)',
      'Sales',
      'Non-taxable sales',
      'Taxable sales',
      'Sales tax',
    ],
    ...sales.map(invoice => [
      invoice.number,
      books.getCustomerName(invoice.customerId),
      invoice.issueDate,
      invoice.taxRate,
      ...sumTaxColumns([invoice]),
    ]),
    ['Total', null, null, null, ...sumTaxColumns(sales)],
  ];
}
