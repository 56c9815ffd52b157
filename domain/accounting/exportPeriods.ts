import { addDays, getMonthStart, type CalendarDate } from '../calendar';
import type { ExportRange } from './books';

export const exportPeriods = [
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type ExportPeriod = (typeof exportPeriods)[number];

export function getPeriodRange(period: ExportPeriod, today: CalendarDate): ExportRange {
  const monthIndex = new Date(today).getUTCMonth();
  const { monthOffset, monthCount } = {
    thisMonth: { monthOffset: 0, monthCount: 1 },
    lastMonth: { monthOffset: -1, monthCount: 1 },
    lastQuarter: { monthOffset: -(monthIndex % 3) - 3, monthCount: 3 },
    thisYear: { monthOffset: -monthIndex, monthCount: 12 },
    lastYear: { monthOffset: -monthIndex - 12, monthCount: 12 },
  }[period];
  const from = getMonthStart(today, monthOffset);
  return { from, to: addDays(getMonthStart(from, monthCount), -1) };
}
