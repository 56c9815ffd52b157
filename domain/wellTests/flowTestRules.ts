import { checkWaterLevel } from '../customers/wellRules';
import { DomainError } from '../errors';
import { deleteRecord, putRecord } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleSteps,
} from '../rule';
import { assertValid, checkNumber, checkText, maxLengths, type Violation } from '../validation';
import { listPhaseMeasurements } from './flowTestResults';
import { addMinutes, countMinutesBetween } from './flowTestTimer';
import type { FlowMeasurement, FlowTest } from './records';

export interface FlowTestFields {
  staticLevelFt: number | null;
  notes: string;
}

/** A partly elapsed minute counts, so that an entry can be rounded up. */
export function checkElapsedMinutes(
  minutes: number | null,
  timerMinutes: number,
): Violation | null {
  const limit = Math.ceil(timerMinutes);
  if (minutes !== null && minutes > limit) {
    return { code: 'beyond_timer', limit };
  }
  return checkNumber(minutes, { required: true, min: 0, max: limit });
}

export function checkRequiredLevel(
  levelFt: number | null,
  depthFt: number | null,
): Violation | null {
  return levelFt === null ? { code: 'required' } : checkWaterLevel(levelFt, depthFt);
}

function* loadPumpingMeasurements(flowTestId: string): RuleSteps<FlowMeasurement[]> {
  const measurements = yield* findRecords('flowMeasurement', 'flowTestId', flowTestId);
  return listPhaseMeasurements(measurements, 'pumping');
}

function* validateFlowTest(
  test: Omit<FlowTest, keyof FlowTestFields> & FlowTestFields,
): RuleSteps<FlowTest> {
  const { staticLevelFt, notes } = test;
  const { depthFt } = yield* requireRecord('well', test.wellId);
  const measurements = yield* loadPumpingMeasurements(test.id);
  const shallowestFt = Math.min(...measurements.map(({ levelFt }) => levelFt));
  const isBelowPumpingLevel = staticLevelFt !== null && staticLevelFt > shallowestFt;
  assertValid({
    staticLevelFt: isBelowPumpingLevel
      ? { code: 'below_pumping_level', limit: shallowestFt }
      : checkRequiredLevel(staticLevelFt, depthFt),
    notes: checkText(notes, { maxLength: maxLengths.notes }),
  });
  return test as FlowTest;
}

/** The instant at which the pump stopped, if it ran for `pumpingMinutes`. */
function* correctPumpStop(
  test: FlowTest,
  pumpingMinutes: number | null,
  now: string,
): RuleSteps<string> {
  if (test.pumpStoppedAt === null) {
    throw new DomainError('pump_still_running');
  }
  const lastMinutes = (yield* loadPumpingMeasurements(test.id)).at(-1)?.elapsedMinutes ?? 0;
  const testMinutes = countMinutesBetween(test.startedAt, test.finishedAt ?? now);
  const minutes = pumpingMinutes ?? 0;
  assertValid({
    pumpingMinutes:
      checkElapsedMinutes(pumpingMinutes, testMinutes) ??
      (minutes < lastMinutes ? { code: 'before_last_measurement', limit: lastMinutes } : null),
  });
  return addMinutes(test.startedAt, Math.min(minutes, testMinutes));
}

/** Keeps a test's instants in order when the clocks of two phones differ. */
function pickLaterInstant(first: string, second: string): string {
  return Date.parse(first) > Date.parse(second) ? first : second;
}

const startFlowTest: Rule<{
  id: string;
  wellId: string;
  staticLevelFt: number | null;
  notes?: string;
}> = {
  permission: 'customers.edit',
  *apply(input, { memberId, occurredAt }) {
    yield* requireUnusedId('flowTest', input.id);
    const test = yield* validateFlowTest({
      notes: '',
      ...input,
      testedById: memberId,
      startedAt: occurredAt,
      pumpStoppedAt: null,
      finishedAt: null,
    });
    return [putRecord('flowTest', test)];
  },
};

const updateFlowTest: Rule<Patch<FlowTestFields & { pumpingMinutes: number | null }>> = {
  permission: 'customers.edit',
  *apply({ pumpingMinutes, ...patch }, { occurredAt }) {
    const test = yield* validateFlowTest({
      ...(yield* requireRecord('flowTest', patch.id)),
      ...patch,
    });
    const pumpStoppedAt =
      pumpingMinutes === undefined
        ? test.pumpStoppedAt
        : yield* correctPumpStop(test, pumpingMinutes, occurredAt);
    return [putRecord('flowTest', { ...test, pumpStoppedAt })];
  },
};

/** When two phones stop the same pump, the first stop to arrive is kept. */
const stopFlowTestPump: Rule<{ id: string }> = {
  permission: 'customers.edit',
  *apply({ id }, { occurredAt }) {
    const test = yield* requireRecord('flowTest', id);
    const pumpStoppedAt = test.pumpStoppedAt ?? pickLaterInstant(test.startedAt, occurredAt);
    return [putRecord('flowTest', { ...test, pumpStoppedAt })];
  },
};

const finishFlowTest: Rule<{ id: string }> = {
  permission: 'customers.edit',
  *apply({ id }, { occurredAt }) {
    const test = yield* requireRecord('flowTest', id);
    if (test.pumpStoppedAt === null) {
      throw new DomainError('pump_still_running');
    }
    const finishedAt = test.finishedAt ?? pickLaterInstant(test.pumpStoppedAt, occurredAt);
    return [putRecord('flowTest', { ...test, finishedAt })];
  },
};

const deleteFlowTest: Rule<{ id: string }> = {
  permission: 'customers.edit',
  *apply({ id }) {
    yield* requireRecord('flowTest', id);
    const measurements = yield* findRecords('flowMeasurement', 'flowTestId', id);
    return [
      ...measurements.map(measurement => deleteRecord('flowMeasurement', measurement.id)),
      deleteRecord('flowTest', id),
    ];
  },
};

export const flowTestRules = {
  startFlowTest,
  updateFlowTest,
  stopFlowTestPump,
  finishFlowTest,
  deleteFlowTest,
};
