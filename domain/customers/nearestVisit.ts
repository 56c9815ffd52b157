import type { CalendarDate } from '../calendar';
import type { Job } from '../jobs/records';
import { isJobFinished, isJobOpen } from '../jobs/status';

export interface NearestVisit {
  date: CalendarDate;
  isUpcoming: boolean;
}

function listSortedDates(jobs: readonly Job[]): CalendarDate[] {
  return jobs.flatMap(job => job.date ?? []).sort();
}

/** The first open job from `today` on, or else the latest finished one. */
export function findNearestVisit(jobs: readonly Job[], today: CalendarDate): NearestVisit | null {
  const nextDate = listSortedDates(jobs.filter(isJobOpen)).find(date => date >= today);
  if (nextDate) {
    return { date: nextDate, isUpcoming: true };
  }
  const lastDate = listSortedDates(jobs.filter(isJobFinished)).pop();
  return lastDate ? { date: lastDate, isUpcoming: false } : null;
}
