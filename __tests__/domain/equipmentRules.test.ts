import { addMonths } from '../../domain/calendar';
import { buildNewCompany } from '../../domain/company/rules';
import { buildMakeIndex, suggestMakes, suggestModels } from '../../domain/equipment/suggestions';
import { isUnderWarranty } from '../../domain/equipment/warranty';
import { summarizePump } from '../../domain/equipment/wellContents';
import { putRecord } from '../../domain/records';
import { createRuleRunner } from '../../test/rules';

let runner;

const pump = { id: 'a', wellId: 'well', jobId: 'job', type: 'pump', serial: 'A100' };
const replacement = { id: 'b', replacedId: 'a', jobId: 'job', type: 'pump', serial: 'B200' };

function install(fields = {}, context = {}) {
  return runner.apply('installEquipment', { ...pump, ...fields }, context)[0].record;
}

function getInstallRefusal(fields) {
  return runner.getRefusal('installEquipment', { ...pump, id: 'b', ...fields });
}

beforeEach(() => {
  const company = buildNewCompany({ id: 'company', name: 'Test', timeZone: 'America/Chicago' });
  runner = createRuleRunner([putRecord('company', company)]);
  runner.apply('createCustomer', { id: 'customer', name: 'Dana' });
  runner.apply('createSite', { id: 'site', customerId: 'customer', address: '1 Rd' });
  runner.apply('createWell', { id: 'well', siteId: 'site', name: 'House', depthFt: 240 });
  runner.apply('createWell', { id: 'barn', siteId: 'site', name: 'Barn' });
  runner.apply('createJob', { id: 'job', siteId: 'site', wellId: 'well', title: 'No water' });
});

describe('serials', () => {
  test('serials compare trimmed and without case', () => {
    install();

    expect(getInstallRefusal({ serial: ' a100 ' }).code).toBe('duplicate_serial');
  });

  test('blank serials never collide', () => {
    install({ type: 'pipe', serial: '' });

    expect(getInstallRefusal({ type: 'wire', serial: '' })).toBeNull();
  });

  test('a pump that goes in on a job needs a serial', () => {
    expect(getInstallRefusal({ serial: '' }).fieldErrors).toEqual([
      { field: 'serial', code: 'required' },
    ]);
  });

  test('a serial that is installed in another well is accepted', () => {
    install();

    expect(getInstallRefusal({ wellId: 'barn', jobId: null })).toBeNull();
  });

  test('a pulled serial can be installed again', () => {
    install();
    runner.apply('pullEquipment', { id: 'a', jobId: 'job' });

    expect(getInstallRefusal({})).toBeNull();
  });

  test('a correction cannot duplicate a serial', () => {
    install();
    install({ id: 'b', serial: 'B200' });

    expect(runner.getRefusal('updateEquipment', { id: 'b', serial: 'a100' }).code).toBe(
      'duplicate_serial',
    );
  });

  test('undoing a pull cannot duplicate a serial', () => {
    install();
    runner.apply('pullEquipment', { id: 'a', jobId: 'job' });
    install({ id: 'b' });

    expect(runner.getRefusal('undoEquipmentPull', { id: 'a' }).code).toBe('duplicate_serial');
  });
});

describe('installing', () => {
  test("an install is dated in the company's time zone", () => {
    expect(install({}, { occurredAt: '2027-01-16T01:30:00.000Z' }).installedAt).toBe('2027-01-15');
  });

  test("an item that is logged after its job was completed takes the job's date", () => {
    runner.apply('completeJob', { id: 'job' });

    expect(install({}, { occurredAt: '2027-01-20T15:00:00.000Z' }).installedAt).toBe('2027-01-11');
  });

  test('an item with no job has no date and no warranty, and needs no serial', () => {
    expect(install({ jobId: null, serial: '' })).toMatchObject({
      installedAt: null,
      warrantyEndsAt: null,
    });
  });

  test('an item keeps only the ratings of its type', () => {
    expect(install({ type: 'tank', gallons: 44, hp: 1 })).toMatchObject({ gallons: 44, hp: null });
  });

  test('a pump cannot be set below the bottom of the well', () => {
    expect(getInstallRefusal({ settingDepthFt: 241 }).fieldErrors[0].code).toBe(
      'below_well_bottom',
    );
  });

  test('a job at another well is refused', () => {
    expect(getInstallRefusal({ wellId: 'barn' }).code).toBe('job_at_other_well');
  });

  test('a job without a well takes the well of its first item', () => {
    runner.apply('createJob', { id: 'call', siteId: 'site', title: 'No water' });

    install({ jobId: 'call' });

    expect(runner.get('job', 'call').wellId).toBe('well');
  });

  test("a separate motor takes precedence over the pump's motor ratings", () => {
    const items = [
      install({ hp: 1, settingDepthFt: 200 }),
      install({ id: 'b', type: 'motor', serial: 'M1', hp: 1.5 }),
    ];

    expect(summarizePump(items)).toEqual({ settingDepthFt: 200, hp: 1.5, volts: null });
  });
});

describe('pulling', () => {
  test('a replacement pulls the old item and installs the new one', () => {
    install();

    runner.apply('replaceEquipment', { ...replacement, failureReason: 'sand' });

    expect(runner.list('equipment')).toMatchObject([
      {
        id: 'a',
        status: 'pulled',
        pulledAt: '2027-01-11',
        pullJobId: 'job',
        failureReason: 'sand',
      },
      { id: 'b', status: 'installed', installJobId: 'job' },
    ]);
  });

  test('a second pull leaves the first unchanged', () => {
    install();
    runner.apply('pullEquipment', { id: 'a', jobId: 'job', failureReason: 'sand' });

    runner.apply('replaceEquipment', replacement, { occurredAt: '2027-02-01T15:00:00.000Z' });

    expect(runner.get('equipment', 'a')).toMatchObject({
      pulledAt: '2027-01-11',
      failureReason: 'sand',
    });
  });

  test('an unlisted item is recorded and pulled in one step', () => {
    runner.apply('pullUnlistedEquipment', pump);

    expect(runner.get('equipment', 'a')).toMatchObject({
      status: 'pulled',
      installedAt: null,
      installJobId: null,
      pullJobId: 'job',
    });
  });

  test('a pull date cannot be corrected to before the install', () => {
    install();
    runner.apply('pullEquipment', { id: 'a', jobId: 'job' });

    const refusal = runner.getRefusal('updateEquipment', { id: 'a', pulledAt: '2027-01-10' });

    expect(refusal.fieldErrors).toEqual([{ field: 'pulledAt', code: 'before_install_date' }]);
  });
});

describe('warranty', () => {
  test.each([
    [12, '2028-01-11'],
    [60, '2032-01-11'],
    [0, null],
  ])('a company setting of %i months ends on %s', (warrantyMonths, expectedDate) => {
    runner.apply('updateQuoteDefaults', { warrantyMonths });

    expect(install().warrantyEndsAt).toBe(expectedDate);
  });

  test('a month after January 31 is the last day of February', () => {
    expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
  });

  test.each([
    ['2028-01-11', true],
    ['2028-01-12', false],
  ])('the end date is the last covered day: %s gives %s', (today, isCovered) => {
    expect(isUnderWarranty(install(), today)).toBe(isCovered);
  });

  test('a pulled item is judged on the day that it came out', () => {
    install();
    runner.apply('pullEquipment', { id: 'a', jobId: 'job' });

    expect(isUnderWarranty(runner.get('equipment', 'a'), '2035-01-01')).toBe(true);
  });
});

describe('suggestions', () => {
  const index = buildMakeIndex('pump', [
    { make: 'Red Lion', model: 'RL12' },
    { make: 'red lion', model: 'RL22' },
    { make: 'Red Lion', model: 'rl22' },
  ]);

  test("the company's own makes come before the common ones", () => {
    expect(suggestMakes(index, '')[0].name).toBe('Red Lion');
  });

  test("a make's models are listed once each, most used first", () => {
    expect(suggestModels(index, 'RED LION', 'rl').map(model => model.useCount)).toEqual([2, 1]);
  });
});
