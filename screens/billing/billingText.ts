import type { BillingDocument, Payment } from '../../domain/billing/records';
import { getDisplayStatus, isOpeningBalance, isQuote } from '../../domain/billing/status';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import { formatNumber } from '../../domain/format';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/format';

/** To the nearest dollar, for a summary. */
export function formatDollars(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${formatNumber(Math.abs(cents) / 100, 0)}`;
}

export function formatDocumentNumber(document: BillingDocument): string {
  return (
    document.number ??
    i18n.t(isOpeningBalance(document) ? 'billing.openingBalance' : 'billing.noNumber')
  );
}

export function formatDocumentTitle(document: BillingDocument): string {
  if (isOpeningBalance(document)) {
    return i18n.t('billing.openingBalance');
  }
  return document.number ?? i18n.t(`billing.types.${isQuote(document) ? 'quote' : 'invoice'}`);
}

export function formatPaymentName(
  payment: Pick<Payment, 'method' | 'checkNumber'> & { label?: string },
): string {
  if (payment.checkNumber) {
    return i18n.t('billing.payments.numberedCheck', { number: payment.checkNumber });
  }
  return payment.label || i18n.t(`billing.payments.methods.${payment.method}`);
}

/** A date inside a phrase, such as "due today" or "due May 11". */
export function formatPhraseDate(date: CalendarDate, today: CalendarDate): string {
  return date === today ? i18n.t('billing.phrases.today') : formatDate(date, today);
}

type DatedPhrase =
  'due' | 'paid' | 'voided' | 'created' | 'validUntil' | 'expired' | 'accepted' | 'declined';

/** The one date that matters for the document's status, such as "due Jun 10" or "40 days late". */
export function describeTiming(
  document: BillingDocument,
  today: CalendarDate,
  timeZone: string,
): string {
  const describeDate = (phrase: DatedPhrase, date: CalendarDate): string =>
    i18n.t(`billing.phrases.${phrase}`, { date: formatPhraseDate(date, today) });
  const describeInstant = (phrase: DatedPhrase, instant: string): string =>
    describeDate(phrase, toCalendarDate(instant, timeZone));
  const status = getDisplayStatus(document, today);

  if (isQuote(document)) {
    if (document.answeredAt) {
      return describeInstant(status === 'accepted' ? 'accepted' : 'declined', document.answeredAt);
    }
    return document.validUntil
      ? describeDate(status === 'expired' ? 'expired' : 'validUntil', document.validUntil)
      : describeInstant('created', document.createdAt);
  }
  if (document.voidedAt) {
    return describeInstant('voided', document.voidedAt);
  }
  if (status === 'paid') {
    return describeDate('paid', document.lastPaymentDate ?? document.issueDate);
  }
  if (status === 'overdue') {
    return i18n.t('billing.phrases.late', { count: countDaysBetween(document.dueDate, today) });
  }
  return document.pendingCents > 0
    ? i18n.t('billing.phrases.transferPending')
    : describeDate('due', document.dueDate);
}
