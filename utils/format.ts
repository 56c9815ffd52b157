import dayjs from 'dayjs';
import type { CalendarDate } from '../domain/calendar';
import { i18n } from '../i18n';

/** The text that a number field starts with. */
export function formatNumberInput(value: number | null): string {
  return value === null ? '' : String(value);
}

/** Blank for `NaN`, which stands for a required amount that is not entered yet. */
export function formatCentsInput(cents: number): string {
  return Number.isNaN(cents) ? '' : (cents / 100).toFixed(2);
}

export function formatDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return i18n.t('common.today');
  }
  return dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? 'MMM D' : 'MMM D, YYYY');
}

export function formatLongDate(date: CalendarDate): string {
  return dayjs(date).format('dddd, MMMM D');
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
  return dayjs(`2000-01-01T${time}`).format('h:mm A');
}
