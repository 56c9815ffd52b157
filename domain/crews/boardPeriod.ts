import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
  type CalendarDate,
} from '../calendar';

export const boardViews = ['day', 'week', 'month'] as const;
export type BoardView = (typeof boardViews)[number];

const monday = 1;

function listDates(start: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_item, index) => addDays(start, index));
}

/** The dates whose jobs the columns show. */
export function listPeriodDates(view: BoardView, date: CalendarDate): CalendarDate[] {
  if (view === 'month') {
    const start = getMonthStart(date);
    return listDates(start, countDaysBetween(start, getMonthStart(date, 1)));
  }
  return view === 'week' ? listDates(getWeekStart(date, monday), 7) : [date];
}

/** The whole weeks, from Monday, that contain the period. */
export function listCalendarWeeks(view: BoardView, date: CalendarDate): CalendarDate[][] {
  const dates = listPeriodDates(view, date);
  const weekStarts = new Set(dates.map(day => getWeekStart(day, monday)));
  return [...weekStarts].map(weekStart => listDates(weekStart, 7));
}

/** The date one day or one week away, or the start of the adjacent month. */
export function shiftPeriod(
  period: BoardView,
  date: CalendarDate,
  direction: 1 | -1,
): CalendarDate {
  if (period === 'month') {
    return getMonthStart(date, direction);
  }
  return addDays(date, (period === 'week' ? 7 : 1) * direction);
}
