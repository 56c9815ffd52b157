import type { BillingDocument, DocumentReference } from '@domain/billing/records';
import { getBalanceCents, getRefundedCents, isQuote, isQuoteOpen } from '@domain/billing/status';
import { toCalendarDate } from '@domain/calendar';
import type { Company } from '@domain/company/records';
import { formatCents, formatFullDate, formatNumber, joinDetails } from '@domain/format';
import { calculateLineCents } from '@domain/money';
import {
  drawHeading,
  drawKeyValues,
  drawNotice,
  drawParagraph,
  drawSignatureLines,
  drawTextSection,
} from '../../pdf/blocks';
import { loadLetterhead } from '../../pdf/letterhead';
import { renderPdf } from '../../pdf/renderPdf';
import { drawTable } from '../../pdf/table';
import type { Pdf } from '../../pdf/theme';
import { readSnapshot } from '../../records/readSnapshot';
import type { Services } from '../../services';
import { getStatusNotice, listAmountNotes } from './documentNotices';
import { findDocumentRecords, type DocumentRecords } from './documentRecords';
import { formatContact, formatPaymentMethod, formatDocumentName } from './documentText';
import { drawDocumentTotals, sumCountedCents } from './documentTotals';

/** Has the amount, because the totals of a long document are not on its first page. */
function listSummaryLines(document: BillingDocument, company: Company): string[] {
  if (!isQuote(document)) {
    return [
      `Issued ${formatFullDate(document.issueDate)}`,
      `Due ${formatFullDate(document.dueDate)}`,
      `Balance ${formatCents(getBalanceCents(document))}`,
    ];
  }
  const { sentAt, createdAt, validUntil } = document;
  return [
    `Quoted ${formatFullDate(toCalendarDate(sentAt ?? createdAt, company.timeZone))}`,
    validUntil
      ? `Valid through ${formatFullDate(validUntil)}`
      : `Valid for ${company.quoteValidDays} days`,
    `Total ${formatCents(document.total)}`,
  ];
}

function drawParticulars(
  pdf: Pdf,
  { document, customer, site }: DocumentRecords,
  company: Company,
): void {
  const entries = [
    { label: isQuote(document) ? 'Prepared for' : 'Bill to', value: formatContact(customer) },
    { label: 'Service address', value: site?.address ?? '' },
    { label: 'Summary', value: listSummaryLines(document, company).join('\n') },
  ];
  drawKeyValues(pdf, entries, { columnCount: 3 });
}

function drawLines(pdf: Pdf, { lines, tax }: BillingDocument): void {
  drawTable(
    pdf,
    [
      { title: 'Description' },
      { title: 'Quantity', width: 80, align: 'right' },
      { title: 'Price', width: 90, align: 'right' },
      { title: 'Amount', width: 100, align: 'right' },
    ],
    lines.map(line => [
      tax > 0 && !line.taxable ? `${line.desc} (not taxed)` : line.desc,
      `${formatNumber(line.qty)} ${line.unit}`.trim(),
      formatCents(line.unitCents),
      formatCents(calculateLineCents(line)),
    ]),
  );
}

function drawPayments(pdf: Pdf, { document, payments }: DocumentRecords): void {
  drawHeading(pdf, 'Payments received');
  drawTable(
    pdf,
    [
      { title: 'Date', width: 100 },
      { title: 'Method' },
      { title: 'Amount', width: 100, align: 'right' },
    ],
    payments.map(({ payment, countedCents }) => [
      formatFullDate(payment.date),
      joinDetails(
        formatPaymentMethod(payment),
        payment.quoteId && 'deposit',
        payment.refunds.length > 0 && `after ${formatCents(getRefundedCents(payment))} refunded`,
      ),
      formatCents(countedCents),
    ]),
  );
  const surplusCents = sumCountedCents(payments) - document.paidCents;
  if (surplusCents > 0) {
    const note = `The ${formatCents(surplusCents)} paid beyond the total was credited to your account.`;
    drawParagraph(pdf, note, 'secondary');
  }
}

/** Without `hasPaymentDetails`, the PDF has the paid amounts but lists no single payment. */
export async function renderDocumentPdf(
  services: Services,
  companyId: string,
  reference: DocumentReference,
  { hasPaymentDetails }: { hasPaymentDetails: boolean },
): Promise<Buffer> {
  const records = await readSnapshot(services, companyId, findDocumentRecords(reference));
  const letterhead = await loadLetterhead(services, companyId);
  const { document, payments } = records;
  const today = toCalendarDate(new Date().toISOString(), letterhead.company.timeZone);
  const statusNotice = getStatusNotice(document, today);
  const amountNotes = listAmountNotes(records, today);
  const title = isQuote(document) ? 'Quote' : 'Invoice';

  return renderPdf(
    { letterhead, title, subtitle: document.number ?? formatDocumentName(document) },
    pdf => {
      if (statusNotice) {
        drawNotice(pdf, statusNotice.tone, statusNotice.text);
      }
      drawParticulars(pdf, records, letterhead.company);
      if (isQuote(document) && document.title !== '') {
        drawParagraph(pdf, document.title, 'name');
      }
      drawLines(pdf, document);
      drawDocumentTotals(pdf, records);
      if (amountNotes.length > 0) {
        drawNotice(pdf, 'primary', amountNotes.join(' '));
      }
      if (hasPaymentDetails && payments.length > 0) {
        drawPayments(pdf, records);
      }
      drawTextSection(pdf, 'Notes', document.notes);
      drawTextSection(pdf, 'Terms', document.terms);
      if (isQuote(document) && isQuoteOpen(document, today)) {
        drawSignatureLines(pdf, 'Accepted by');
      }
    },
  );
}
