import type { JobFields } from '../../domain/jobs/records';
import { i18n } from '../../i18n';
import { formatTimeOfDay } from '../../utils/format';

const minutesPerHour = 60;
const minutesPerDay = 24 * minutesPerHour;

export function formatArrivalWindow({ arrivalStart, arrivalEnd }: JobFields): string | null {
  if (arrivalStart === null) {
    return null;
  }
  const start = formatTimeOfDay(arrivalStart);
  return arrivalEnd === null
    ? start
    : i18n.t('jobs.detail.timeRange', { start, end: formatTimeOfDay(arrivalEnd) });
}

/** The time since `instant`, such as "18 min ago". */
export function formatAge(instant: string): string {
  const minutes = Math.floor((Date.now() - Date.parse(instant)) / 60_000);
  if (minutes < 1) {
    return i18n.t('jobs.age.justNow');
  }
  if (minutes < minutesPerHour) {
    return i18n.t('jobs.age.minutes', { count: minutes });
  }
  return minutes < minutesPerDay
    ? i18n.t('jobs.age.hours', { count: Math.floor(minutes / minutesPerHour) })
    : i18n.t('jobs.age.days', { count: Math.floor(minutes / minutesPerDay) });
}
