import { createLinearScale, type Tick } from '../chartScale';
import type { CurvePoint, PumpModel } from '../sizing';
import type { SystemDesign } from './design';
import { createSystemCurve, findOperatingPoint } from './operatingPoint';

export type ChartedPump = Pick<PumpModel, 'model' | 'curve' | 'minGpm' | 'maxGpm'>;

export interface ChartPoint {
  x: number;
  y: number;
}

export interface CurveChartGeometry {
  plot: { left: number; top: number; right: number; bottom: number };
  flowTicks: Tick[];
  headTicks: Tick[];
  /** One entry per pump. Each `path` is SVG path data. */
  curves: { path: string; operatingPoint: ChartPoint | null }[];
  /** The flow range of the first pump. */
  flowRange: { left: number; right: number };
  system: { path: string; duty: CurvePoint; dutyPoint: ChartPoint } | null;
  toChartPoint(point: CurvePoint): ChartPoint;
  /** The flow at `x`, limited to the axis and rounded to a tenth. */
  toFlowGpm(x: number): number;
}

export const maxChartedPumpCount = 3;
const margins = { left: 38, top: 24, right: 12, bottom: 38 };
const systemSegmentCount = 60;

function formatPath(points: ChartPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' L')}`;
}

/** Lays out `pumps`, and with a `design` also its system curve, duty point and operating points. */
export function layOutCurveChart(
  pumps: readonly [ChartedPump, ...ChartedPump[]],
  design: SystemDesign | null,
  size: { width: number; height: number },
): CurveChartGeometry {
  const plot = {
    left: margins.left,
    top: margins.top,
    right: size.width - margins.right,
    bottom: size.height - margins.bottom,
  };
  const points = pumps.flatMap(pump => pump.curve);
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
  const axisGpm = Math.max(...flowScale.ticks.map(tick => tick.value));
  const axisHeadFt = Math.max(...headScale.ticks.map(tick => tick.value));

  function toChartPoint({ gpm, headFt }: CurvePoint): ChartPoint {
    return { x: flowScale.toPosition(gpm), y: headScale.toPosition(headFt) };
  }

  function layOutSystem(systemDesign: SystemDesign): CurveChartGeometry['system'] {
    const getSystemHead = createSystemCurve(systemDesign);
    const getPoint = (gpm: number): CurvePoint => ({ gpm, headFt: getSystemHead(gpm) });
    const duty = getPoint(systemDesign.inputs.flowGpm);
    const samples = Array.from({ length: systemSegmentCount + 1 }, (_sample, index) =>
      getPoint((axisGpm * index) / systemSegmentCount),
    );
    const visiblePoints = [...samples, duty]
      .filter(({ headFt }) => headFt >= 0 && headFt <= axisHeadFt)
      .sort((first, second) => first.gpm - second.gpm);
    return {
      path: formatPath(visiblePoints.map(toChartPoint)),
      duty,
      dutyPoint: toChartPoint(duty),
    };
  }

  return {
    plot,
    flowTicks: flowScale.ticks,
    headTicks: headScale.ticks,
    curves: pumps.map(({ curve }) => {
      const point = design && findOperatingPoint(curve, createSystemCurve(design));
      return {
        path: formatPath(curve.map(toChartPoint)),
        operatingPoint: point?.state === 'onCurve' ? toChartPoint(point) : null,
      };
    }),
    flowRange: {
      left: flowScale.toPosition(pumps[0].minGpm),
      right: flowScale.toPosition(pumps[0].maxGpm),
    },
    system: design && layOutSystem(design),
    toChartPoint,
    toFlowGpm(x) {
      const fraction = Math.min(1, Math.max(0, (x - plot.left) / (plot.right - plot.left)));
      return Math.round(fraction * axisGpm * 10) / 10;
    },
  };
}
