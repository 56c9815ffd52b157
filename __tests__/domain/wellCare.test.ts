import { findDueCheckup, getNextCheckup } from '../../domain/homeowners/checkups';
import { createRuleRunner } from '../../test/rules';

const timeZone = 'America/Chicago';

function buildCompanyChange(connect) {
  return { type: 'company', id: 'company', record: { id: 'company', timeZone, plan: { connect } } };
}

function createWellRunner({ connect = true } = {}) {
  const rules = createRuleRunner([buildCompanyChange(connect)]);
  rules.apply('createCustomer', { id: 'customer', name: 'Dana Whitfield' });
  rules.apply('createSite', {
    id: 'site',
    customerId: 'customer',
    address: '4182 Quarry Ridge Rd',
  });
  rules.apply('createWell', { id: 'well', siteId: 'site', name: 'House well' });
  return rules;
}

const care = { id: 'well', intervalMonths: 12, dueDate: '2027-01-20' };
const checkupJob = { id: 'job', wellId: 'well', title: 'Well checkup' };

function createBookedRunner() {
  const rules = createWellRunner();
  rules.apply('setWellCare', care);
  rules.apply('createCheckupJob', checkupJob);
  return rules;
}

function getCheckup(rules, today = '2027-01-11') {
  const wellCare = rules.get('wellCare', 'well');
  return getNextCheckup(wellCare, rules.get('job', wellCare.jobId), { today, timeZone });
}

test.each([
  ['2026-12-20', 'upcoming'],
  ['2026-12-21', 'due'],
  ['2027-01-20', 'due'],
  ['2027-01-21', 'overdue'],
])('on %s a checkup of January 20 is %s', (today, expectedStatus) => {
  const rules = createWellRunner();

  rules.apply('setWellCare', care);

  expect(getCheckup(rules, today).status).toBe(expectedStatus);
});

test('a checkup with an open job is booked', () => {
  expect(getCheckup(createBookedRunner()).status).toBe('booked');
});

test('a booked checkup gets no second job', () => {
  const refusal = createBookedRunner().getRefusal('createCheckupJob', { ...checkupJob, id: 'new' });

  expect(refusal.code).toBe('checkup_already_booked');
});

test("finishing the job sets the next checkup one interval after the company's day", () => {
  const rules = createBookedRunner();

  rules.apply('completeJob', { id: 'job' }, { occurredAt: '2027-02-02T01:00:00.000Z' });

  expect(getCheckup(rules)).toEqual({ dueDate: '2028-02-01', status: 'upcoming' });
});

test('cancelling the job makes the checkup due again', () => {
  const rules = createBookedRunner();

  rules.apply('cancelJob', { id: 'job' });

  expect(getCheckup(rules)).toEqual({ dueDate: '2027-01-20', status: 'due' });
});

test("cancelling next year's job keeps next year's date", () => {
  const rules = createBookedRunner();
  rules.apply('completeJob', { id: 'job' });
  rules.apply('createCheckupJob', { ...checkupJob, id: 'next' });

  rules.apply('cancelJob', { id: 'next' });

  expect(getCheckup(rules).dueDate).toBe('2028-01-11');
});

test.each([
  ['2027-12-11', undefined],
  ['2027-12-12', { dueDate: '2028-01-11', status: 'due' }],
])('on %s the due checkup of a well checked on January 11 is %j', (today, expectedCheckup) => {
  const rules = createBookedRunner();
  rules.apply('completeJob', { id: 'job' });
  const day = { today, timeZone };

  const checkup = findDueCheckup(rules.get('wellCare', 'well'), rules.get('job', 'job'), day);

  expect(checkup).toEqual(expectedCheckup);
});

test('a chosen date replaces the one from the finished job', () => {
  const rules = createBookedRunner();
  rules.apply('completeJob', { id: 'job' });

  rules.apply('setWellCare', { id: 'well', dueDate: '2027-09-01' });

  expect(getCheckup(rules).dueDate).toBe('2027-09-01');
});

test('a new interval counts from the finished job', () => {
  const rules = createBookedRunner();
  rules.apply('completeJob', { id: 'job' });

  rules.apply('setWellCare', { id: 'well', intervalMonths: 6 });

  expect(getCheckup(rules).dueDate).toBe('2027-07-11');
});

test.each([0, 1.5, 121])('an interval of %d months is refused', intervalMonths => {
  const refusal = createWellRunner().getRefusal('setWellCare', { ...care, intervalMonths });

  expect(refusal.fieldErrors).toMatchObject([{ field: 'intervalMonths' }]);
});

test.each([
  ['setWellCare', care],
  ['stopWellCare', { id: 'well' }],
  ['createCheckupJob', checkupJob],
  ['setCheckupReminders', { hasReminders: true }],
])('%s is refused without Connect', (type, input) => {
  const refusal = createWellRunner({ connect: false }).getRefusal(type, input);

  expect(refusal.code).toBe('connect_required');
});
