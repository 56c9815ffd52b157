import { defaultDesignOptions } from '../domain/pumps/design';

/** 10 gpm at 267 ft, unless `inputs` or `options` say otherwise. */
export function buildDesign(inputs = {}, options = {}) {
  return {
    inputs: {
      flowGpm: 10,
      pumpLevelFt: 120,
      elevFt: 15,
      psi: 50,
      pipeLenFt: 300,
      pipeIdIn: 1.049,
      c: 150,
      ...inputs,
    },
    pipeOptionId: 'pe-SIDR-1',
    options: { ...defaultDesignOptions, ...options },
  };
}

export function buildCurve(...points) {
  return points.map(([gpm, headFt]) => ({ gpm, headFt }));
}

/** A fictitious 1 hp pump that passes every check of `buildDesign()`. */
export function buildPump(fields = {}) {
  return {
    id: 'B10',
    brand: 'Bluestem',
    model: 'B10',
    hp: 1,
    diameterIn: 4,
    minGpm: 2,
    maxGpm: 15,
    curve: buildCurve([0, 400], [10, 290], [15, 140]),
    source: '',
    ...fields,
  };
}
