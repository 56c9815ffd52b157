import type { Company } from '../company/records';
import { DomainError } from '../errors';
import { buildNewJob } from '../jobs/jobDetailRules';
import type { Job } from '../jobs/records';
import { isJobOpen } from '../jobs/status';
import { deleteRecord, putRecord } from '../records';
import { findRecords, requireRecord, type Patch, type Rule, type RuleSteps } from '../rule';
import { assertValid, checkNumber } from '../validation';
import { getCheckupDate } from './checkups';
import type { WellCare, WellCareFields } from './records';

const maxIntervalMonths = 120;

export function* requireConnectedCompany(companyId: string): RuleSteps<Company> {
  const company = yield* requireRecord('company', companyId);
  if (!company.plan.connect) {
    throw new DomainError('connect_required');
  }
  return company;
}

function* findCheckupJob({ jobId }: WellCare): RuleSteps<Job | undefined> {
  return jobId === null ? undefined : yield* requireRecord('job', jobId);
}

function* buildBlankCare(wellId: string): RuleSteps<WellCare> {
  const well = yield* requireRecord('well', wellId);
  const { customerId } = yield* requireRecord('site', well.siteId);
  return { id: wellId, customerId, intervalMonths: NaN, dueDate: '', jobId: null };
}

/** `id` is the well's. A well without checkups needs both fields. */
const setWellCare: Rule<Patch<WellCareFields>> = {
  permission: 'homeowners.edit',
  *apply(patch, { companyId }) {
    yield* requireConnectedCompany(companyId);
    const [existingCare] = yield* findRecords('wellCare', 'id', patch.id);
    const care = { ...(existingCare ?? (yield* buildBlankCare(patch.id))), ...patch };
    assertValid({
      intervalMonths: checkNumber(care.intervalMonths, {
        min: 1,
        max: maxIntervalMonths,
        decimalPlaces: 0,
      }),
      dueDate: care.dueDate ? null : { code: 'required' },
    });
    // A chosen date replaces the one that a finished job implies.
    const job = yield* findCheckupJob(care);
    const keepsJob = patch.dueDate === undefined || (job !== undefined && isJobOpen(job));
    return [putRecord('wellCare', { ...care, jobId: keepsJob ? care.jobId : null })];
  },
};

const stopWellCare: Rule<{ id: string }> = {
  permission: 'homeowners.edit',
  *apply({ id }, { companyId }) {
    yield* requireConnectedCompany(companyId);
    yield* requireRecord('wellCare', id);
    return [deleteRecord('wellCare', id)];
  },
};

/** `id` is the new job's. */
const createCheckupJob: Rule<{ id: string; wellId: string; title: string }> = {
  permission: 'homeowners.edit',
  *apply(input, { companyId, occurredAt }) {
    const { timeZone } = yield* requireConnectedCompany(companyId);
    const care = yield* requireRecord('wellCare', input.wellId);
    const previousJob = yield* findCheckupJob(care);
    if (previousJob && isJobOpen(previousJob)) {
      throw new DomainError('checkup_already_booked');
    }
    const { siteId } = yield* requireRecord('well', input.wellId);
    const job = yield* buildNewJob({ ...input, siteId }, occurredAt);
    const dueDate = getCheckupDate(care, previousJob, timeZone);
    return [putRecord('job', job), putRecord('wellCare', { ...care, dueDate, jobId: job.id })];
  },
};

const setCheckupReminders: Rule<{ hasReminders: boolean }> = {
  permission: 'homeowners.edit',
  *apply({ hasReminders }, { companyId }) {
    yield* requireConnectedCompany(companyId);
    return [putRecord('wellCareSettings', { id: companyId, hasReminders })];
  },
};

export const homeownerRules = { setWellCare, stopWellCare, createCheckupJob, setCheckupReminders };
