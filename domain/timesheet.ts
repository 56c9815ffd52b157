import { addDays, getWeekStart, toInstant, toWallClock, type CalendarDate } from './calendar';

export interface ShiftTimes {
  inAt: string;
  /** `null` while the shift is open. */
  outAt: string | null;
}

export interface WorkWeek {
  timeZone: string;
  /** Sunday is 0. */
  weekStartDay: number;
}

export interface WorkedMinutes {
  regularMinutes: number;
  overtimeMinutes: number;
}

/** The part of a shift that lies in one week. */
export interface ShiftSegment<Item> extends WorkedMinutes {
  shift: Item;
  weekStart: CalendarDate;
  /** The shift's start day, or the first day of the week that the shift runs into. */
  date: CalendarDate;
}

const overtimeThresholdMinutes = 40 * 60;

/** Drops the seconds, so that durations agree with the clock times that people see. */
export function toEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / 60_000);
}

export function countMinutes(inAt: string, outAt: string): number {
  return Math.max(0, toEpochMinute(outAt) - toEpochMinute(inAt));
}

/**
 * Splits one member's closed shifts at week boundaries, oldest first. The minutes that follow
 * the 40th hour of a week are overtime.
 */
export function splitShiftsByWeek<Item extends ShiftTimes>(
  shifts: readonly Item[],
  { timeZone, weekStartDay }: WorkWeek,
): ShiftSegment<Item>[] {
  const weeksByStart = new Map<
    CalendarDate,
    { nextStart: CalendarDate; endMinute: number; minutes: number }
  >();
  const segments: ShiftSegment<Item>[] = [];
  const sortedShifts = [...shifts].sort(
    (first, second) => Date.parse(first.inAt) - Date.parse(second.inAt),
  );
  for (const shift of sortedShifts) {
    if (shift.outAt === null) {
      continue;
    }
    const outMinute = toEpochMinute(shift.outAt);
    let startMinute = toEpochMinute(shift.inAt);
    let { date } = toWallClock(shift.inAt, timeZone);
    do {
      const weekStart = getWeekStart(date, weekStartDay);
      const week = weeksByStart.get(weekStart) ?? {
        nextStart: addDays(weekStart, 7),
        endMinute: toEpochMinute(toInstant(addDays(weekStart, 7), '00:00', timeZone)),
        minutes: 0,
      };
      const minutes = Math.max(0, Math.min(outMinute, week.endMinute) - startMinute);
      const regularMinutes = Math.min(
        minutes,
        Math.max(0, overtimeThresholdMinutes - week.minutes),
      );
      segments.push({
        shift,
        date,
        weekStart,
        regularMinutes,
        overtimeMinutes: minutes - regularMinutes,
      });
      weeksByStart.set(weekStart, { ...week, minutes: week.minutes + minutes });
      startMinute = week.endMinute;
      date = week.nextStart;
    } while (startMinute < outMinute);
  }
  return segments;
}

export function sumWorkedMinutes(items: readonly WorkedMinutes[]): WorkedMinutes {
  return {
    regularMinutes: items.reduce((sum, item) => sum + item.regularMinutes, 0),
    overtimeMinutes: items.reduce((sum, item) => sum + item.overtimeMinutes, 0),
  };
}
