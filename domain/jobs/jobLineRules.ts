import { DomainError } from '../errors';
import { validateLine, type LineFields } from '../lines';
import { deleteRecord, putRecord } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleSteps,
} from '../rule';
import type { Job, JobLine } from './records';

/** An invoice has its own copy of the lines, so a later change to the job's would not be billed. */
export function canEditJobLines(job: Job): boolean {
  return job.status !== 'invoiced';
}

function* requireEditableLines(jobId: string): RuleSteps<void> {
  if (!canEditJobLines(yield* requireRecord('job', jobId))) {
    throw new DomainError('job_lines_invoiced');
  }
}

const addJobLine: Rule<Omit<JobLine, 'order'>> = {
  permission: 'jobs.edit',
  *apply(input) {
    validateLine(input);
    yield* requireEditableLines(input.jobId);
    yield* requireUnusedId('jobLine', input.id);
    const lines = yield* findRecords('jobLine', 'jobId', input.jobId);
    const order = Math.max(0, ...lines.map(line => line.order)) + 1;
    return [putRecord('jobLine', { ...input, order })];
  },
};

const updateJobLine: Rule<Patch<LineFields>> = {
  permission: 'jobs.edit',
  *apply(patch) {
    const line = { ...(yield* requireRecord('jobLine', patch.id)), ...patch };
    validateLine(line);
    yield* requireEditableLines(line.jobId);
    return [putRecord('jobLine', line)];
  },
};

const deleteJobLine: Rule<{ id: string }> = {
  permission: 'jobs.edit',
  *apply({ id }) {
    const line = yield* requireRecord('jobLine', id);
    yield* requireEditableLines(line.jobId);
    return [deleteRecord('jobLine', id)];
  },
};

export const jobLineRules = { addJobLine, updateJobLine, deleteJobLine };
