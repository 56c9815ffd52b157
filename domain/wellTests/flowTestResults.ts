import { toCalendarDate } from '../calendar';
import { countMinutesBetween } from './flowTestTimer';
import type { FlowMeasurement, FlowTest, FlowTestPhase, WellReadingFields } from './records';

/** A figure is `null` until the measurements that it needs exist. */
export interface FlowTestResults {
  /** Until the pump stops, this is the time of the last measurement. */
  pumpingMinutes: number;
  /** The last level measured while pumping. */
  pumpingLevelFt: number | null;
  drawdownFt: number | null;
  averageFlowGpm: number | null;
  gallonsPumped: number | null;
  /** Average gpm per foot of drawdown. `null` when the drawdown is 0. */
  specificCapacity: number | null;
  /** The share of the drawdown that was regained at the last recovery measurement. */
  recovery: { percent: number; elapsedMinutes: number } | null;
}

/** Earliest first. */
export function listPhaseMeasurements(
  measurements: readonly FlowMeasurement[],
  phase: FlowTestPhase,
): FlowMeasurement[] {
  return measurements
    .filter(measurement => measurement.phase === phase)
    .sort(
      (first, second) =>
        first.elapsedMinutes - second.elapsedMinutes ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
}

/** 0 for a level at or above the static level. */
export function getDrawdownFt(test: FlowTest, { levelFt }: FlowMeasurement): number {
  return Math.max(0, levelFt - test.staticLevelFt);
}

/**
 * Weights each flow by the time since the previous one, and extends the last to `pumpingMinutes`.
 * An unweighted mean would overstate the first minutes, when measurements are frequent.
 */
function getAverageFlow(pumping: FlowMeasurement[], pumpingMinutes: number): number | null {
  let gallons = 0;
  let countedMinutes = 0;
  let lastFlowGpm: number | null = null;
  for (const { elapsedMinutes, flowGpm } of pumping) {
    if (flowGpm !== null) {
      gallons += flowGpm * (elapsedMinutes - countedMinutes);
      countedMinutes = elapsedMinutes;
      lastFlowGpm = flowGpm;
    }
  }
  if (lastFlowGpm === null || pumpingMinutes === 0) {
    return lastFlowGpm;
  }
  return (gallons + lastFlowGpm * (pumpingMinutes - countedMinutes)) / pumpingMinutes;
}

/** The share of `drawdownFt` that was regained at `measurement`. `null` without a drawdown. */
export function calculateRecovery(
  test: FlowTest,
  drawdownFt: number | null,
  measurement: FlowMeasurement | undefined,
): FlowTestResults['recovery'] {
  if (!measurement || !drawdownFt) {
    return null;
  }
  const regainedFt = Math.max(0, drawdownFt - getDrawdownFt(test, measurement));
  return { percent: (100 * regainedFt) / drawdownFt, elapsedMinutes: measurement.elapsedMinutes };
}

/** Three significant digits, because the value ranges from 0.01 to several hundred gpm/ft. */
export function roundSpecificCapacity(specificCapacity: number | null): number | null {
  return specificCapacity === null ? null : Number(specificCapacity.toPrecision(3));
}

export function calculateFlowTestResults(
  test: FlowTest,
  measurements: readonly FlowMeasurement[],
): FlowTestResults {
  const pumping = listPhaseMeasurements(measurements, 'pumping');
  const lastPumping = pumping.at(-1);
  const pumpingMinutes = Math.max(
    countMinutesBetween(test.startedAt, test.pumpStoppedAt ?? test.startedAt),
    lastPumping?.elapsedMinutes ?? 0,
  );
  const drawdownFt = lastPumping ? getDrawdownFt(test, lastPumping) : null;
  const averageFlowGpm = getAverageFlow(pumping, pumpingMinutes);
  return {
    pumpingMinutes,
    pumpingLevelFt: lastPumping?.levelFt ?? null,
    drawdownFt,
    averageFlowGpm,
    gallonsPumped: averageFlowGpm === null ? null : averageFlowGpm * pumpingMinutes,
    specificCapacity: averageFlowGpm !== null && drawdownFt ? averageFlowGpm / drawdownFt : null,
    recovery: calculateRecovery(
      test,
      drawdownFt,
      listPhaseMeasurements(measurements, 'recovery').at(-1),
    ),
  };
}

/** The reading that summarizes a flow test. */
export function buildReadingFields(
  test: FlowTest,
  measurements: readonly FlowMeasurement[],
  timeZone: string,
): Partial<WellReadingFields> {
  const { pumpingLevelFt, averageFlowGpm } = calculateFlowTestResults(test, measurements);
  return {
    date: toCalendarDate(test.startedAt, timeZone),
    staticLevelFt: test.staticLevelFt,
    pumpingLevelFt,
    flowGpm: averageFlowGpm === null ? null : Number(averageFlowGpm.toFixed(1)),
  };
}
