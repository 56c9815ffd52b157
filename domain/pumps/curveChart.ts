import { createLinearScale, type Tick } from '../chartScale';
import type { CurvePoint, PumpModel } from '../sizing';

export interface CurveChartGeometry {
  plot: { left: number; top: number; right: number; bottom: number };
  flowTicks: Tick[];
  headTicks: Tick[];
  /** SVG path data. */
  curvePath: string;
  flowRange: { left: number; right: number };
  dutyPoint: { x: number; y: number };
}

const margins = { left: 38, top: 24, right: 10, bottom: 38 };

export function layOutCurveChart(
  model: PumpModel,
  duty: CurvePoint,
  size: { width: number; height: number },
): CurveChartGeometry {
  const plot = {
    left: margins.left,
    top: margins.top,
    right: size.width - margins.right,
    bottom: size.height - margins.bottom,
  };
  const points = [...model.curve, duty];
  const flowScale = createLinearScale(
    Math.max(...points.map(point => point.gpm)),
    plot.left,
    plot.right,
  );
  const headScale = createLinearScale(
    Math.max(...points.map(point => point.headFt)),
    plot.bottom,
    plot.top,
  );
  const coordinates = model.curve.map(
    ({ gpm, headFt }) =>
      `${flowScale.toPosition(gpm).toFixed(1)} ${headScale.toPosition(headFt).toFixed(1)}`,
  );
  return {
    plot,
    flowTicks: flowScale.ticks,
    headTicks: headScale.ticks,
    curvePath: `M${coordinates.join(' L')}`,
    flowRange: {
      left: flowScale.toPosition(model.minGpm),
      right: flowScale.toPosition(model.maxGpm),
    },
    dutyPoint: { x: flowScale.toPosition(duty.gpm), y: headScale.toPosition(duty.headFt) },
  };
}
