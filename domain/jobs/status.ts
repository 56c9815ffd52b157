import { DomainError } from '../errors';
import type { Job, JobStatus } from './records';

/** Every change of a job's status: the statuses that an event is allowed from, and its result. */
const transitions = {
  schedule: { from: ['requested'], to: 'scheduled' },
  unschedule: { from: ['scheduled'], to: 'requested' },
  start: { from: ['requested', 'scheduled'], to: 'in_progress' },
  complete: { from: ['requested', 'scheduled', 'in_progress'], to: 'done' },
  cancel: { from: ['requested', 'scheduled', 'in_progress'], to: 'cancelled' },
  reopen: { from: ['done', 'cancelled'], to: 'requested' },
  invoice: { from: ['done'], to: 'invoiced' },
  voidInvoice: { from: ['invoiced'], to: 'done' },
} satisfies Record<string, { from: JobStatus[]; to: JobStatus }>;

export type JobEvent = keyof typeof transitions;

export function canTransitionJob(job: Job, event: JobEvent): boolean {
  const allowedStatuses: JobStatus[] = transitions[event].from;
  return allowedStatuses.includes(job.status);
}

export function transitionJob(job: Job, event: JobEvent): Job {
  if (!canTransitionJob(job, event)) {
    throw new DomainError('job_status_conflict');
  }
  return { ...job, status: transitions[event].to };
}

/** A job that has not started is `scheduled` exactly when it has a date. */
export function alignStatusWithDate(job: Job): Job {
  const event = job.date === null ? 'unschedule' : 'schedule';
  return canTransitionJob(job, event) ? transitionJob(job, event) : job;
}

const openJobStatuses: JobStatus[] = transitions.complete.from;

/** Whether work on the job is still to be done. */
export function isJobOpen(job: Job): boolean {
  return openJobStatuses.includes(job.status);
}

export function isJobFinished(job: Job): boolean {
  return job.status === 'done' || job.status === 'invoiced';
}
