import { toInstant } from '../domain/calendar';
import { putRecord } from '../domain/records';
import { createRuleRunner } from './rules';

export const workWeek = { timeZone: 'America/Chicago', weekStartDay: 1 };
export const technician = { memberId: 'tech', role: 'tech' };

/** The instant of a wall time in Chicago, by default on Monday, January 4, 2027. */
export function getInstant(time, date = '2027-01-04') {
  return toInstant(date, time, workWeek.timeZone);
}

/** A rule runner with the members `member` (an owner) and `tech`, and the job `job`. */
export function createTimeRunner(changes = []) {
  return createRuleRunner([
    putRecord('company', { id: 'company', timeZone: workWeek.timeZone }),
    putRecord('member', { id: 'member' }),
    putRecord('member', { id: 'tech' }),
    putRecord('job', { id: 'job' }),
    ...changes,
  ]);
}
