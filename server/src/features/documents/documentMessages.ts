import type { Invoice, Quote } from '@domain/billing/records';
import { getPayableCents, isOpeningBalance, isOverdue, isQuote } from '@domain/billing/status';
import type { CalendarDate } from '@domain/calendar';
import { formatCents, formatFullDate } from '@domain/format';
import type { DocumentRecords } from './documentRecords';

/** What a mail and a text message say of a document. */
export interface DocumentMessage {
  /** One or two sentences that open with the company's name. */
  summary: string;
  /** The amount that a mail highlights. */
  figure?: { label: string; value: string };
  linkLabel: string;
}

function buildQuoteMessage(
  companyName: string,
  quote: Quote,
  depositCents: number,
): DocumentMessage {
  const total = formatCents(quote.total);
  const opening = `${companyName} sent you quote ${quote.number} for ${total}.`;
  if (depositCents > 0) {
    return {
      summary: `${opening} A deposit of ${formatCents(depositCents)} is due.`,
      figure: { label: 'Deposit due', value: formatCents(depositCents) },
      linkLabel: 'Pay the deposit',
    };
  }
  const figure = { label: 'Quote total', value: total };
  return quote.status === 'sent' && quote.validUntil
    ? {
        summary: `${opening} It is valid through ${formatFullDate(quote.validUntil)}.`,
        figure,
        linkLabel: 'Review and approve',
      }
    : { summary: opening, figure, linkLabel: 'View the quote' };
}

function buildInvoiceMessage(
  companyName: string,
  invoice: Invoice,
  today: CalendarDate,
): DocumentMessage {
  const subject = isOpeningBalance(invoice) ? 'your account balance' : `invoice ${invoice.number}`;
  const opening = `${companyName} sent you ${subject}.`;
  if (getPayableCents(invoice) === 0) {
    return { summary: `${opening} There is nothing left to pay.`, linkLabel: 'View the invoice' };
  }
  const amount = formatCents(getPayableCents(invoice));
  const verb = isOverdue(invoice, today) ? 'was' : 'is';
  return {
    summary: `${opening} ${amount} ${verb} due ${formatFullDate(invoice.dueDate)}.`,
    figure: { label: 'Amount due', value: amount },
    linkLabel: 'View and pay',
  };
}

export function buildDocumentMessage(
  companyName: string,
  { document, collectableCents }: DocumentRecords,
  today: CalendarDate,
): DocumentMessage {
  return isQuote(document)
    ? buildQuoteMessage(companyName, document, collectableCents)
    : buildInvoiceMessage(companyName, document, today);
}

export function buildReminderMessage(companyName: string, invoice: Invoice): DocumentMessage {
  const amount = formatCents(getPayableCents(invoice));
  return {
    summary: `${companyName} would like to remind you that ${amount} on invoice ${invoice.number} was due ${formatFullDate(invoice.dueDate)}. If you have just paid it, thank you.`,
    figure: { label: 'Past due', value: amount },
    linkLabel: 'View and pay',
  };
}
