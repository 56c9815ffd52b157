import { useEffect, useState } from 'react';
import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import { useCompany } from '../store/session/hooks';

const refreshIntervalMs = 60_000;

/** Today's date in the company's time zone. It changes at midnight while the screen is open. */
export function useToday(): CalendarDate {
  const { timeZone } = useCompany();
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, []);
  return toCalendarDate(now, timeZone);
}
