import dayjs from 'dayjs';
import { toCalendarDate, toWallTime, type CalendarDate } from '../../domain/calendar';
import { formatCents, formatNumber } from '../../domain/format';
import type { PieceKind } from '../../domain/time/records';
import { getWeekRange } from '../../domain/time/week';
import type { ShiftTimes } from '../../domain/timesheet';
import { i18n } from '../../i18n';
import {
  formatDateAs,
  formatDateHeading,
  formatDateRange,
  formatTimeOfDay,
} from '../../utils/format';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Such as `7:45`. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Such as `2:39:14`. */
export function formatRunningTime(inAt: string, now: string): string {
  const seconds = Math.max(0, dayjs(now).diff(inAt, 'second'));
  return `${formatDuration(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

/** Such as "7:02 AM", or "May 4, 7:02 AM" when `instant` is on another day than `dayInstant`. */
export function formatClockTime(instant: string, dayInstant: string, timeZone: string): string {
  const date = toCalendarDate(instant, timeZone);
  const time = formatTimeOfDay(toWallTime(instant, timeZone));
  return date === toCalendarDate(dayInstant, timeZone)
    ? time
    : `${formatDateAs(date, 'monthDay')}, ${time}`;
}

export function formatShiftTimes(
  { inAt, outAt }: ShiftTimes,
  timeZone: string,
  dayInstant = inAt,
): string {
  return i18n.t('time.shift.until', {
    start: formatClockTime(inAt, dayInstant, timeZone),
    end: outAt ? formatClockTime(outAt, inAt, timeZone) : i18n.t('time.shift.noEnd'),
  });
}

/** Such as "Friday, Jan 8". */
export function formatWorkDay(date: CalendarDate): string {
  return formatDateHeading(date, 'weekdayDate');
}

export function formatWeek(weekStart: CalendarDate): string {
  return formatDateRange(weekStart, getWeekRange(weekStart).to);
}

export function formatQuantity(qty: number, kind: PieceKind | undefined): string {
  return i18n.t('time.piece.amount', { qty: formatNumber(qty), unit: kind?.unit ?? '' });
}

export function formatRate(rateCents: number, kind: PieceKind | undefined): string {
  return i18n.t('time.piece.rate', { rate: formatCents(rateCents), unit: kind?.unit ?? '' });
}

/** Such as "12 shifts and 1 piece entry". */
export function formatTimeCount(shiftCount: number, pieceEntryCount: number): string {
  const first = i18n.t('time.shiftCount', { count: shiftCount });
  const second = i18n.t('time.pieceEntryCount', { count: pieceEntryCount });
  if (shiftCount > 0 && pieceEntryCount > 0) {
    return i18n.t('time.both', { first, second });
  }
  return pieceEntryCount > 0 ? second : first;
}
