import { layOutCurveChart } from '../../domain/pumps/curveChart';
import { evaluateModel, evaluateModels, listFailedChecks } from '../../domain/pumps/evaluation';
import { explainNoMatch, listBlockingChecks } from '../../domain/pumps/matchAdvice';
import { findOperatingPoint, listSwitchDeliveries } from '../../domain/pumps/operatingPoint';
import { calculateTdh, interpolateHead } from '../../domain/sizing';
import { buildCurve, buildDesign, buildPump } from '../../test/pumps';

const pump = buildPump();

describe('the operating point', () => {
  test("is the flow at which the pump's head equals the TDH", () => {
    const { gpm } = evaluateModel(pump, buildDesign()).operatingPoint;

    const { tdhFt } = calculateTdh(buildDesign({ flowGpm: gpm }).inputs);
    expect(interpolateHead(pump.curve, gpm)).toBeCloseTo(tdhFt, 1);
  });

  test('is the higher flow when a rising curve crosses twice', () => {
    const curve = buildCurve([0, 98], [4, 102], [8, 98]);

    expect(findOperatingPoint(curve, () => 100).gpm).toBeCloseTo(6);
  });

  test.each([
    [100, 'pastCurve'],
    [401, 'tooWeak'],
  ])('against %d ft is not extrapolated: %s', (headFt, state) => {
    expect(findOperatingPoint(pump.curve, () => headFt)).toEqual({ state });
  });

  test('has more flow at cut-in than at cut-out', () => {
    expect(listSwitchDeliveries(pump.curve, buildDesign())).toMatchObject([
      { psi: 40, point: { gpm: expect.closeTo(11.4, 1) } },
      { psi: 60, point: { gpm: expect.closeTo(10, 1) } },
    ]);
  });
});

describe('the checks', () => {
  test('all pass for a suitable pump in a known well', () => {
    const design = buildDesign(
      {},
      { staticLevelFt: 62, casingIn: 4, yieldGpm: 14, pumpSetFt: 200 },
    );

    expect(new Set(Object.values(evaluateModel(pump, design).checks))).toEqual(new Set(['passed']));
  });

  test('are skipped for unknown figures of the well', () => {
    expect(evaluateModel(pump, buildDesign()).checks).toMatchObject({
      casing: 'skipped',
      submergence: 'skipped',
      yield: 'skipped',
      runout: 'skipped',
    });
  });

  test.each([
    ['yield', {}, { yieldGpm: 10.5 }],
    ['casing', {}, { casingIn: 3 }],
    ['submergence', {}, { pumpSetFt: 120 }],
    ['cutOut', {}, { cutInPsi: 40, cutOutPsi: 115 }],
    ['runout', {}, { staticLevelFt: 10, cutInPsi: 20, cutOutPsi: 50 }],
    ['bestFlow', { flowGpm: 6 }, {}],
    ['velocity', { pipeIdIn: 0.824, pipeLenFt: 130 }, {}],
  ])('fail only %s for %j and %j', (name, inputs, options) => {
    const evaluation = evaluateModel(pump, buildDesign(inputs, options));

    expect(listFailedChecks(evaluation)).toEqual([name]);
  });
});

describe('the best fit', () => {
  const strongerCurve = buildCurve([0, 420], [10, 300], [15, 150]);

  test('has the lowest hp, even with more surplus', () => {
    const models = [buildPump({ hp: 2 }), buildPump({ id: 'small', curve: strongerCurve })];

    expect(evaluateModels(models, buildDesign()).bestFit.model.id).toBe('small');
  });

  test('has the smallest surplus among equal hp', () => {
    const models = [buildPump({ id: 'stronger', curve: strongerCurve }), pump];

    expect(evaluateModels(models, buildDesign()).bestFit.model.id).toBe('B10');
  });

  test('is never a pump with a failed check', () => {
    const models = [buildPump({ id: 'wide', hp: 0.5, diameterIn: 6 }), pump];

    expect(evaluateModels(models, buildDesign({}, { casingIn: 5 })).bestFit.model.id).toBe('B10');
  });

  test('is explained by the failed checks when there is none', () => {
    const { matches } = evaluateModels([pump], buildDesign({}, { yieldGpm: 5 }));

    expect(listBlockingChecks(matches)).toEqual(['yield']);
  });
});

describe('with no match', () => {
  test('a long pipe gets the next size, a lower flow and a lower pressure', () => {
    expect(explainNoMatch([pump], buildDesign({ pipeLenFt: 900 }))).toMatchObject({
      highestHeadFt: 290,
      largerPipe: { id: 'pe-SIDR-1.25' },
      lowerFlowGpm: 9,
      lowerPsi: 45,
    });
  });

  test('no remedy is offered that would not give a match', () => {
    expect(explainNoMatch([pump], buildDesign({ pumpLevelFt: 900 }))).toMatchObject({
      largerPipe: null,
      lowerFlowGpm: null,
      lowerPsi: null,
    });
  });

  test('a flow outside every range has no highest head', () => {
    expect(explainNoMatch([pump], buildDesign({ flowGpm: 40 })).highestHeadFt).toBeNull();
  });
});

describe('the chart', () => {
  const chart = layOutCurveChart([pump], buildDesign(), { width: 330, height: 260 });

  test('reads the duty flow at the duty point', () => {
    expect(chart.toFlowGpm(chart.system.dutyPoint.x)).toBe(10);
  });

  test('reads no negative flow left of the axis', () => {
    expect(chart.toFlowGpm(0)).toBe(0);
  });
});
