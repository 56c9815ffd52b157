import type { CalendarDate } from '@domain/calendar';

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

export function formatCents(cents: number): string {
  return currencyFormat.format(cents / 100);
}

export function formatDate(date: CalendarDate): string {
  return dateFormat.format(new Date(date));
}
