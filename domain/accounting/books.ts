import type { Invoice, Payment } from '../billing/records';
import { getRefundedCents } from '../billing/status';
import { addMonths, toCalendarDate, type CalendarDate } from '../calendar';
import { calculateLineCents } from '../money';
import type { Violation } from '../validation';

/** Both days are included. */
export interface ExportRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** The violation belongs to `to`. */
export function checkExportRange({ from, to }: ExportRange): Violation | null {
  if (to < from) {
    return { code: 'before_export_start' };
  }
  return to >= addMonths(from, 12) ? { code: 'export_range_too_long' } : null;
}

/** False for an opening balance and for a draft, including a draft that was voided. */
export function isIssuedSale({ kind, sentAt }: Invoice): boolean {
  return kind === 'sale' && sentAt !== null;
}

/** Whether `payment` brought in money, even if it was taken back later. */
export function wasReceived({ method, status, failure }: Payment): boolean {
  return method !== 'credit' && status !== 'pending' && failure?.kind !== 'declined';
}

/** The part of the subtotal on which tax was charged. */
export function getTaxedCents({ lines, taxRate }: Invoice): number {
  const taxedLines = taxRate > 0 ? lines.filter(line => line.taxable) : [];
  return Math.max(
    0,
    taxedLines.reduce((sum, line) => sum + calculateLineCents(line), 0),
  );
}

export interface CashMovement {
  kind: 'payment' | 'refund' | 'reversal';
  date: CalendarDate;
  /** Negative for money that left. */
  cents: number;
  reason: string;
  payment: Payment;
}

/** Dates a refund or reversal on its own day, so that it never changes an earlier period. */
export function listCashMovements(payment: Payment, timeZone: string): CashMovement[] {
  if (!wasReceived(payment)) {
    return [];
  }
  const { date, cents, refunds, failure } = payment;
  const movements: CashMovement[] = [{ kind: 'payment', date, cents, reason: '', payment }];
  for (const refund of refunds) {
    movements.push({
      kind: 'refund',
      date: toCalendarDate(refund.occurredAt, timeZone),
      cents: -refund.cents,
      reason: refund.reason,
      payment,
    });
  }
  if (failure) {
    movements.push({
      kind: 'reversal',
      date: toCalendarDate(failure.occurredAt, timeZone),
      cents: getRefundedCents(payment) - cents,
      reason: failure.reason,
      payment,
    });
  }
  return movements;
}
