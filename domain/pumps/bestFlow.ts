import type { PumpModel } from '../sizing';

export type FlowFit = 'below' | 'near' | 'above';

const efficientRange = { min: 0.7, max: 1.2 };

/** The flow at which flow × head peaks, which is close to a pump's rated flow. */
export function findBestFlowGpm({ curve }: PumpModel): number {
  return curve.reduce((best, point) =>
    point.gpm * point.headFt > best.gpm * best.headFt ? point : best,
  ).gpm;
}

/** Tells whether `flowGpm` is within 70–120% of the model's best flow. */
export function classifyFlow(model: PumpModel, flowGpm: number): FlowFit {
  const ratio = flowGpm / findBestFlowGpm(model);
  if (ratio < efficientRange.min) {
    return 'below';
  }
  return ratio > efficientRange.max ? 'above' : 'near';
}
