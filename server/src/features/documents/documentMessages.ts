import type { BillingDocument, Invoice, Quote } from '@domain/billing/records';
import { getPayableCents, isOpeningBalance, isQuote } from '@domain/billing/status';
import { formatCents, formatFullDate } from '@domain/format';

/** What a mail and a text message say of a document. */
export interface DocumentMessage {
  /** One or two sentences that open with the company's name. */
  summary: string;
  linkLabel: string;
}

function buildQuoteMessage(companyName: string, quote: Quote): DocumentMessage {
  const opening = `${companyName} sent you quote ${quote.number} for ${formatCents(quote.total)}.`;
  if (quote.status === 'sent' && quote.validUntil) {
    return {
      summary: `${opening} It is valid through ${formatFullDate(quote.validUntil)}.`,
      linkLabel: 'Review and approve',
    };
  }
  const depositCents = getPayableCents(quote);
  return depositCents > 0
    ? {
        summary: `${opening} A deposit of ${formatCents(depositCents)} is due.`,
        linkLabel: 'Pay the deposit',
      }
    : { summary: opening, linkLabel: 'View the quote' };
}

function buildInvoiceMessage(companyName: string, invoice: Invoice): DocumentMessage {
  const subject = isOpeningBalance(invoice) ? 'your account balance' : `invoice ${invoice.number}`;
  const opening = `${companyName} sent you ${subject}.`;
  const payableCents = getPayableCents(invoice);
  return payableCents > 0
    ? {
        summary: `${opening} ${formatCents(payableCents)} is due ${formatFullDate(invoice.dueDate)}.`,
        linkLabel: 'View and pay',
      }
    : { summary: `${opening} There is nothing left to pay.`, linkLabel: 'View the invoice' };
}

export function buildDocumentMessage(
  companyName: string,
  document: BillingDocument,
): DocumentMessage {
  return isQuote(document)
    ? buildQuoteMessage(companyName, document)
    : buildInvoiceMessage(companyName, document);
}

export function buildReminderMessage(companyName: string, invoice: Invoice): DocumentMessage {
  const balance = formatCents(getPayableCents(invoice));
  return {
    summary: `${companyName} would like to remind you that ${balance} on invoice ${invoice.number} was due ${formatFullDate(invoice.dueDate)}. If you have just paid it, thank you.`,
    linkLabel: 'View and pay',
  };
}
