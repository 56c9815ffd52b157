import { toCalendarDate, toWallTime } from '../../domain/calendar';
import { formatDate, formatTimeOfDay } from '../../utils/format';

/** The day and time of `instant` in `timeZone`, such as "Today" and "7:02 AM". */
export function formatClock(instant: string, timeZone: string): { day: string; time: string } {
  const today = toCalendarDate(new Date().toISOString(), timeZone);
  return {
    day: formatDate(toCalendarDate(instant, timeZone), today),
    time: formatTimeOfDay(toWallTime(instant, timeZone)),
  };
}
