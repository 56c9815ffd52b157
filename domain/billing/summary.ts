import { getMonthStart, toCalendarDate, type CalendarDate } from '../calendar';
import type { Invoice, Payment } from './records';
import { getBalanceCents, isOutstanding, isOverdue } from './status';

export interface Receivables {
  owedCents: number;
  overdueCents: number;
}

export function calculateReceivables(
  invoices: readonly Invoice[],
  today: CalendarDate,
): Receivables {
  const receivables = { owedCents: 0, overdueCents: 0 };
  for (const invoice of invoices.filter(isOutstanding)) {
    receivables.owedCents += getBalanceCents(invoice);
    receivables.overdueCents += isOverdue(invoice, today) ? getBalanceCents(invoice) : 0;
  }
  return receivables;
}

export interface MonthlyIncome {
  monthStart: CalendarDate;
  cents: number;
}

const incomeMonthCount = 6;

/** Money received in each of the last six months, oldest first. A refund counts in its own month. */
export function calculateMonthlyIncome(
  payments: readonly Payment[],
  today: CalendarDate,
  timeZone: string,
): MonthlyIncome[] {
  const monthStarts = Array.from({ length: incomeMonthCount }, (_, index) =>
    getMonthStart(today, index + 1 - incomeMonthCount),
  );
  const [firstDate = today] = monthStarts;
  const centsByMonth = new Map<string, number>();
  function addIncome(date: CalendarDate, cents: number): void {
    if (date >= firstDate) {
      const monthStart = `${date.slice(0, 7)}-01`;
      centsByMonth.set(monthStart, (centsByMonth.get(monthStart) ?? 0) + cents);
    }
  }
  for (const { status, method, date, cents, refunds } of payments) {
    if (status === 'succeeded' && method !== 'credit') {
      addIncome(date, cents);
      refunds.forEach(refund =>
        addIncome(toCalendarDate(refund.occurredAt, timeZone), -refund.cents),
      );
    }
  }
  return monthStarts.map(monthStart => ({ monthStart, cents: centsByMonth.get(monthStart) ?? 0 }));
}
