import type { CalendarDate } from './calendar';

function groupThousands(digits: string): string {
  return digits.replace(/^(-?\d+)/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** With at most `maxDecimalPlaces` decimals and no trailing zeros, such as `1,250` or `6.625`. */
export function formatNumber(value: number, maxDecimalPlaces = 3): string {
  return groupThousands(String(Number(value.toFixed(maxDecimalPlaces))));
}

/** With exactly one decimal, such as `267.0`. */
export function formatTenths(value: number): string {
  return groupThousands(value.toFixed(1));
}

export function formatCents(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${groupThousands((Math.abs(cents) / 100).toFixed(2))}`;
}

/** Always with its year, such as `May 11, 2027`, for text that is read long after it is written. */
export function formatFullDate(date: CalendarDate): string {
  return new Date(date).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** Joins the parts of a secondary line, and leaves out the missing ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
