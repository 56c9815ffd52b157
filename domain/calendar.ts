/**
 * The only module that converts between time zones. It uses `Intl.DateTimeFormat.format`,
 * which Hermes implements on both platforms, unlike the calls of the dayjs timezone plugin.
 */

/** `YYYY-MM-DD` in the company's time zone. */
export type CalendarDate = string;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat;
}

export function toCalendarDate(instant: string, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

const dayMs = 24 * 60 * 60 * 1000;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * dayMs).toISOString().slice(0, 10);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / dayMs);
}

/** The latest date on or before `date` whose weekday is `weekStartDay`, with Sunday as 0. */
export function getWeekStart(date: CalendarDate, weekStartDay: number): CalendarDate {
  return addDays(date, -((new Date(date).getUTCDay() - weekStartDay + 7) % 7));
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const day = new Date(date);
  return new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthOffset))
    .toISOString()
    .slice(0, 10);
}

/** Keeps the day of the month, or takes the last day of a month that is too short for it. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const sameDay = addDays(getMonthStart(date, monthCount), new Date(date).getUTCDate() - 1);
  const lastDay = addDays(getMonthStart(date, monthCount + 1), -1);
  return sameDay < lastDay ? sameDay : lastDay;
}

/** `HH:mm` on a 24-hour clock, in the company's time zone. */
export type WallTime = string;

const timeFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getTimeFormat(timeZone: string): Intl.DateTimeFormat {
  let timeFormat = timeFormatsByTimeZone.get(timeZone);
  if (!timeFormat) {
    timeFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    timeFormatsByTimeZone.set(timeZone, timeFormat);
  }
  return timeFormat;
}

/** `epochMs` is a whole minute. */
function readUtcOffsetMs(epochMs: number, timeZone: string): number {
  const instant = new Date(epochMs);
  // With `hour12: false`, some engines write the hour after midnight as 24.
  const time = getTimeFormat(timeZone).format(instant).replace(/^24/, '00').slice(0, 5);
  return Date.parse(`${toCalendarDate(instant.toISOString(), timeZone)}T${time}:00Z`) - epochMs;
}

/** By time zone and UTC day. `null` marks a day on which the clocks change. */
const dayOffsetsMs = new Map<string, number | null>();

/** Caches by day, because a payroll export would otherwise spend most of its time in `Intl`. */
function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const dayStartMs = Math.floor(epochMs / dayMs) * dayMs;
  const key = `${timeZone} ${dayStartMs}`;
  if (!dayOffsetsMs.has(key)) {
    const offsetMs = readUtcOffsetMs(dayStartMs, timeZone);
    dayOffsetsMs.set(
      key,
      offsetMs === readUtcOffsetMs(dayStartMs + dayMs, timeZone) ? offsetMs : null,
    );
  }
  return dayOffsetsMs.get(key) ?? readUtcOffsetMs(Math.floor(epochMs / 60_000) * 60_000, timeZone);
}

/** What the calendar and the clocks in `timeZone` show at `instant`. */
export function toWallClock(
  instant: string,
  timeZone: string,
): { date: CalendarDate; time: WallTime } {
  const epochMs = Date.parse(instant);
  const text = new Date(epochMs + getUtcOffsetMs(epochMs, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function toWallTime(instant: string, timeZone: string): WallTime {
  return toWallClock(instant, timeZone).time;
}

/**
 * The instant at which clocks in `timeZone` show `time` on `date`. A time that occurs twice gives
 * its first occurrence, and a time that a clock change skips moves forward by that change.
 */
export function toInstant(date: CalendarDate, time: WallTime, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMs(wallClockMs - dayMs, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + dayMs, timeZone);
  const offset = [offsetBefore, offsetAfter].find(
    candidate => getUtcOffsetMs(wallClockMs - candidate, timeZone) === candidate,
  );
  return new Date(wallClockMs - (offset ?? offsetBefore)).toISOString();
}
