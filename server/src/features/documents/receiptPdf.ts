import type { Payment } from '@domain/billing/records';
import { getBalanceCents, getNetCents, isQuote } from '@domain/billing/status';
import { toCalendarDate } from '@domain/calendar';
import { formatCents, formatFullDate, joinDetails } from '@domain/format';
import { requireRecord, type RuleSteps } from '@domain/rule';
import { drawHeading, drawKeyValues, drawTextSection, drawTotals } from '../../pdf/blocks';
import type { Letterhead } from '../../pdf/letterhead';
import { renderPdf } from '../../pdf/renderPdf';
import { drawTable } from '../../pdf/table';
import { findDocumentRecords, getParentReference, type DocumentRecords } from './documentRecords';
import { formatContact, formatDocumentName, formatPaymentMethod } from './documentText';

export interface ReceiptRecords extends DocumentRecords {
  payment: Payment;
}

export function* findReceiptRecords(paymentId: string): RuleSteps<ReceiptRecords> {
  const payment = yield* requireRecord('payment', paymentId);
  return { ...(yield* findDocumentRecords(getParentReference(payment))), payment };
}

export function renderReceiptPdf(
  letterhead: Letterhead,
  { payment, document, customer, site }: ReceiptRecords,
): Promise<Buffer> {
  const formatInstant = (instant: string): string =>
    formatFullDate(toCalendarDate(instant, letterhead.company.timeZone));
  const documentName = formatDocumentName(document);

  return renderPdf(
    { letterhead, title: 'Receipt', subtitle: `For ${document.number ?? documentName}` },
    pdf => {
      drawKeyValues(
        pdf,
        [
          { label: 'Received from', value: formatContact(customer) },
          { label: 'Service address', value: site?.address ?? '' },
        ],
        { columnCount: 2 },
      );
      drawTable(
        pdf,
        [
          { title: 'Date', width: 100 },
          { title: 'Payment' },
          { title: 'Amount', width: 100, align: 'right' },
        ],
        [
          [
            formatFullDate(payment.date),
            joinDetails(formatPaymentMethod(payment), payment.quoteId && 'deposit'),
            formatCents(payment.cents),
          ],
          ...payment.refunds.map(({ occurredAt, cents }) => [
            formatInstant(occurredAt),
            'Refund',
            formatCents(-cents),
          ]),
        ],
      );
      drawTotals(pdf, [], { label: 'Amount paid', value: formatCents(getNetCents(payment)) });
      drawHeading(pdf, `${documentName} as of ${formatInstant(new Date().toISOString())}`);
      drawKeyValues(pdf, [
        { label: 'Total', value: formatCents(document.total) },
        { label: 'Paid so far', value: formatCents(document.paidCents) },
        {
          label: isQuote(document) ? 'Deposit still due' : 'Balance due',
          value: formatCents(getBalanceCents(document)),
        },
      ]);
      drawTextSection(pdf, 'Terms', document.terms);
    },
  );
}
