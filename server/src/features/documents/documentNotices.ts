import type { BillingDocument, Invoice, Quote } from '@domain/billing/records';
import { getDisplayStatus, isQuote, isQuoteOpen } from '@domain/billing/status';
import type { CalendarDate } from '@domain/calendar';
import { formatCents, formatFullDate } from '@domain/format';
import type { Tone } from '../../pdf/theme';
import type { DocumentRecords } from './documentRecords';

interface Notice {
  tone: Tone;
  text: string;
}

function getQuoteNotice(quote: Quote, today: CalendarDate): Notice | null {
  switch (getDisplayStatus(quote, today)) {
    case 'accepted': {
      const name = quote.acceptedByName;
      return { tone: 'success', text: name ? `Accepted by ${name}` : 'Accepted' };
    }
    case 'declined':
      return { tone: 'error', text: 'This quote was declined.' };
    case 'expired':
      return { tone: 'warning', text: 'This quote has expired. Ask us for a new one.' };
    default:
      return null;
  }
}

function getInvoiceNotice(invoice: Invoice, today: CalendarDate): Notice | null {
  switch (getDisplayStatus(invoice, today)) {
    case 'paid':
      return { tone: 'success', text: 'Paid in full. Thank you.' };
    case 'void':
      return { tone: 'error', text: 'This invoice is void. Nothing is owed on it.' };
    case 'overdue':
      return { tone: 'warning', text: `Past due. It was due ${formatFullDate(invoice.dueDate)}.` };
    default:
      return null;
  }
}

/** `null` for a draft too, because a shared draft is the copy that the customer keeps. */
export function getStatusNotice(document: BillingDocument, today: CalendarDate): Notice | null {
  return isQuote(document) ? getQuoteNotice(document, today) : getInvoiceNotice(document, today);
}

function listDepositNotes(quote: Quote, collectableCents: number, today: CalendarDate): string[] {
  if (isQuoteOpen(quote, today) && quote.depositCents > 0) {
    return [`Deposit due on acceptance: ${formatCents(quote.depositCents)}.`];
  }
  return [
    ...(quote.paidCents > 0 ? [`Deposit paid: ${formatCents(quote.paidCents)}.`] : []),
    ...(collectableCents > 0 ? [`Deposit due: ${formatCents(collectableCents)}.`] : []),
  ];
}

/** What the totals leave unsaid: a quote's deposit, and transfers that are processing. */
export function listAmountNotes(
  { document, collectableCents }: DocumentRecords,
  today: CalendarDate,
): string[] {
  const notes = isQuote(document) ? listDepositNotes(document, collectableCents, today) : [];
  if (document.pendingCents > 0) {
    notes.push(`A bank transfer of ${formatCents(document.pendingCents)} is still processing.`);
  }
  return notes;
}
