import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '../calendar';
import { calculateLineCents } from '../money';
import {
  splitShiftsByWeek,
  sumWorkedMinutes,
  type ShiftSegment,
  type WorkedMinutes,
  type WorkWeek,
} from '../timesheet';
import { assertValid, type Violation } from '../validation';
import type { PieceEntry, Shift } from './records';
import { checkYear } from './shifts';

export const exportLayouts = ['summary', 'shifts', 'gusto'] as const;
export type ExportLayout = (typeof exportLayouts)[number];

/** Both days are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export interface TimeEntries {
  shifts: readonly Shift[];
  pieceEntries: readonly PieceEntry[];
}

export interface PayrollTotals extends WorkedMinutes {
  bonusCents: number;
}

/** One member's time in a date range. */
export interface PeriodTime {
  segments: ShiftSegment<Shift>[];
  pieceEntries: PieceEntry[];
}

const maxRangeDays = 366;

function checkRangeEnd({ from, to }: DateRange): Violation | null {
  if (to < from) {
    return { code: 'before_range_start' };
  }
  return countDaysBetween(from, to) >= maxRangeDays
    ? { code: 'range_too_long', limit: maxRangeDays }
    : null;
}

export function validateDateRange(range: DateRange): void {
  assertValid({ from: checkYear(range.from), to: checkRangeEnd(range) });
}

export function isInRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** The first instant of the range, and the first instant after it. */
export function getRangeBounds(
  { from, to }: DateRange,
  timeZone: string,
): { startAt: string; endAt: string } {
  return {
    startAt: toInstant(from, '00:00', timeZone),
    endAt: toInstant(addDays(to, 1), '00:00', timeZone),
  };
}

export function calculateBonusCents({ qty, rateCents }: PieceEntry): number {
  return calculateLineCents({ qty, unitCents: rateCents });
}

/**
 * Selects one member's time in `range`. `shifts` must reach back to the start of the range's first
 * week, because the hours before the range decide which of its hours are overtime.
 */
export function selectPeriodTime(
  { shifts, pieceEntries }: TimeEntries,
  range: DateRange,
  workWeek: WorkWeek,
): PeriodTime {
  return {
    segments: splitShiftsByWeek(shifts, workWeek).filter(({ date }) => isInRange(date, range)),
    pieceEntries: pieceEntries.filter(({ date }) => isInRange(date, range)),
  };
}

export function calculatePayrollTotals({ segments, pieceEntries }: PeriodTime): PayrollTotals {
  return {
    ...sumWorkedMinutes(segments),
    bonusCents: pieceEntries.reduce((sum, entry) => sum + calculateBonusCents(entry), 0),
  };
}

/** A bonus raises the overtime rate of its week (29 CFR 778.110), which payroll must work out. */
export function hasOvertimeWithBonus(week: PeriodTime): boolean {
  return (
    week.segments.some(segment => segment.overtimeMinutes > 0) &&
    week.pieceEntries.some(entry => entry.qty > 0)
  );
}

/** The open and unapproved time that an export of approved time in `range` leaves out. */
export function countUnapprovedTime(
  { shifts, pieceEntries }: TimeEntries,
  range: DateRange,
  workWeek: WorkWeek,
): { shiftCount: number; pieceEntryCount: number } {
  const unapprovedShifts = shifts.filter(shift => !shift.approved);
  const period = selectPeriodTime(
    { shifts: unapprovedShifts, pieceEntries: pieceEntries.filter(entry => !entry.approved) },
    range,
    workWeek,
  );
  const openShifts = unapprovedShifts.filter(
    ({ inAt, outAt }) => outAt === null && toCalendarDate(inAt, workWeek.timeZone) <= range.to,
  );
  return {
    shiftCount: new Set(period.segments.map(segment => segment.shift)).size + openShifts.length,
    pieceEntryCount: period.pieceEntries.length,
  };
}
