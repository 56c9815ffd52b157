import { checkDrawdown } from '../customers/wellRules';
import { DomainError } from '../errors';
import { deleteRecord, putRecord } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule, type RuleSteps } from '../rule';
import { assertValid, checkNumber, type Violation } from '../validation';
import { checkElapsedMinutes, checkRequiredLevel } from './flowTestRules';
import { getPhaseMinutes } from './flowTestTimer';
import { maxFlowGpm } from './readingRules';
import type { FlowMeasurement, FlowMeasurementFields } from './records';

/** The fields as entered, where `null` is a blank. */
export type MeasurementInput = Record<keyof FlowMeasurementFields, number | null>;

type MeasurementDraft = Omit<FlowMeasurement, keyof MeasurementInput> & MeasurementInput;

function checkFlow({ phase, flowGpm }: MeasurementDraft): Violation | null {
  return phase === 'recovery' && flowGpm !== null
    ? { code: 'invalid' }
    : checkNumber(flowGpm, { min: 0, max: maxFlowGpm });
}

function* validateMeasurement(draft: MeasurementDraft, now: string): RuleSteps<FlowMeasurement> {
  const { phase, elapsedMinutes, levelFt } = draft;
  const test = yield* requireRecord('flowTest', draft.flowTestId);
  const { depthFt } = yield* requireRecord('well', test.wellId);
  if (phase === 'recovery' && test.pumpStoppedAt === null) {
    throw new DomainError('pump_still_running');
  }
  // A recovering well can rise above a static level that was measured soon after use.
  const pumpingLevelFt = phase === 'pumping' ? levelFt : null;
  assertValid({
    levelFt:
      checkRequiredLevel(levelFt, depthFt) ??
      checkDrawdown({ staticLevelFt: test.staticLevelFt, pumpingLevelFt }),
    flowGpm: checkFlow(draft),
    elapsedMinutes: checkElapsedMinutes(elapsedMinutes, getPhaseMinutes(test, phase, now)),
  });
  return draft as FlowMeasurement;
}

const createFlowMeasurement: Rule<
  Omit<MeasurementDraft, 'createdAt' | 'flowGpm'> & { flowGpm?: number | null }
> = {
  permission: 'customers.edit',
  *apply(input, { occurredAt }) {
    yield* requireUnusedId('flowMeasurement', input.id);
    const draft = { flowGpm: null, ...input, createdAt: occurredAt };
    return [putRecord('flowMeasurement', yield* validateMeasurement(draft, occurredAt))];
  },
};

const updateFlowMeasurement: Rule<Patch<MeasurementInput>> = {
  permission: 'customers.edit',
  *apply(patch, { occurredAt }) {
    const draft = { ...(yield* requireRecord('flowMeasurement', patch.id)), ...patch };
    return [putRecord('flowMeasurement', yield* validateMeasurement(draft, occurredAt))];
  },
};

const deleteFlowMeasurement: Rule<{ id: string }> = {
  permission: 'customers.edit',
  *apply({ id }) {
    yield* requireRecord('flowMeasurement', id);
    return [deleteRecord('flowMeasurement', id)];
  },
};

export const flowMeasurementRules = {
  createFlowMeasurement,
  updateFlowMeasurement,
  deleteFlowMeasurement,
};
