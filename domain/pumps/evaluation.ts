import { findMatchingModels, interpolateHead, type ModelMatch } from '../sizing';
import { classifyFlow, type FlowFit } from './bestFlow';
import { calculateDesignTdh, getPressureSwitch, type SystemDesign } from './design';
import {
  calculateVelocityFps,
  createSystemCurve,
  findOperatingPoint,
  getDeliveredGpm,
  type OperatingPoint,
} from './operatingPoint';
import type { DesignModel } from './records';

/** Most serious first. */
export const checkNames = [
  'casing',
  'submergence',
  'cutOut',
  'yield',
  'runout',
  'bestFlow',
  'velocity',
] as const;
export type CheckName = (typeof checkNames)[number];

/** A check is `skipped` when a figure that it needs is unknown. That is not a failure. */
export type CheckStatus = 'passed' | 'failed' | 'skipped';

export interface PumpEvaluation extends ModelMatch<DesignModel> {
  operatingPoint: OperatingPoint;
  /** The delivered flow, or the top of the flow range for a pump that runs past its curve. */
  checkedGpm: number;
  velocityFps: number;
  flowFit: FlowFit;
  checks: Record<CheckName, CheckStatus> & { velocity: 'passed' | 'failed' };
}

export interface DesignMatches {
  /** Smallest surplus first. */
  matches: PumpEvaluation[];
  bestFit: PumpEvaluation | null;
}

export const maxVelocityFps = 5;

function toStatus(isPassed: boolean): 'passed' | 'failed' {
  return isPassed ? 'passed' : 'failed';
}

/** Figures are compared as they are shown, so "10.0 gpm" never exceeds a yield of 10 gpm. */
function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Does the work that depends only on `design` once, and returns the check of one match. */
function createEvaluator(design: SystemDesign): (match: ModelMatch<DesignModel>) => PumpEvaluation {
  const { flowGpm, pumpLevelFt, pipeIdIn, psi } = design.inputs;
  const { staticLevelFt, casingIn, yieldGpm, pumpSetFt } = design.options;
  const pressureSwitch = getPressureSwitch(psi, design.options);
  const getDutyHead = createSystemCurve(design);
  const getCutOutHead =
    pressureSwitch && createSystemCurve(design, { psi: pressureSwitch.cutOutPsi });
  const getStartHead = createSystemCurve(design, {
    psi: Math.min(psi, pressureSwitch?.cutInPsi ?? psi),
    levelFt: Math.min(pumpLevelFt, staticLevelFt ?? pumpLevelFt),
  });
  // Without a static level, a pump that runs out at the pumping level still fails.
  const statusWithoutRunout = staticLevelFt === null ? 'skipped' : 'passed';

  return ({ model, headFt, surplusFt }) => {
    const { curve, maxGpm } = model;
    const operatingPoint = findOperatingPoint(curve, getDutyHead);
    const checkedGpm = roundToTenth(getDeliveredGpm(operatingPoint) ?? maxGpm);
    const velocityFps = roundToTenth(calculateVelocityFps(checkedGpm, pipeIdIn));
    const flowFit = classifyFlow(model, flowGpm);
    const hasRunout = (interpolateHead(curve, maxGpm) ?? 0) > getStartHead(maxGpm);
    const checks: PumpEvaluation['checks'] = {
      casing: casingIn === null ? 'skipped' : toStatus(model.diameterIn <= casingIn),
      submergence: pumpSetFt === null ? 'skipped' : toStatus(pumpLevelFt < pumpSetFt),
      cutOut: getCutOutHead
        ? toStatus(curve.some(point => point.headFt > getCutOutHead(point.gpm)))
        : 'skipped',
      yield: yieldGpm === null ? 'skipped' : toStatus(checkedGpm <= yieldGpm),
      runout: hasRunout ? 'failed' : statusWithoutRunout,
      bestFlow: toStatus(flowFit === 'near'),
      velocity: toStatus(velocityFps <= maxVelocityFps),
    };
    return { model, headFt, surplusFt, operatingPoint, checkedGpm, velocityFps, flowFit, checks };
  };
}

export function listFailedChecks({ checks }: PumpEvaluation): CheckName[] {
  return checkNames.filter(name => checks[name] === 'failed');
}

/** Matches and checks `models`. The best fit has no failed check, the lowest hp, then least surplus. */
export function evaluateModels(
  models: readonly DesignModel[],
  design: SystemDesign,
): DesignMatches {
  const { tdhFt } = calculateDesignTdh(design);
  const matches = findMatchingModels(models, design.inputs.flowGpm, tdhFt).map(
    createEvaluator(design),
  );
  let bestFit: PumpEvaluation | null = null;
  for (const match of matches) {
    if ((!bestFit || match.model.hp < bestFit.model.hp) && listFailedChecks(match).length === 0) {
      bestFit = match;
    }
  }
  return { matches, bestFit };
}

/** Returns `null` when `model` does not match `design`. */
export function evaluateModel(model: DesignModel, design: SystemDesign): PumpEvaluation | null {
  return evaluateModels([model], design).matches[0] ?? null;
}
