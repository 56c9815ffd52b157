import { useMemo, useState } from 'react';
import { getWeekStart, type CalendarDate } from '../../domain/calendar';
import { defaultWeekStartDay } from '../../domain/time/records';
import type { WorkWeek } from '../../domain/timesheet';
import { useToday } from '../../hooks/useToday';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';

export function useWorkWeek(): WorkWeek {
  const { id, timeZone } = useCompany();
  const weekStartDay = useRecord('timeSettings', id)?.weekStartDay ?? defaultWeekStartDay;
  return useMemo(() => ({ timeZone, weekStartDay }), [timeZone, weekStartDay]);
}

export interface WeekSelection {
  weekStart: CalendarDate;
  currentWeekStart: CalendarDate;
  /** Selects the week that contains `date`. */
  selectDate(date: CalendarDate): void;
}

export function useWeekSelection(initialDate?: CalendarDate): WeekSelection {
  const { weekStartDay } = useWorkWeek();
  const today = useToday();
  const [date, selectDate] = useState(initialDate);
  return {
    weekStart: getWeekStart(date ?? today, weekStartDay),
    currentWeekStart: getWeekStart(today, weekStartDay),
    selectDate,
  };
}
