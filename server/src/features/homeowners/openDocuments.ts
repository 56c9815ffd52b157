import type { Invoice, Quote } from '@domain/billing/records';
import {
  getBalanceCents,
  getDocumentReference,
  getPayableCents,
  getQuoteStatus,
  isOutstanding,
  isOverdue,
  isQuote,
} from '@domain/billing/status';
import type { CalendarDate } from '@domain/calendar';
import { formatCents, formatFullDate, joinDetails } from '@domain/format';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { formatDocumentName } from '../documents/documentText';
import { getDocumentUrl } from '../payments/documentLinks';
import type { Homeowner } from './sessions';
import type { Badge, Row } from './summaries';

function summarizeQuote(quote: Quote): Row {
  const validityText = quote.validUntil && `Valid until ${formatFullDate(quote.validUntil)}`;
  return {
    title: joinDetails(`Quote ${quote.number}`, formatCents(quote.total)),
    details: [quote.title, validityText ?? ''],
    badge: { label: 'Review', tone: 'warning' },
  };
}

function getInvoiceBadge(invoice: Invoice, today: CalendarDate): Badge {
  if (isOverdue(invoice, today)) {
    return { label: 'Overdue', tone: 'error' };
  }
  if (getPayableCents(invoice) === 0) {
    return { label: 'Processing', tone: 'neutral' };
  }
  return { label: invoice.paidCents > 0 ? 'Partly paid' : 'Unpaid', tone: 'warning' };
}

function summarizeInvoice(invoice: Invoice, today: CalendarDate): Row {
  return {
    title: formatDocumentName(invoice),
    details: [`${formatCents(getBalanceCents(invoice))} due ${formatFullDate(invoice.dueDate)}`],
    badge: getInvoiceBadge(invoice, today),
  };
}

/** Unpaid invoices and unanswered quotes that the customer has been sent. */
export async function loadOpenDocuments(
  services: Services,
  homeowner: Homeowner,
  today: CalendarDate,
): Promise<Row[]> {
  const invoices = await loadRecords(homeowner, 'invoice', 'customerId', homeowner.customerId);
  const quotes = await loadRecords(homeowner, 'quote', 'customerId', homeowner.customerId);
  const documents = [
    ...invoices.filter(isOutstanding),
    ...quotes.filter(quote => getQuoteStatus(quote, today) === 'sent'),
  ].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  return Promise.all(
    documents.map(async document => ({
      ...(isQuote(document) ? summarizeQuote(document) : summarizeInvoice(document, today)),
      url: await getDocumentUrl(services, {
        ...getDocumentReference(document),
        companyId: homeowner.companyId,
        deliveryId: null,
        hasPaymentDetails: true,
      }),
    })),
  );
}
