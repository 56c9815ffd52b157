import { DomainError } from '../errors';
import type { Job, JobSchedule } from '../jobs/records';
import { alignStatusWithDate, isJobOpen } from '../jobs/status';
import { putRecord } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleSteps,
} from '../rule';
import { assertValid, checkText } from '../validation';
import type { CrewFields } from './records';

const maxCrewNameLength = 40;

function validateCrew({ name, color }: CrewFields): void {
  assertValid({
    name: checkText(name, { required: true, maxLength: maxCrewNameLength }),
    color: /^#[0-9A-F]{6}$/i.test(color) ? null : { code: 'invalid' },
  });
}

function* requireActiveCrew(crewId: string): RuleSteps<void> {
  const crew = yield* requireRecord('crew', crewId);
  if (crew.archived) {
    throw new DomainError('crew_archived');
  }
}

/** An archived crew has no members, so its open job would be on no technician's Today. */
export function* unassignArchivedCrew(job: Job): RuleSteps<Job> {
  const crew = job.crewId === null ? null : yield* requireRecord('crew', job.crewId);
  return crew?.archived ? { ...job, crewId: null } : job;
}

/** The crew and date of a finished or cancelled job are history, so only an open job moves. */
export function canMoveJob(job: Job): boolean {
  return isJobOpen(job);
}

const createCrew: Rule<{ id: string } & CrewFields> = {
  permission: 'board.edit',
  *apply(input) {
    validateCrew(input);
    yield* requireUnusedId('crew', input.id);
    return [putRecord('crew', { ...input, archived: false })];
  },
};

const updateCrew: Rule<Patch<CrewFields>> = {
  permission: 'board.edit',
  *apply(patch) {
    const crew = { ...(yield* requireRecord('crew', patch.id)), ...patch };
    validateCrew(crew);
    return [putRecord('crew', crew)];
  },
};

/** Also unassigns the crew's members and open jobs, which nobody would otherwise see on Today. */
const archiveCrew: Rule<{ id: string }> = {
  permission: 'board.edit',
  *apply({ id }) {
    const crew = yield* requireRecord('crew', id);
    const members = yield* findRecords('member', 'crewId', id);
    const jobs = yield* findRecords('job', 'crewId', id);
    return [
      putRecord('crew', { ...crew, archived: true }),
      ...members.map(member => putRecord('member', { ...member, crewId: null })),
      ...jobs.filter(canMoveJob).map(job => putRecord('job', { ...job, crewId: null })),
    ];
  },
};

const restoreCrew: Rule<{ id: string }> = {
  permission: 'board.edit',
  *apply({ id }) {
    const crew = yield* requireRecord('crew', id);
    return [putRecord('crew', { ...crew, archived: false })];
  },
};

const setMemberCrew: Rule<{ id: string; crewId: string | null }> = {
  permission: 'board.edit',
  *apply({ id, crewId }) {
    const member = yield* requireRecord('member', id);
    if (crewId !== null) {
      yield* requireActiveCrew(crewId);
    }
    return [putRecord('member', { ...member, crewId })];
  },
};

const moveJob: Rule<{ id: string } & JobSchedule> = {
  permission: 'board.edit',
  *apply({ id, crewId, date, order }) {
    const job = yield* requireRecord('job', id);
    if (!canMoveJob(job)) {
      throw new DomainError('job_not_movable');
    }
    if (crewId !== null && crewId !== job.crewId) {
      yield* requireActiveCrew(crewId);
    }
    return [putRecord('job', alignStatusWithDate({ ...job, crewId, date, order }))];
  },
};

export const crewRules = {
  createCrew,
  updateCrew,
  archiveCrew,
  restoreCrew,
  setMemberCrew,
  moveJob,
};
