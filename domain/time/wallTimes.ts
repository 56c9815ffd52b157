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

const hourMs = 60 * 60 * 1000;

/** The first instant from the minute of `inAt` at which the clocks show `end`. */
function resolveEnd(inAt: string, date: CalendarDate, end: WallTime, timeZone: string): string {
  const sameDayEnd = toInstant(date, end, timeZone);
  const hourLater = new Date(Date.parse(sameDayEnd) + hourMs).toISOString();
  const occurrences =
    toWallTime(hourLater, timeZone) === end ? [sameDayEnd, hourLater] : [sameDayEnd];
  const outAt =
    occurrences.find(instant => toEpochMinute(instant) >= toEpochMinute(inAt)) ??
    toInstant(addDays(date, 1), end, timeZone);
  // Within one minute, the seconds of the clock-in can put it after the typed end.
  return outAt < inAt ? inAt : outAt;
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
  if (original?.outAt && isSameDate && before?.end === end && original.outAt >= inAt) {
    return { inAt, outAt: original.outAt };
  }
  return { inAt, outAt: resolveEnd(inAt, date, end, timeZone) };
}
