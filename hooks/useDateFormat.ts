import { useTranslation } from 'react-i18next';
import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import { useCompany } from '../store/session/hooks';
import { formatDate } from '../utils/format';

export interface DateFormat {
  formatDay(date: CalendarDate): string;
  formatDayOfInstant(instant: string): string;
}

/** Formats dates as "Today", "May 11" or "May 11, 2019", in the company's time zone. */
export function useDateFormat(): DateFormat {
  // Renders the caller again when the language changes.
  useTranslation();
  const { timeZone } = useCompany();
  const today = toCalendarDate(new Date().toISOString(), timeZone);
  return {
    formatDay: date => formatDate(date, today),
    formatDayOfInstant: instant => formatDate(toCalendarDate(instant, timeZone), today),
  };
}
