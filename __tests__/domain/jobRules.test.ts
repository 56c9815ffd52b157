import { sortByBoardOrder } from '../../domain/crews/boardOrder';
import { transitionJob } from '../../domain/jobs/status';
import { putRecord } from '../../domain/records';
import { createJobRunner } from '../../test/jobs';
import { createRuleRunner } from '../../test/rules';

const id = 'job';
const later = { occurredAt: '2027-01-11T18:00:00.000Z' };
const technician = { role: 'tech', memberId: 'technician' };
const line = {
  id: 'line',
  jobId: id,
  desc: 'Labor',
  qty: 1,
  unit: 'hr',
  unitCents: 9555,
  taxable: false,
};

function getFieldErrors(refusal) {
  return Object.fromEntries(refusal.fieldErrors.map(({ field, code }) => [field, code]));
}

describe('details', () => {
  test('emergencies lead the day in the order they were booked', () => {
    const rules = createJobRunner();
    const emergency = { siteId: 'site', title: 'No water', isEmergency: true };

    rules.apply('createJob', { ...emergency, id: 'first' });
    rules.apply('createJob', { ...emergency, id: 'second' }, later);

    expect(sortByBoardOrder(rules.list('job')).map(job => job.id)).toEqual(['first', 'second', id]);
  });

  test('a job that becomes an emergency moves ahead of the older jobs', () => {
    const rules = createJobRunner();
    rules.apply('createJob', { id: 'newer', siteId: 'site', title: 'Low pressure' }, later);

    rules.apply('updateJob', { id: 'newer', isEmergency: true });

    expect(sortByBoardOrder(rules.list('job')).map(job => job.id)).toEqual(['newer', id]);
  });

  test.each([
    ['10:00', '09:00', { arrivalEnd: 'arrival_end_not_after_start' }],
    [null, '09:00', { arrivalStart: 'required' }],
  ])('an arrival window from %s to %s is refused', (arrivalStart, arrivalEnd, expected) => {
    const refusal = createJobRunner().getRefusal('updateJob', { id, arrivalStart, arrivalEnd });

    expect(getFieldErrors(refusal)).toEqual(expected);
  });

  test('a well at another site is refused', () => {
    const rules = createJobRunner();
    rules.apply('createSite', { id: 'farm', customerId: 'customer', address: '2 Rd' });
    rules.apply('createWell', { id: 'farmWell', siteId: 'farm', name: 'Barn well' });

    const refusal = rules.getRefusal('updateJob', { id, wellId: 'farmWell' });

    expect(getFieldErrors(refusal)).toEqual({ wellId: 'well_at_other_site' });
  });

  test('the well cannot change once equipment was logged on the job', () => {
    const rules = createJobRunner();
    rules.apply('installEquipment', { id: 'pipe', wellId: 'well', jobId: id, type: 'pipe' });

    const refusal = rules.getRefusal('updateJob', { id, wellId: null });

    expect(getFieldErrors(refusal)).toEqual({ wellId: 'well_has_job_equipment' });
  });
});

describe('status', () => {
  test("starting a job with no date gives it the company's date", () => {
    const rules = createJobRunner();

    rules.apply('startJob', { id }, { occurredAt: '2027-01-16T01:30:00.000Z' });

    expect(rules.get('job', id)).toMatchObject({ status: 'in_progress', date: '2027-01-15' });
  });

  test.each([
    ['startJob', 'startJob'],
    ['startJob', 'completeJob'],
    ['completeJob', 'completeJob'],
    ['cancelJob', 'cancelJob'],
    ['reopenJob', 'startJob'],
  ])("%s after a teammate's %s changes nothing", (type, earlierType) => {
    const rules = createJobRunner();
    rules.apply(earlierType, { id });
    const expected = rules.get('job', id);

    rules.apply(type, { id }, later);

    expect(rules.get('job', id)).toEqual(expected);
  });

  test.each([
    ['2027-01-14', '2027-01-11'],
    ['2027-01-08', '2027-01-08'],
  ])('a job dated %s and completed on 2027-01-11 is dated %s', (date, expected) => {
    const rules = createJobRunner({ date });

    rules.apply('completeJob', { id });

    expect(rules.get('job', id).date).toBe(expected);
  });

  test('a cancelled job cannot be completed', () => {
    const rules = createJobRunner();
    rules.apply('cancelJob', { id });

    expect(rules.getRefusal('completeJob', { id }).code).toBe('job_cancelled');
  });

  test('a finished job cannot be cancelled', () => {
    const rules = createJobRunner();
    rules.apply('completeJob', { id });

    expect(rules.getRefusal('cancelJob', { id }).code).toBe('job_status_conflict');
  });

  test('a reopened job is scheduled again', () => {
    const rules = createJobRunner();
    rules.apply('completeJob', { id });

    rules.apply('reopenJob', { id });

    expect(rules.get('job', id)).toMatchObject({ status: 'scheduled', completedAt: null });
  });
});

describe('lines', () => {
  test('a discount is a line with a negative price', () => {
    const rules = createJobRunner();

    rules.apply('addJobLine', { ...line, unitCents: -2500 });

    expect(rules.get('jobLine', 'line').unitCents).toBe(-2500);
  });

  test.each([
    [0, 'not_above'],
    [1.2345, 'too_many_decimals'],
    [NaN, 'not_a_number'],
  ])('a quantity of %s is refused', (qty, expected) => {
    const refusal = createJobRunner().getRefusal('addJobLine', { ...line, qty });

    expect(getFieldErrors(refusal)).toEqual({ qty: expected });
  });

  test('an invoiced job takes no more lines', () => {
    const doneJob = transitionJob(createJobRunner().get('job', id), 'complete');
    const rules = createRuleRunner([putRecord('job', transitionJob(doneJob, 'invoice'))]);

    expect(rules.getRefusal('addJobLine', line).code).toBe('job_lines_invoiced');
  });
});

describe('notes and signatures', () => {
  const note = { id: 'note', jobId: id, text: 'Wire chafed' };

  test('a cancelled job still takes a note', () => {
    const rules = createJobRunner();
    rules.apply('cancelJob', { id });

    rules.apply('addJobNote', note, technician);

    expect(rules.get('jobNote', 'note')).toMatchObject({ memberId: 'technician' });
  });

  test("a technician cannot remove a teammate's note", () => {
    const rules = createJobRunner();
    rules.apply('addJobNote', note);

    expect(rules.getRefusal('deleteJobNote', { id: 'note' }, technician).code).toBe('forbidden');
  });

  test('a signature holds only strokes', () => {
    const signature = { id: 'signature', jobId: id, signerName: 'Dana', svgPath: 'M1 1L2 2"/><a' };

    const refusal = createJobRunner().getRefusal('addJobSignature', signature);

    expect(getFieldErrors(refusal)).toEqual({ svgPath: 'invalid' });
  });
});

describe('service requests', () => {
  const conversion = { id: 'newJob', requestId: 'request', siteId: 'site', title: 'Low pressure' };

  function createRequestRunner() {
    const rules = createJobRunner();
    rules.apply('createServiceRequest', { id: 'request', customerId: 'customer', message: 'Help' });
    return rules;
  }

  test('a request becomes only one job', () => {
    const rules = createRequestRunner();
    rules.apply('convertServiceRequest', conversion);

    const refusal = rules.getRefusal('convertServiceRequest', { ...conversion, id: 'secondJob' });

    expect(refusal.code).toBe('request_already_converted');
  });

  test('a closed request can still be converted', () => {
    const rules = createRequestRunner();
    rules.apply('closeServiceRequest', { id: 'request' });

    rules.apply('convertServiceRequest', conversion);

    expect(rules.get('serviceRequest', 'request')).toMatchObject({
      status: 'converted',
      jobId: 'newJob',
    });
  });

  test("a request cannot name another customer's well", () => {
    const rules = createJobRunner();
    rules.apply('createCustomer', { id: 'other', name: 'Tom' });
    const request = { id: 'request', customerId: 'other', wellId: 'well', message: 'Help' };

    const refusal = rules.getRefusal('createServiceRequest', request);

    expect(getFieldErrors(refusal)).toEqual({ wellId: 'belongs_to_other_customer' });
  });
});
