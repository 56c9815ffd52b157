import { computeInitialOrder } from '../crews/boardOrder';
import { unassignArchivedCrew } from '../crews/rules';
import { putRecord } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleSteps,
} from '../rule';
import { assertValid, checkText, maxLengths, type Violation } from '../validation';
import type { Job, JobFields, JobSchedule } from './records';
import { alignStatusWithDate, isJobOpen } from './status';

export type NewJobInput = Pick<Job, 'id' | 'siteId' | 'title'> & Partial<JobFields & JobSchedule>;

export const blankJob: JobFields = {
  title: '',
  description: '',
  isEmergency: false,
  wellId: null,
  arrivalStart: null,
  arrivalEnd: null,
};

function checkArrivalEnd({ arrivalStart, arrivalEnd }: JobFields): Violation | null {
  return arrivalStart !== null && arrivalEnd !== null && arrivalEnd <= arrivalStart
    ? { code: 'arrival_end_not_after_start' }
    : null;
}

function* validateJob(job: Job): RuleSteps<void> {
  const well = job.wellId === null ? null : yield* requireRecord('well', job.wellId);
  assertValid({
    title: checkText(job.title, { required: true, maxLength: maxLengths.name }),
    description: checkText(job.description, { maxLength: maxLengths.notes }),
    wellId: well && well.siteId !== job.siteId ? { code: 'well_at_other_site' } : null,
    arrivalStart:
      job.arrivalStart === null && job.arrivalEnd !== null ? { code: 'required' } : null,
    arrivalEnd: checkArrivalEnd(job),
  });
}

/** Builds and validates a job. Every rule that creates a job saves the result of this step. */
export function* buildNewJob(input: NewJobInput, occurredAt: string): RuleSteps<Job> {
  const site = yield* requireRecord('site', input.siteId);
  const job = alignStatusWithDate({
    ...blankJob,
    crewId: null,
    date: null,
    order: computeInitialOrder({ createdAt: occurredAt, isEmergency: input.isEmergency ?? false }),
    ...input,
    customerId: site.customerId,
    status: 'requested',
    createdAt: occurredAt,
    startedAt: null,
    completedAt: null,
  });
  yield* validateJob(job);
  yield* requireUnusedId('job', job.id);
  return yield* unassignArchivedCrew(job);
}

const createJob: Rule<NewJobInput> = {
  permission: 'jobs.edit',
  *apply(input, { occurredAt }) {
    return [putRecord('job', yield* buildNewJob(input, occurredAt))];
  },
};

/** Equipment that was logged on a job ties the job to that well's history. */
function* checkWellMatchesEquipment(job: Job): RuleSteps<Violation | null> {
  const items = [
    ...(yield* findRecords('equipment', 'installJobId', job.id)),
    ...(yield* findRecords('equipment', 'pullJobId', job.id)),
  ];
  return items.some(item => item.wellId !== job.wellId) ? { code: 'well_has_job_equipment' } : null;
}

const updateJob: Rule<Patch<JobFields>> = {
  permission: 'jobs.edit',
  *apply(patch) {
    const storedJob = yield* requireRecord('job', patch.id);
    const job = { ...storedJob, ...patch };
    yield* validateJob(job);
    assertValid({ wellId: yield* checkWellMatchesEquipment(job) });
    const isReordered = isJobOpen(job) && job.isEmergency !== storedJob.isEmergency;
    return [putRecord('job', isReordered ? { ...job, order: computeInitialOrder(job) } : job)];
  },
};

export const jobDetailRules = { createJob, updateJob };
