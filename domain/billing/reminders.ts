import { countDaysBetween, type CalendarDate } from '../calendar';
import type { Customer } from '../customers/records';
import type { Delivery, Invoice } from './records';
import { isOpeningBalance, isOverdue } from './status';

export const reminderLimits = { maxCount: 3, intervalDays: 7, maxOverdueDays: 90 };

interface ReminderHistory {
  reminderCount: number;
  /** The last day on which the invoice went to the customer, as a reminder or otherwise. */
  lastSentDate: CalendarDate;
}

export function isReminderDue(
  invoice: Invoice,
  { reminderCount, lastSentDate }: ReminderHistory,
  today: CalendarDate,
): boolean {
  return (
    !isOpeningBalance(invoice) &&
    isOverdue(invoice, today) &&
    reminderCount < reminderLimits.maxCount &&
    countDaysBetween(lastSentDate, today) >= reminderLimits.intervalDays &&
    countDaysBetween(invoice.dueDate, today) <= reminderLimits.maxOverdueDays
  );
}

/** Where the invoice last arrived, or else the customer's email address. */
export function findReminderDestination(
  deliveries: readonly Delivery[],
  { email }: Customer,
): Pick<Delivery, 'method' | 'recipient'> | null {
  const [latest] = deliveries
    .filter(({ status }) => status === 'sent')
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  if (latest) {
    return { method: latest.method, recipient: latest.recipient };
  }
  return email === '' ? null : { method: 'email', recipient: email };
}
