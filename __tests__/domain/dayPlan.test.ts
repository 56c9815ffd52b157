import { buildDayPlan, listUnfinishedJobs, listUnscheduledJobs } from '../../domain/jobs/dayPlan';

const today = '2027-01-11';
const technician = { role: 'tech', crewId: 'crew' };

function buildJob(id, fields = {}) {
  return { id, crewId: 'crew', date: today, order: 0, status: 'scheduled', ...fields };
}

const listIds = jobs => jobs.map(job => job.id);

test("a crew member's day is their crew's jobs in Board order, without the cancelled", () => {
  const jobs = [
    buildJob('second', { order: 2 }),
    buildJob('otherCrew', { crewId: 'other' }),
    buildJob('cancelled', { status: 'cancelled' }),
    buildJob('first', { order: 1.5 }),
  ];

  expect(listIds(buildDayPlan(jobs, technician).jobs)).toEqual(['first', 'second']);
});

test('the job in progress is current even when it is not first', () => {
  const jobs = [buildJob('first'), buildJob('started', { order: 1, status: 'in_progress' })];

  expect(buildDayPlan(jobs, technician).currentJob.id).toBe('started');
});

test.each([
  ['owner', ['assigned', 'unassigned']],
  ['tech', ['unassigned']],
])('with no crew, the role %s sees %j', (role, expected) => {
  const jobs = [buildJob('assigned'), buildJob('unassigned', { crewId: null })];

  expect(listIds(buildDayPlan(jobs, { role, crewId: null }).jobs)).toEqual(expected);
});

test('unfinished jobs are those from earlier days and those started ahead of their day', () => {
  const jobs = [
    buildJob('yesterday', { date: '2027-01-10' }),
    buildJob('today', { status: 'in_progress' }),
    buildJob('tomorrow', { date: '2027-01-12' }),
    buildJob('startedEarly', { date: '2027-01-12', status: 'in_progress' }),
  ];

  expect(listIds(listUnfinishedJobs(jobs, technician, today))).toEqual([
    'yesterday',
    'startedEarly',
  ]);
});

test('an owner in a crew is shown the jobs that have no date, or are due with no crew', () => {
  const jobs = [
    buildJob('undated', { date: null, status: 'requested' }),
    buildJob('dueWithNoCrew', { crewId: null }),
    buildJob('laterWithNoCrew', { crewId: null, date: '2027-01-12' }),
  ];

  const unscheduledJobs = listUnscheduledJobs(jobs, { role: 'owner', crewId: 'crew' }, today);

  expect(listIds(unscheduledJobs)).toEqual(['undated', 'dueWithNoCrew']);
});
