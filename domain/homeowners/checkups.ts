import { addMonths, countDaysBetween, toCalendarDate, type CalendarDate } from '../calendar';
import type { Job } from '../jobs/records';
import { isJobFinished, isJobOpen } from '../jobs/status';
import type { WellCare } from './records';

/** A checkup counts as due this many days ahead, which leaves time to book it. */
export const checkupLeadDays = 30;

const shortestMonthDays = 28;

export interface CompanyDay {
  today: CalendarDate;
  timeZone: string;
}

export interface Checkup {
  dueDate: CalendarDate;
  status: 'upcoming' | 'due' | 'overdue' | 'booked';
}

/**
 * `job` is the record of `care.jobId`. The date is derived from it, so that completing, reopening
 * or cancelling the job needs no second write.
 */
export function getCheckupDate(
  care: WellCare,
  job: Job | undefined,
  timeZone: string,
): CalendarDate {
  return job?.completedAt && isJobFinished(job)
    ? addMonths(toCalendarDate(job.completedAt, timeZone), care.intervalMonths)
    : care.dueDate;
}

export function getNextCheckup(
  care: WellCare,
  job: Job | undefined,
  { today, timeZone }: CompanyDay,
): Checkup {
  const dueDate = getCheckupDate(care, job, timeZone);
  if (job && isJobOpen(job)) {
    return { dueDate, status: 'booked' };
  }
  if (dueDate < today) {
    return { dueDate, status: 'overdue' };
  }
  const isWithinLeadTime = countDaysBetween(today, dueDate) <= checkupLeadDays;
  return { dueDate, status: isWithinLeadTime ? 'due' : 'upcoming' };
}

export function needsBooking({ status }: Checkup): boolean {
  return status === 'due' || status === 'overdue';
}

/** A bound with no time zone conversion, which is too slow to run for every well of a company. */
function isRecentlyChecked(care: WellCare, job: Job | undefined, today: CalendarDate): boolean {
  if (!job?.completedAt || !isJobFinished(job)) {
    return false;
  }
  // The company's date can be one day behind the UTC date.
  const maxElapsedDays = countDaysBetween(job.completedAt.slice(0, 10), today) + 1;
  return maxElapsedDays + checkupLeadDays < care.intervalMonths * shortestMonthDays;
}

/** The next checkup, if it needs booking. */
export function findDueCheckup(
  care: WellCare,
  job: Job | undefined,
  day: CompanyDay,
): Checkup | undefined {
  if (isRecentlyChecked(care, job, day.today)) {
    return undefined;
  }
  const checkup = getNextCheckup(care, job, day);
  return needsBooking(checkup) ? checkup : undefined;
}
