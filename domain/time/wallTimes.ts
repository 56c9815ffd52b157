import {
  addDays,
  toCalendarDate,
  toInstant,
  toWallTime,
  type CalendarDate,
  type WallTime,
} from '../calendar';
import { toEpochMinute, type ShiftTimes } from '../timesheet';

/** A shift as the office types it, in the company's time zone. */
export interface WallTimes {
  date: CalendarDate;
  start: WallTime;
  end: WallTime | null;
}

export function toWallTimes({ inAt, outAt }: ShiftTimes, timeZone: string): WallTimes {
  return {
    date: toCalendarDate(inAt, timeZone),
    start: toWallTime(inAt, timeZone),
    end: outAt && toWallTime(outAt, timeZone),
  };
}

/**
 * An end before the start falls on the next day. A time that was not changed keeps its instant
 * from `original`, because a wall time is ambiguous in the hour that repeats each fall.
 */
export function resolveShiftTimes(
  { date, start, end }: WallTimes,
  timeZone: string,
  original?: ShiftTimes,
): ShiftTimes {
  const before = original && toWallTimes(original, timeZone);
  const isSameDate = before?.date === date;
  const inAt =
    original && isSameDate && before.start === start
      ? original.inAt
      : toInstant(date, start, timeZone);
  if (end === null) {
    return { inAt, outAt: null };
  }
  if (original && isSameDate && before.end === end) {
    return { inAt, outAt: original.outAt };
  }
  const sameDayEnd = toInstant(date, end, timeZone);
  if (toEpochMinute(sameDayEnd) < toEpochMinute(inAt)) {
    return { inAt, outAt: toInstant(addDays(date, 1), end, timeZone) };
  }
  // Within one minute, the seconds of the clock-in can put it after the typed end.
  return { inAt, outAt: sameDayEnd < inAt ? inAt : sameDayEnd };
}
