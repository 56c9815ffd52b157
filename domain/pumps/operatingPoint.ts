import { feetOfHeadPerPsi, frictionFlowExponent, type CurvePoint } from '../sizing';
import { calculateDesignTdh, getPressureSwitch, type SystemDesign } from './design';

/** The head in feet that the well and its piping demand at a flow. */
export type SystemCurve = (flowGpm: number) => number;

/**
 * Where a pump's curve crosses the system curve. Curves are never extrapolated, so there is no
 * point when the pump is `tooWeak` at every flow, or still has head to spare `pastCurve`.
 */
export type OperatingPoint =
  ({ state: 'onCurve' } & CurvePoint) | { state: 'tooWeak' | 'pastCurve' };

const bisectionCount = 12;

/** `psi` and `levelFt` default to the design's pressure and pumping level. */
export function createSystemCurve(
  design: SystemDesign,
  { psi = design.inputs.psi, levelFt = design.inputs.pumpLevelFt } = {},
): SystemCurve {
  const { flowGpm: dutyGpm, elevFt } = design.inputs;
  const { frictionFt } = calculateDesignTdh(design);
  const staticHeadFt = levelFt + elevFt + psi * feetOfHeadPerPsi;
  return flowGpm => staticHeadFt + frictionFt * (flowGpm / dutyGpm) ** frictionFlowExponent;
}

function findCrossingGpm(lower: CurvePoint, upper: CurvePoint, getSystemHead: SystemCurve): number {
  const slope = (upper.headFt - lower.headFt) / (upper.gpm - lower.gpm);
  let lowGpm = lower.gpm;
  let highGpm = upper.gpm;
  for (let step = 0; step < bisectionCount; step += 1) {
    const middleGpm = (lowGpm + highGpm) / 2;
    if (lower.headFt + slope * (middleGpm - lower.gpm) >= getSystemHead(middleGpm)) {
      lowGpm = middleGpm;
    } else {
      highGpm = middleGpm;
    }
  }
  return (lowGpm + highGpm) / 2;
}

/** Takes the crossing at the highest flow, because a curve that rises near shutoff can have two. */
export function findOperatingPoint(
  curve: readonly CurvePoint[],
  getSystemHead: SystemCurve,
): OperatingPoint {
  for (let index = curve.length - 1; index >= 0; index -= 1) {
    const lower = curve[index] as CurvePoint;
    const surplusFt = lower.headFt - getSystemHead(lower.gpm);
    if (surplusFt >= 0) {
      const upper = curve[index + 1];
      if (!upper && surplusFt > 0) {
        return { state: 'pastCurve' };
      }
      const gpm = upper ? findCrossingGpm(lower, upper, getSystemHead) : lower.gpm;
      return { state: 'onCurve', gpm, headFt: getSystemHead(gpm) };
    }
  }
  return { state: 'tooWeak' };
}

export function getDeliveredGpm(point: OperatingPoint): number | null {
  return point.state === 'onCurve' ? point.gpm : null;
}

export function calculateVelocityFps(flowGpm: number, pipeIdIn: number): number {
  return (0.4085 * flowGpm) / (pipeIdIn * pipeIdIn);
}

export interface SwitchDelivery {
  setting: 'cutIn' | 'cutOut';
  psi: number;
  point: OperatingPoint;
}

/** The operating points at the switch's two settings. Empty when `design` has no pressure switch. */
export function listSwitchDeliveries(
  curve: readonly CurvePoint[],
  design: SystemDesign,
): SwitchDelivery[] {
  const pressureSwitch = getPressureSwitch(design.inputs.psi, design.options);
  if (!pressureSwitch) {
    return [];
  }
  return (['cutIn', 'cutOut'] as const).map(setting => {
    const psi = pressureSwitch[`${setting}Psi`];
    return { setting, psi, point: findOperatingPoint(curve, createSystemCurve(design, { psi })) };
  });
}
