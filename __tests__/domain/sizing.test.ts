import { classifyFlow } from '../../domain/pumps/bestFlow';
import {
  calculateTdh,
  checkSizingInputs,
  findMatchingModels,
  interpolateHead,
} from '../../domain/sizing';
import { listFieldErrors } from '../../domain/validation';
import { createRuleRunner } from '../../test/rules';

const inputs = {
  flowGpm: 10,
  pumpLevelFt: 120,
  elevFt: 15,
  psi: 50,
  pipeLenFt: 300,
  pipeIdIn: 1.049,
  c: 150,
};

function buildModel(id, points, range = { minGpm: 5, maxGpm: 15 }) {
  return {
    id,
    brand: 'Test',
    model: id,
    hp: 1,
    curve: points.map(([gpm, headFt]) => ({ gpm, headFt })),
    ...range,
  };
}

const model = buildModel('A', [
  [0, 60],
  [10, 40],
  [20, 10],
]);

describe('calculateTdh', () => {
  test('adds level, rise, pressure and friction', () => {
    expect(calculateTdh(inputs)).toEqual({
      pressureFt: expect.closeTo(115.5),
      frictionFt: expect.closeTo(16.5, 1),
      tdhFt: expect.closeTo(267.0, 1),
    });
  });

  test.each([
    [1.049, 22.0],
    [0.957, 34.3],
  ])('400 ft of %f in pipe at 10 gpm loses %f ft', (pipeIdIn, expectedFt) => {
    expect(calculateTdh({ ...inputs, pipeLenFt: 400, pipeIdIn }).frictionFt).toBeCloseTo(
      expectedFt,
      1,
    );
  });
});

describe('checkSizingInputs', () => {
  test('accepts a negative rise and no pressure', () => {
    expect(listFieldErrors(checkSizingInputs({ ...inputs, elevFt: -20, psi: 0 }))).toEqual([]);
  });

  test.each(['flowGpm', 'pumpLevelFt', 'pipeLenFt', 'pipeIdIn', 'c'])('refuses 0 for %s', field => {
    expect(listFieldErrors(checkSizingInputs({ ...inputs, [field]: 0 }))).toEqual([
      { field, code: 'not_above', limit: 0 },
    ]);
  });
});

describe('interpolateHead', () => {
  test.each([
    [0, 60],
    [5, 50],
    [20, 10],
  ])('gives the head at %i gpm', (flowGpm, expectedFt) => {
    expect(interpolateHead(model.curve, flowGpm)).toBe(expectedFt);
  });

  test.each([4, 21])('does not extrapolate to %i gpm', flowGpm => {
    expect(
      interpolateHead(
        buildModel('B', [
          [5, 50],
          [20, 10],
        ]).curve,
        flowGpm,
      ),
    ).toBeNull();
  });
});

describe('findMatchingModels', () => {
  test('a head equal to the TDH matches', () => {
    expect(findMatchingModels([model], 10, 40)).toEqual([{ model, headFt: 40, surplusFt: 0 }]);
  });

  test('a head below the TDH does not match', () => {
    expect(findMatchingModels([model], 10, 40.1)).toEqual([]);
  });

  test.each([4.9, 15.1])('%f gpm is outside the flow range', flowGpm => {
    expect(findMatchingModels([model], flowGpm, 1)).toEqual([]);
  });

  test('the smallest surplus comes first', () => {
    const strongerModel = buildModel('B', [
      [0, 90],
      [20, 50],
    ]);

    const matches = findMatchingModels([strongerModel, model], 10, 20);

    expect(matches.map(match => match.model.id)).toEqual(['A', 'B']);
  });
});

test.each([
  [6.9, 'below'],
  [7, 'near'],
  [12, 'near'],
  [12.1, 'above'],
])('%f gpm on a pump that is best at 10 gpm is %s', (flowGpm, expectedFit) => {
  expect(classifyFlow(model, flowGpm)).toBe(expectedFit);
});

test('a sizing whose TDH is 0 or less cannot be saved', () => {
  const run = {
    id: 'run',
    wellId: null,
    inputs: { ...inputs, elevFt: -500 },
    pipeOptionId: null,
    chosenModel: null,
  };

  expect(createRuleRunner().getRefusal('saveSizingRun', run).code).toBe('no_head_required');
});
