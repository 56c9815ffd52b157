import { findJobInvoice } from '../billing/documents';
import { findToday } from '../company/today';
import { unassignArchivedCrew } from '../crews/rules';
import { DomainError } from '../errors';
import { putRecord } from '../records';
import { requireRecord, type Rule, type RuleSteps } from '../rule';
import type { Job } from './records';
import {
  alignStatusWithDate,
  canTransitionJob,
  isJobFinished,
  isJobOpen,
  transitionJob,
} from './status';

// Each rule states a result. When a teammate got there first it succeeds and keeps their change.

function* requireUncancelledJob(id: string): RuleSteps<Job> {
  const job = yield* requireRecord('job', id);
  if (job.status === 'cancelled') {
    throw new DomainError('job_cancelled');
  }
  return job;
}

const startJob: Rule<{ id: string }> = {
  permission: 'jobs.edit',
  *apply({ id }, context) {
    const job = yield* requireUncancelledJob(id);
    if (!canTransitionJob(job, 'start')) {
      return [putRecord('job', job)];
    }
    const date = job.date ?? (yield* findToday(context));
    return [
      putRecord('job', { ...transitionJob(job, 'start'), date, startedAt: context.occurredAt }),
    ];
  },
};

const completeJob: Rule<{ id: string }> = {
  permission: 'jobs.edit',
  *apply({ id }, context) {
    const job = yield* requireUncancelledJob(id);
    if (isJobFinished(job)) {
      return [putRecord('job', job)];
    }
    // A finished job must not occupy a later day on the Board or in the well's history.
    const workDate = yield* findToday(context);
    const date = job.date !== null && job.date < workDate ? job.date : workDate;
    const doneJob = { ...transitionJob(job, 'complete'), date, completedAt: context.occurredAt };
    const isInvoiced = (yield* findJobInvoice(id)) !== undefined;
    return [putRecord('job', isInvoiced ? transitionJob(doneJob, 'invoice') : doneJob)];
  },
};

const cancelJob: Rule<{ id: string }> = {
  permission: 'board.edit',
  *apply({ id }) {
    const job = yield* requireRecord('job', id);
    return [putRecord('job', job.status === 'cancelled' ? job : transitionJob(job, 'cancel'))];
  },
};

const reopenJob: Rule<{ id: string }> = {
  permission: 'jobs.edit',
  *apply({ id }) {
    const job = yield* requireRecord('job', id);
    if (isJobOpen(job)) {
      return [putRecord('job', job)];
    }
    const reopenedJob = yield* unassignArchivedCrew(
      alignStatusWithDate(transitionJob(job, 'reopen')),
    );
    return [putRecord('job', { ...reopenedJob, startedAt: null, completedAt: null })];
  },
};

export const jobStatusRules = { startJob, completeJob, cancelJob, reopenJob };
