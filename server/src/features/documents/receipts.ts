import { hasReceipt } from '@domain/billing/receipts';
import { getBalanceCents, isQuote } from '@domain/billing/status';
import { formatCents, formatFullDate } from '@domain/format';
import type { Database } from '../../db/database';
import { enqueueJob, type BackgroundJob } from '../../jobs/job';
import { loadLetterhead } from '../../pdf/letterhead';
import { readSnapshot } from '../../records/readSnapshot';
import { sendContractorMail } from './contractorMail';
import { formatDocumentName, formatFileBaseName, formatPaymentMethod } from './documentText';
import { findReceiptRecords, renderReceiptPdf, type ReceiptRecords } from './receiptPdf';

interface ReceiptRequest {
  companyId: string;
  paymentId: string;
  /** The default is the customer's email address. */
  recipient?: string;
}

function listReceiptParagraphs({ payment, document, customer }: ReceiptRecords): string[] {
  const details = [
    `${isQuote(document) ? 'Deposit on' : 'For'}: ${formatDocumentName(document)}`,
    `Paid by: ${formatPaymentMethod(payment)}`,
    `Date: ${formatFullDate(payment.date)}`,
    ...(isQuote(document) ? [] : [`Balance due: ${formatCents(getBalanceCents(document))}`]),
  ];
  return [
    `Hello ${customer.name},`,
    `We received your payment of ${formatCents(payment.cents)}. Thank you. Your receipt is attached.`,
    details.join('\n'),
  ];
}

export const sendReceiptJob: BackgroundJob<ReceiptRequest> = {
  name: 'send_receipt',
  maxAttempts: 10,
  async run({ companyId, paymentId, recipient }, services) {
    const records = await readSnapshot(services, companyId, findReceiptRecords(paymentId));
    const to = recipient || records.customer.email;
    if (!hasReceipt(records.payment) || to === '') {
      return;
    }
    const letterhead = await loadLetterhead(services, companyId);
    await sendContractorMail(services, letterhead, {
      to,
      subject: `Your receipt from ${letterhead.company.name}`,
      heading: 'Your receipt',
      paragraphs: listReceiptParagraphs(records),
      figure: { label: 'Amount paid', value: formatCents(records.payment.cents) },
      pdf: {
        baseName: `Receipt-${formatFileBaseName(records.document)}`,
        content: await renderReceiptPdf(letterhead, records),
      },
    });
  },
};

/**
 * Call it once, in the transaction in which the payment succeeds. Nothing is sent for a payment
 * that is pending or failed when the job runs, or when there is no address.
 */
export function enqueueReceiptMail(database: Database, request: ReceiptRequest): Promise<void> {
  return enqueueJob(database, sendReceiptJob, request);
}
