import { listCalendarWeeks, listPeriodDates } from '../../domain/crews/boardPeriod';
import { putRecord } from '../../domain/records';
import { createRuleRunner } from '../../test/rules';

const color = '#1583B0';
const move = { id: 'open', crewId: 'second', date: '2027-05-12', order: 5 };
let rules;

beforeEach(() => {
  const job = { crewId: 'first', date: '2027-05-11', order: 1 };
  rules = createRuleRunner([
    putRecord('crew', { id: 'first', name: 'Crew 1', color, archived: false }),
    putRecord('crew', { id: 'second', name: 'Crew 2', color, archived: false }),
    putRecord('member', { id: 'tech', crewId: 'first' }),
    putRecord('job', { ...job, id: 'open', status: 'scheduled' }),
    putRecord('job', { ...job, id: 'done', status: 'done' }),
  ]);
});

test('a crew needs a name and a hexadecimal color', () => {
  const refusal = rules.getRefusal('createCrew', { id: 'third', name: ' ', color: 'red' });

  expect(refusal.fieldErrors.map(error => error.field)).toEqual(['name', 'color']);
});

test('archiving a crew unassigns its members and open jobs', () => {
  rules.apply('archiveCrew', { id: 'first' });

  expect([rules.get('member', 'tech').crewId, rules.get('job', 'open').crewId]).toEqual([
    null,
    null,
  ]);
});

test('a finished job keeps its archived crew', () => {
  rules.apply('archiveCrew', { id: 'first' });

  expect(rules.get('job', 'done').crewId).toBe('first');
});

test('a reopened job leaves its archived crew', () => {
  rules.apply('archiveCrew', { id: 'first' });

  rules.apply('reopenJob', { id: 'done' });

  expect(rules.get('job', 'done').crewId).toBeNull();
});

test('a job that is booked for an archived crew is saved unassigned', () => {
  rules.apply('createCustomer', { id: 'customer', name: 'Dana' });
  rules.apply('createSite', { id: 'site', customerId: 'customer', address: '1 Rd' });
  rules.apply('archiveCrew', { id: 'first' });

  rules.apply('createJob', { id: 'new', siteId: 'site', title: 'No water', crewId: 'first' });

  expect(rules.get('job', 'new').crewId).toBeNull();
});

test.each([
  ['setMemberCrew', { id: 'tech', crewId: 'second' }],
  ['moveJob', move],
])('%s refuses an archived crew', (type, input) => {
  rules.apply('archiveCrew', { id: 'second' });

  expect(rules.getRefusal(type, input).code).toBe('crew_archived');
});

test('a move writes one job', () => {
  expect(rules.apply('moveJob', move)).toMatchObject([{ type: 'job', record: move }]);
});

test('a scheduled job that loses its date is requested again', () => {
  rules.apply('moveJob', { ...move, date: null });

  expect(rules.get('job', 'open').status).toBe('requested');
});

test('a finished job cannot be moved', () => {
  expect(rules.getRefusal('moveJob', { ...move, id: 'done' }).code).toBe('job_not_movable');
});

test.each(['tech', 'mechanic'])('the role %s cannot move a job', role => {
  expect(rules.getRefusal('moveJob', move, { role }).code).toBe('forbidden');
});

test('the month period includes a leap day', () => {
  expect(listPeriodDates('month', '2028-02-10').at(-1)).toBe('2028-02-29');
});

test("a month's calendar has whole weeks that start on Monday", () => {
  const dates = listCalendarWeeks('month', '2027-05-11').flat();

  expect([dates[0], dates.at(-1)]).toEqual(['2027-04-26', '2027-06-06']);
});
