import { convertDepthToHead, toDesignModel } from '../../domain/pumps/companyCurves';
import { buildCurve, buildPump } from '../../test/pumps';
import { createRuleRunner } from '../../test/rules';

const companyCurve = buildPump({ tablePsi: null });

function createRunnerWithCurve() {
  const runner = createRuleRunner();
  runner.apply('createCompanyCurve', companyCurve, { role: 'tech' });
  return runner;
}

test('a depth of 100 ft in the 40 psi row is 192.4 ft of head', () => {
  expect(convertDepthToHead(100, 40)).toBe(192.4);
});

test('points are stored in order of increasing flow', () => {
  const runner = createRuleRunner();

  runner.apply('createCompanyCurve', { ...companyCurve, curve: [...companyCurve.curve].reverse() });

  expect(runner.get('companyCurve', 'B10').curve).toEqual(companyCurve.curve);
});

test('a blank flow range is the whole curve', () => {
  expect(toDesignModel({ ...companyCurve, minGpm: null, maxGpm: null })).toMatchObject({
    minGpm: 0,
    maxGpm: 15,
  });
});

test.each([
  ['pointCount', 'too_few_points', { curve: buildCurve([0, 400], [15, 140]) }],
  ['curve.2.gpm', 'flow_repeated', { curve: buildCurve([0, 400], [15, 290], [15, 140]) }],
  ['curve.2.headFt', 'head_rises', { curve: buildCurve([0, 400], [10, 290], [15, 1400]) }],
  ['maxGpm', 'above_maximum', { maxGpm: 16 }],
])('%s is refused with %s', (field, code, fields) => {
  const refusal = createRuleRunner().getRefusal('createCompanyCurve', {
    ...companyCurve,
    ...fields,
  });

  expect(refusal.fieldErrors).toMatchObject([{ field, code }]);
});

test('a company has one curve for a brand and model', () => {
  const refusal = createRunnerWithCurve().getRefusal('createCompanyCurve', {
    ...companyCurve,
    id: 'second',
  });

  expect(refusal.fieldErrors).toMatchObject([{ field: 'model', code: 'curve_exists' }]);
});

test.each(['updateCompanyCurve', 'deleteCompanyCurve'])('a technician may not %s', type => {
  const refusal = createRunnerWithCurve().getRefusal(type, { id: 'B10' }, { role: 'tech' });

  expect(refusal.code).toBe('forbidden');
});
