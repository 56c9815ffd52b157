import { addDays, type CalendarDate } from '../calendar';
import { sumWorkedMinutes, type WorkWeek } from '../timesheet';
import type { TimeApproval } from './officeRules';
import {
  calculatePayrollTotals,
  getRangeBounds,
  hasOvertimeWithBonus,
  selectPeriodTime,
  type DateRange,
  type PayrollTotals,
  type TimeEntries,
} from './payroll';
import type { Shift } from './records';
import { needsReview, sortShifts } from './shifts';

export interface DayTotal {
  date: CalendarDate;
  minutes: number;
}

/** Both lists are newest first. `shifts` includes one that runs in from the week before. */
export interface MemberWeek extends PayrollTotals, TimeEntries {
  memberId: string;
  days: DayTotal[];
  hasOvertimeWithBonus: boolean;
}

export function getWeekRange(weekStart: CalendarDate): DateRange {
  return { from: weekStart, to: addDays(weekStart, 6) };
}

/** `time` is the member's own. An open shift is listed, and counts once it is closed. */
export function summarizeMemberWeek(
  memberId: string,
  time: TimeEntries,
  weekStart: CalendarDate,
  workWeek: WorkWeek,
): MemberWeek {
  const range = getWeekRange(weekStart);
  const { startAt, endAt } = getRangeBounds(range, workWeek.timeZone);
  const shifts = time.shifts.filter(
    ({ inAt, outAt }) => inAt < endAt && (inAt >= startAt || (outAt !== null && outAt > startAt)),
  );
  const period = selectPeriodTime({ ...time, shifts }, range, workWeek);
  const dates = Array.from({ length: 7 }, (_item, index) => addDays(weekStart, index));
  return {
    memberId,
    shifts: sortShifts(shifts).reverse(),
    pieceEntries: dates
      .flatMap(date => period.pieceEntries.filter(entry => entry.date === date))
      .reverse(),
    days: dates.map(date => {
      const day = sumWorkedMinutes(period.segments.filter(segment => segment.date === date));
      return { date, minutes: day.regularMinutes + day.overtimeMinutes };
    }),
    ...calculatePayrollTotals(period),
    hasOvertimeWithBonus: hasOvertimeWithBonus(period),
  };
}

export function sumWeeks(weeks: readonly MemberWeek[]): PayrollTotals {
  return {
    ...sumWorkedMinutes(weeks),
    bonusCents: weeks.reduce((sum, week) => sum + week.bonusCents, 0),
  };
}

export function listFlaggedShifts({ shifts }: TimeEntries, now: string): Shift[] {
  return shifts.filter(shift => needsReview(shift, now));
}

export function buildApproval({ shifts, pieceEntries }: TimeEntries): TimeApproval {
  return {
    shifts: shifts.map(({ id, inAt, outAt }) => ({ id, inAt, outAt })),
    pieceEntries: pieceEntries.map(({ id, qty }) => ({ id, qty })),
  };
}

/** Omits open shifts, which cannot be approved yet. */
export function selectUnapprovedTime(weeks: readonly TimeEntries[]): TimeEntries {
  return {
    shifts: weeks
      .flatMap(week => week.shifts)
      .filter(shift => !shift.approved && shift.outAt !== null),
    pieceEntries: weeks.flatMap(week => week.pieceEntries).filter(entry => !entry.approved),
  };
}

/** What "approve all" covers. A flagged shift is approved on its own, after a look at it. */
export function selectRoutineTime(weeks: readonly TimeEntries[], now: string): TimeEntries {
  const { shifts, pieceEntries } = selectUnapprovedTime(weeks);
  return { shifts: shifts.filter(shift => !needsReview(shift, now)), pieceEntries };
}
