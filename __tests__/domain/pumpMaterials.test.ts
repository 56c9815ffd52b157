import { calculateCasingVolumeGal, calculateGallonsPerFoot } from '../../domain/pumps/casingVolume';
import {
  calculateDesignTdh,
  checkDesign,
  getFittingsLengthFt,
  getPressureSwitch,
} from '../../domain/pumps/design';
import { findMotorWire } from '../../domain/pumps/motorWire';
import { calculateDrawdownFraction, sizePressureTank } from '../../domain/pumps/pressureTank';
import { calculateTdh } from '../../domain/sizing';
import { buildDesign } from '../../test/pumps';

describe('fittings', () => {
  const options = { fittingCounts: { elbow: 3, checkValve: 1 } };

  test('three elbows and a check valve lose as much as 18 ft of 1 in pipe', () => {
    expect(calculateDesignTdh(buildDesign({}, options))).toEqual(
      calculateTdh(buildDesign({ pipeLenFt: 318 }).inputs),
    );
  });

  test('a custom diameter takes the lengths of the nearest size', () => {
    const design = { ...buildDesign({ pipeIdIn: 2 }, options), pipeOptionId: null };

    expect(getFittingsLengthFt(design)).toBe(3 * 5 + 17);
  });

  test('a pipe larger than the table gets an error', () => {
    const design = { ...buildDesign({}, options), pipeOptionId: 'pvc-40-3' };

    expect(checkDesign(design).elbow.code).toBe('fitting_size_unlisted');
  });
});

describe('motor wire', () => {
  test.each([
    [1, '1x230', 250, '14'],
    [1, '1x230', 251, '12'],
    [0.5, '1x115', 300, '8'],
    [5, '1x230', 100, '10'],
    [5, '3x460', 900, '12'],
  ])('%d hp on %s over %d ft takes %s AWG', (hp, supply, runFt, expectedAwg) => {
    expect(findMotorWire(hp, supply, runFt).awg).toBe(expectedAwg);
  });

  test.each([
    [7.5, '1x230', 100],
    [1, '1x115', 100],
    [5, '1x230', 2171],
  ])('%d hp on %s over %d ft is outside the table', (hp, supply, runFt) => {
    expect(findMotorWire(hp, supply, runFt)).toBeNull();
  });
});

describe('the pressure tank', () => {
  const pressureSwitch = { cutInPsi: 30, cutOutPsi: 50 };

  test('85 gal at 30/50 psi delivers the published 25.1 gal', () => {
    expect(85 * calculateDrawdownFraction(pressureSwitch)).toBeCloseTo(25.1, 1);
  });

  test('12.5 gpm for two minutes needs 85 gal with a 28 psi precharge', () => {
    expect(sizePressureTank(12.5, 2, pressureSwitch)).toMatchObject({
      drawdownGal: 25,
      minVolumeGal: 85,
      prechargePsi: 28,
    });
  });

  test.each([
    [50, null, null, { cutInPsi: 40, cutOutPsi: 60 }],
    [50, 30, null, pressureSwitch],
    [50, null, 50, pressureSwitch],
    [0, null, null, null],
  ])('%d psi with the settings %s/%s has the switch %j', (psi, cutInPsi, cutOutPsi, expected) => {
    expect(getPressureSwitch(psi, { cutInPsi, cutOutPsi })).toEqual(expected);
  });

  test('cut-out must be above cut-in', () => {
    const design = buildDesign({}, { cutInPsi: 50, cutOutPsi: 50 });

    expect(checkDesign(design).cutOutPsi).toEqual({ code: 'not_above', limit: 50 });
  });
});

describe('casing volume', () => {
  test('a 6 in casing holds the published 1.47 gal per foot', () => {
    expect(calculateGallonsPerFoot(6)).toBeCloseTo(1.47);
  });

  test('counts only the water below the static level', () => {
    const { options } = buildDesign({}, { casingIn: 6, wellDepthFt: 240, staticLevelFt: 140 });

    expect(calculateCasingVolumeGal(options)).toBeCloseTo(147, 0);
  });
});
