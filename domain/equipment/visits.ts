import type { CalendarDate } from '../calendar';
import type { Job } from '../jobs/records';

/** The job that a crew at the well on `today` is on: one in progress, or else one due by then. */
export function findCurrentJob(jobs: readonly Job[], today: CalendarDate): Job | undefined {
  return (
    jobs.find(job => job.status === 'in_progress') ??
    jobs.find(job => job.status === 'scheduled' && job.date !== null && job.date <= today)
  );
}
