import { checkNumber, type ViolationsByField } from './validation';

export interface SizingInputs {
  flowGpm: number;
  pumpLevelFt: number;
  elevFt: number;
  psi: number;
  pipeLenFt: number;
  pipeIdIn: number;
  /** The Hazen-Williams roughness coefficient. */
  c: number;
}

export interface CurvePoint {
  gpm: number;
  headFt: number;
}

export interface PumpModel {
  id: string;
  brand: string;
  model: string;
  hp: number;
  /** Ordered by increasing flow. Head can rise as well as fall along it. */
  curve: CurvePoint[];
  minGpm: number;
  maxGpm: number;
}

export interface TdhBreakdown {
  pressureFt: number;
  frictionFt: number;
  tdhFt: number;
}

export interface ModelMatch<Model extends PumpModel> {
  model: Model;
  headFt: number;
  surplusFt: number;
}

export const feetOfHeadPerPsi = 2.31;
export const frictionFlowExponent = 1.852;

/** Total dynamic head, with friction by the Hazen-Williams formula. */
export function calculateTdh(inputs: SizingInputs): TdhBreakdown {
  const { flowGpm, pumpLevelFt, elevFt, psi, pipeLenFt, pipeIdIn, c } = inputs;
  const pressureFt = psi * feetOfHeadPerPsi;
  const frictionFt =
    (pipeLenFt * 10.44 * flowGpm ** frictionFlowExponent) / (c ** 1.852 * pipeIdIn ** 4.8655);
  return { pressureFt, frictionFt, tdhFt: pumpLevelFt + elevFt + pressureFt + frictionFt };
}

export function checkSizingInputs(
  inputs: Record<keyof SizingInputs, number | null>,
): ViolationsByField {
  return {
    flowGpm: checkNumber(inputs.flowGpm, { required: true, above: 0, max: 10_000 }),
    pumpLevelFt: checkNumber(inputs.pumpLevelFt, { required: true, above: 0, max: 10_000 }),
    elevFt: checkNumber(inputs.elevFt, { required: true, min: -10_000, max: 10_000 }),
    psi: checkNumber(inputs.psi, { required: true, min: 0, max: 1_000 }),
    pipeLenFt: checkNumber(inputs.pipeLenFt, { required: true, above: 0, max: 100_000 }),
    pipeIdIn: checkNumber(inputs.pipeIdIn, { required: true, above: 0, max: 48 }),
    c: checkNumber(inputs.c, { required: true, above: 0, max: 200 }),
  };
}

/** Interpolates linearly. Returns `null` outside the curve, which is never extrapolated. */
export function interpolateHead(curve: readonly CurvePoint[], flowGpm: number): number | null {
  const index = curve.findIndex(point => point.gpm >= flowGpm);
  const upper = curve[index];
  if (upper?.gpm === flowGpm) {
    return upper.headFt;
  }
  const lower = curve[index - 1];
  if (!upper || !lower) {
    return null;
  }
  const fraction = (flowGpm - lower.gpm) / (upper.gpm - lower.gpm);
  return lower.headFt + fraction * (upper.headFt - lower.headFt);
}

/** Lists the models that reach `tdhFt` at `flowGpm` inside their flow range, smallest surplus first. */
export function findMatchingModels<Model extends PumpModel>(
  models: readonly Model[],
  flowGpm: number,
  tdhFt: number,
): ModelMatch<Model>[] {
  const matches: ModelMatch<Model>[] = [];
  for (const model of models) {
    const isInRange = flowGpm >= model.minGpm && flowGpm <= model.maxGpm;
    const headFt = isInRange ? interpolateHead(model.curve, flowGpm) : null;
    if (headFt !== null && headFt >= tdhFt) {
      matches.push({ model, headFt, surplusFt: headFt - tdhFt });
    }
  }
  return matches.sort((first, second) => first.surplusFt - second.surplusFt);
}
