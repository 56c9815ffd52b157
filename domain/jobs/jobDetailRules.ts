import { putRecord } from '../records';
import { requireRecord, requireUnusedId, type Rule } from '../rule';
import { assertValid, checkText, maxLengths } from '../validation';
import type { Job, JobFields, JobSchedule } from './records';
import { alignStatusWithDate } from './status';

export type NewJobInput = Pick<Job, 'id' | 'siteId' | 'title'> & Partial<JobFields & JobSchedule>;

const createJob: Rule<NewJobInput> = {
  permission: 'jobs.edit',
  *apply(input, { occurredAt }) {
    const site = yield* requireRecord('site', input.siteId);
    const job = alignStatusWithDate({
      description: '',
      isEmergency: false,
      wellId: null,
      arrivalStart: null,
      arrivalEnd: null,
      crewId: null,
      date: null,
      // A new job sorts after the older jobs of its day.
      order: Date.parse(occurredAt),
      ...input,
      customerId: site.customerId,
      status: 'requested',
      createdAt: occurredAt,
      startedAt: null,
      completedAt: null,
    });
    assertValid({
      title: checkText(job.title, { required: true, maxLength: maxLengths.name }),
      description: checkText(job.description, { maxLength: maxLengths.notes }),
    });
    if (job.wellId !== null) {
      yield* requireRecord('well', job.wellId);
    }
    if (job.crewId !== null) {
      yield* requireRecord('crew', job.crewId);
    }
    yield* requireUnusedId('job', job.id);
    return [putRecord('job', job)];
  },
};

export const jobDetailRules = { createJob };
