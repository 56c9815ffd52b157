import { calculateTdh, checkSizingInputs, type SizingInputs, type TdhBreakdown } from '../sizing';
import { checkNumber, type ViolationsByField } from '../validation';
import {
  fittingTypes,
  maxFittingSizeIn,
  sumEquivalentLengthFt,
  type FittingCounts,
} from './fittings';
import type { PowerSupply } from './motorWire';
import { findNearestPipe } from './pipeOptions';

/** The optional inputs. A `null` figure is unknown, or takes the default that is named here. */
export interface DesignOptions {
  staticLevelFt: number | null;
  wellDepthFt: number | null;
  casingIn: number | null;
  yieldGpm: number | null;
  pumpSetFt: number | null;
  /** See `getPressureSwitch` for the defaults of the two switch settings. */
  cutInPsi: number | null;
  cutOutPsi: number | null;
  /** Defaults to `defaultRunTimeMinutes`. */
  runTimeMinutes: number | null;
  /** Defaults to the pipe length. */
  wireRunFt: number | null;
  powerSupply: PowerSupply;
  fittingCounts: FittingCounts;
}

/** Everything that was entered for one sizing. */
export interface SystemDesign {
  inputs: SizingInputs;
  /** The ID of the entry in `pipeOptions`, or `null` for a pipe entered by its diameter. */
  pipeOptionId: string | null;
  options: DesignOptions;
}

export interface PressureSwitch {
  cutInPsi: number;
  cutOutPsi: number;
}

export const defaultDesignOptions: DesignOptions = {
  staticLevelFt: null,
  wellDepthFt: null,
  casingIn: null,
  yieldGpm: null,
  pumpSetFt: null,
  cutInPsi: null,
  cutOutPsi: null,
  runTimeMinutes: null,
  wireRunFt: null,
  powerSupply: '1x230',
  fittingCounts: {},
};

export const defaultRunTimeMinutes = 1;
/** Below this pressure the pump is taken to fill an open tank, with no pressure switch. */
export const minSwitchedPsi = 20;
const switchDifferentialPsi = 20;

/** A blank setting is 20 psi from the other. With both blank, they are centered on `psi`. */
export function getPressureSwitch(
  psi: number,
  { cutInPsi, cutOutPsi }: Pick<DesignOptions, 'cutInPsi' | 'cutOutPsi'>,
): PressureSwitch | null {
  if (cutInPsi !== null) {
    return { cutInPsi, cutOutPsi: cutOutPsi ?? cutInPsi + switchDifferentialPsi };
  }
  if (cutOutPsi !== null) {
    return { cutInPsi: Math.max(0, cutOutPsi - switchDifferentialPsi), cutOutPsi };
  }
  const offsetPsi = switchDifferentialPsi / 2;
  return psi < minSwitchedPsi ? null : { cutInPsi: psi - offsetPsi, cutOutPsi: psi + offsetPsi };
}

export function getFittingsLengthFt({ inputs, pipeOptionId, options }: SystemDesign): number {
  const { nominalIn } = findNearestPipe(pipeOptionId, inputs.pipeIdIn);
  return sumEquivalentLengthFt(options.fittingCounts, nominalIn);
}

/** The total dynamic head with the fittings added to the pipe length. */
export function calculateDesignTdh(design: SystemDesign): TdhBreakdown {
  const pipeLenFt = design.inputs.pipeLenFt + getFittingsLengthFt(design);
  return calculateTdh({ ...design.inputs, pipeLenFt });
}

function checkFittingCounts(counts: FittingCounts, nominalIn: number): ViolationsByField {
  const violations: ViolationsByField = {};
  for (const type of fittingTypes) {
    const count = counts[type] ?? 0;
    violations[type] =
      count > 0 && nominalIn > maxFittingSizeIn
        ? { code: 'fitting_size_unlisted', limit: maxFittingSizeIn }
        : checkNumber(count, { min: 0, max: 999, decimalPlaces: 0 });
  }
  return violations;
}

/** A design whose required inputs can still be blank. */
type PartialDesign = Omit<SystemDesign, 'inputs'> & {
  inputs: Record<keyof SizingInputs, number | null>;
};

export function checkDesign({ inputs, pipeOptionId, options }: PartialDesign): ViolationsByField {
  const { nominalIn } = findNearestPipe(pipeOptionId, inputs.pipeIdIn ?? 0);
  return {
    ...checkSizingInputs(inputs),
    staticLevelFt: checkNumber(options.staticLevelFt, { min: -1_000, max: 20_000 }),
    wellDepthFt: checkNumber(options.wellDepthFt, { above: 0, max: 20_000 }),
    casingIn: checkNumber(options.casingIn, { above: 0, max: 1_000 }),
    yieldGpm: checkNumber(options.yieldGpm, { min: 0, max: 100_000 }),
    pumpSetFt: checkNumber(options.pumpSetFt, { above: 0, max: options.wellDepthFt ?? 20_000 }),
    cutInPsi: checkNumber(options.cutInPsi, { min: 0, max: 1_000 }),
    cutOutPsi: checkNumber(options.cutOutPsi, { above: options.cutInPsi ?? 0, max: 1_000 }),
    runTimeMinutes: checkNumber(options.runTimeMinutes, { min: defaultRunTimeMinutes, max: 60 }),
    wireRunFt: checkNumber(options.wireRunFt, { above: 0, max: 100_000 }),
    ...checkFittingCounts(options.fittingCounts, nominalIn),
  };
}
