import { createRuleRunner } from '../../test/rules';

function createSiteRunner() {
  const rules = createRuleRunner();
  rules.apply('createCustomer', { id: 'customer', name: 'Dana' });
  rules.apply('createSite', { id: 'site', customerId: 'customer', address: '1 Rd' });
  return rules;
}

const well = { id: 'well', siteId: 'site', name: 'House well' };

test("a well's depth may be unknown", () => {
  const rules = createSiteRunner();

  rules.apply('createWell', { ...well, staticLevelFt: 62 });

  expect(rules.get('well', 'well')).toMatchObject({ depthFt: null, staticLevelFt: 62 });
});

test('a water level cannot be below the bottom of the well', () => {
  const refusal = createSiteRunner().getRefusal('createWell', {
    ...well,
    depthFt: 240,
    staticLevelFt: 300,
  });

  expect(refusal.fieldErrors).toEqual([
    { field: 'staticLevelFt', code: 'below_well_bottom', limit: 240 },
  ]);
});

test('the pumping level cannot be above the static level', () => {
  const refusal = createSiteRunner().getRefusal('createWell', {
    ...well,
    staticLevelFt: 62,
    pumpingLevelFt: 40,
  });

  expect(refusal.fieldErrors).toEqual([
    { field: 'pumpingLevelFt', code: 'above_static_level', limit: 62 },
  ]);
});

test('a latitude needs a longitude', () => {
  const refusal = createSiteRunner().getRefusal('updateSite', { id: 'site', lat: 30.2 });

  expect(refusal.fieldErrors).toEqual([{ field: 'lng', code: 'required' }]);
});

test('a technician cannot archive', () => {
  const refusal = createSiteRunner().getRefusal(
    'archiveCustomer',
    { id: 'customer' },
    { role: 'tech' },
  );

  expect(refusal.code).toBe('forbidden');
});

test('a mechanic cannot edit a customer', () => {
  const refusal = createSiteRunner().getRefusal(
    'updateCustomer',
    { id: 'customer', name: 'D' },
    { role: 'mechanic' },
  );

  expect(refusal.code).toBe('forbidden');
});
