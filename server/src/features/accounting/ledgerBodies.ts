import type { Invoice, Payment } from '@domain/billing/records';
import type { Customer } from '@domain/customers/records';
import { calculateLineCents } from '@domain/money';

// The request bodies of the protocol in docs/export-and-accounting.md.

export function buildCustomerBody({ name, phone, email }: Customer): object {
  return { name, phone, email };
}

export function buildInvoiceBody(invoice: Invoice, customerRef: string): object {
  return {
    customerRef,
    number: invoice.number,
    issueDate: invoice.issueDate,
    dueDate: invoice.dueDate,
    lines: invoice.lines.map(line => ({
      description: line.desc,
      quantity: line.qty,
      unitCents: line.unitCents,
      amountCents: calculateLineCents(line),
      isTaxable: line.taxable,
    })),
    taxCents: invoice.tax,
    totalCents: invoice.total,
    paidCents: invoice.paidCents,
    isVoid: invoice.status === 'void',
  };
}

export function buildPaymentBody(
  payment: Payment,
  customerRef: string,
  invoiceRef: string | null,
): object {
  return {
    customerRef,
    invoiceRef,
    date: payment.date,
    method: payment.method,
    reference: payment.checkNumber || payment.label,
    cents: payment.cents,
    refunds: payment.refunds.map(({ id, cents, occurredAt }) => ({ id, cents, occurredAt })),
    isVoid: payment.status === 'failed',
  };
}
