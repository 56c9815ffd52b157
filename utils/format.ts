import dayjs from 'dayjs';
import 'dayjs/locale/es';
import type { CalendarDate } from '../domain/calendar';
import { i18n } from '../i18n';
import type { Translation } from '../i18n/en';

type DatePattern = keyof Translation['dates'];

/** The text that a number field starts with. */
export function formatNumberInput(value: number | null): string {
  return value === null ? '' : String(value);
}

/** Blank for `NaN`, which stands for a required amount that is not entered yet. */
export function formatCentsInput(cents: number): string {
  return Number.isNaN(cents) ? '' : (cents / 100).toFixed(2);
}

/** `date` is `YYYY-MM-DD`, with an optional `THH:MM`. */
export function formatDateAs(date: string, pattern: DatePattern): string {
  return dayjs(date)
    .locale(i18n.language)
    .format(i18n.t(`dates.${pattern}`));
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** For a date that stands alone, because Spanish weekdays and months are otherwise in lower case. */
export function formatDateHeading(date: CalendarDate, pattern: DatePattern): string {
  return capitalize(formatDateAs(date, pattern));
}

/** Such as "May 3 – 9" or "Dec 28 – Jan 3". */
export function formatDateRange(start: CalendarDate, end: CalendarDate): string {
  return dayjs(start).isSame(end, 'month')
    ? `${formatDateAs(start, 'rangeStartInMonth')} – ${formatDateAs(end, 'rangeEndInMonth')}`
    : `${formatDateAs(start, 'monthDay')} – ${formatDateAs(end, 'monthDay')}`;
}

export function formatWeekdayInitial(date: CalendarDate): string {
  return formatDateHeading(date, 'weekday').charAt(0);
}

/** `weekdayIndex` is 0 for Sunday. */
export function formatWeekdayName(weekdayIndex: number): string {
  return formatDateHeading(dayjs().day(weekdayIndex).format('YYYY-MM-DD'), 'weekday');
}

export function formatDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return i18n.t('common.today');
  }
  return formatDateAs(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}

export function formatLongDate(date: CalendarDate): string {
  return formatDateHeading(date, 'longDate');
}

export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Formats `HH:MM` as "7:02 AM". */
export function formatTimeOfDay(time: string): string {
  return formatDateAs(`2000-01-01T${time}`, 'time');
}
