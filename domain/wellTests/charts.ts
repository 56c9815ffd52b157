import { addDays, countDaysBetween, type CalendarDate } from '../calendar';
import { createLinearScale, type LinearScale, type Tick } from '../chartScale';
import { calculateFlowTestResults, getDrawdownFt, listPhaseMeasurements } from './flowTestResults';
import { sortReadingsNewestFirst } from './readings';
import type { FlowMeasurement, FlowTest, ReadingQuantity, WellReading } from './records';

export interface ChartSize {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

export interface ChartLine {
  /** In SVG path syntax. */
  path: string;
  /** The measured points. */
  markers: Point[];
}

export interface LineChartGeometry<XValue> {
  plot: { left: number; right: number; top: number; bottom: number };
  xTicks: { value: XValue; position: number }[];
  yTicks: Tick[];
  lines: ChartLine[];
}

export interface TrendPoint {
  date: CalendarDate;
  value: number;
}

/** The value axis spans at least this share of its maximum, so that noise does not look like a trend. */
const minSpanRatio = 0.2;

function layOutPlot({ width, height }: ChartSize): LineChartGeometry<never>['plot'] {
  return { left: 40, right: width - 14, top: 24, bottom: height - 22 };
}

function toPath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join(' ');
}

/** Like `createLinearScale`, but `start` is a round number at or below the smallest of `values`. */
function createRangeScale(values: number[], start: number, end: number): LinearScale {
  const maxValue = Math.max(...values) || 1;
  const minValue = Math.min(...values, maxValue * (1 - minSpanRatio));
  const step = 10 ** Math.floor(Math.log10(maxValue - minValue));
  const origin = Math.floor(minValue / step) * step;
  const scale = createLinearScale(maxValue - origin, start, end);
  return {
    toPosition: value => scale.toPosition(value - origin),
    ticks: scale.ticks.map(tick => ({ ...tick, value: tick.value + origin })),
  };
}

/** Oldest first, without the readings that lack `quantity`. */
export function listTrendPoints(
  readings: readonly WellReading[],
  quantity: ReadingQuantity,
): TrendPoint[] {
  return sortReadingsNewestFirst(readings)
    .reverse()
    .flatMap(({ date, [quantity]: value }) => (value === null ? [] : [{ date, value }]));
}

/** Lays out one line for each of `series`, which has at least one point in all. A depth axis points down. */
export function layOutTrendChart(
  series: TrendPoint[][],
  { isDepth, ...size }: ChartSize & { isDepth: boolean },
): LineChartGeometry<CalendarDate> {
  const plot = layOutPlot(size);
  const dates = series.flat().map(({ date }) => date);
  const firstDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const dayCount = Math.max(...dates.map(date => countDaysBetween(firstDate, date)));
  const toX = (date: CalendarDate): number =>
    plot.left +
    (plot.right - plot.left) *
      (dayCount === 0 ? 0.5 : countDaysBetween(firstDate, date) / dayCount);
  const values = series.flat().map(({ value }) => value);
  const yScale = isDepth
    ? createRangeScale(values, plot.top, plot.bottom)
    : createRangeScale(values, plot.bottom, plot.top);
  return {
    plot,
    xTicks: [...new Set([firstDate, addDays(firstDate, dayCount)])].map(value => ({
      value,
      position: toX(value),
    })),
    yTicks: yScale.ticks,
    lines: series.map(points => {
      const markers = points.map(({ date, value }) => ({
        x: toX(date),
        y: yScale.toPosition(value),
      }));
      return { path: toPath(markers), markers };
    }),
  };
}

/** Drawdown, pointing down, against minutes since the start. The lines are pumping, then recovery. */
export function layOutDrawdownChart(
  test: FlowTest,
  measurements: readonly FlowMeasurement[],
  size: ChartSize,
): LineChartGeometry<number> {
  const plot = layOutPlot(size);
  const { pumpingMinutes, drawdownFt } = calculateFlowTestResults(test, measurements);
  const getMinutes = ({ phase, elapsedMinutes }: FlowMeasurement): number =>
    phase === 'pumping' ? elapsedMinutes : pumpingMinutes + elapsedMinutes;
  const maxMinutes = Math.max(5, pumpingMinutes, ...measurements.map(getMinutes));
  const maxDrawdownFt = Math.max(
    1,
    ...measurements.map(measurement => getDrawdownFt(test, measurement)),
  );
  const xScale = createLinearScale(maxMinutes, plot.left, plot.right);
  const yScale = createLinearScale(maxDrawdownFt, plot.top, plot.bottom);
  const toPoint = (minutes: number, feet: number): Point => ({
    x: xScale.toPosition(minutes),
    y: yScale.toPosition(feet),
  });
  const toMarker = (measurement: FlowMeasurement): Point =>
    toPoint(getMinutes(measurement), getDrawdownFt(test, measurement));

  const pumping = listPhaseMeasurements(measurements, 'pumping').map(toMarker);
  const recovery = listPhaseMeasurements(measurements, 'recovery').map(toMarker);
  const pumpStop = drawdownFt === null ? [] : [toPoint(pumpingMinutes, drawdownFt)];
  return {
    plot,
    xTicks: xScale.ticks,
    yTicks: yScale.ticks,
    lines: [
      { path: toPath([toPoint(0, 0), ...pumping, ...pumpStop]), markers: pumping },
      { path: toPath([...pumpStop, ...recovery]), markers: recovery },
    ],
  };
}
