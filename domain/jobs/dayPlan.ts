import type { CalendarDate } from '../calendar';
import type { Member } from '../company/records';
import { sortByBoardOrder } from '../crews/boardOrder';
import { hasPermission } from '../permissions';
import type { Job } from './records';
import { isJobFinished, isJobOpen } from './status';

type Viewer = Pick<Member, 'crewId' | 'role'>;

/** Without a crew, the office sees every job, and anyone else the jobs that have no crew. */
function isJobForMember(job: Job, { crewId, role }: Viewer): boolean {
  return job.crewId === crewId || (crewId === null && hasPermission(role, 'board.edit'));
}

export interface DayPlan {
  /** The member's jobs of the day in Board order, without the cancelled ones. */
  jobs: Job[];
  /** The job in progress, or else the first that is not finished. */
  currentJob: Job | undefined;
  nextJobs: Job[];
  finishedJobs: Job[];
}

export function buildDayPlan(jobsOfDay: readonly Job[], viewer: Viewer): DayPlan {
  const jobs = sortByBoardOrder(
    jobsOfDay.filter(job => job.status !== 'cancelled' && isJobForMember(job, viewer)),
  );
  const openJobs = jobs.filter(isJobOpen);
  const currentJob = openJobs.find(job => job.status === 'in_progress') ?? openJobs[0];
  return {
    jobs,
    currentJob,
    nextJobs: openJobs.filter(job => job !== currentJob),
    finishedJobs: jobs.filter(isJobFinished),
  };
}

/** The member's open jobs from earlier days, and those that were started ahead of their day. */
export function listUnfinishedJobs(
  openJobs: readonly Job[],
  viewer: Viewer,
  today: CalendarDate,
): Job[] {
  return openJobs.filter(job => {
    const isOverdue = job.date !== null && job.date < today;
    const isStartedOnOtherDay = job.status === 'in_progress' && job.date !== today;
    return (isOverdue || isStartedOnOtherDay) && isJobForMember(job, viewer);
  });
}

/** The open jobs that no crew will see: those with no date, and those due with no crew. */
export function listUnscheduledJobs(
  openJobs: readonly Job[],
  viewer: Viewer,
  today: CalendarDate,
): Job[] {
  return openJobs.filter(job =>
    job.date === null
      ? job.status === 'requested'
      : job.date <= today && job.crewId === null && !isJobForMember(job, viewer),
  );
}
