import { findToday } from '../company/today';
import { checkDrawdown, checkWaterLevel } from '../customers/wellRules';
import { deleteRecord, putRecord, type RecordChange } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleContext,
  type RuleSteps,
} from '../rule';
import { assertValid, checkNumber, checkText, maxLengths } from '../validation';
import { applyNewestLevels } from './readings';
import { readingQuantities, type WellReading, type WellReadingFields } from './records';

export const maxFlowGpm = 10_000;

export const blankReading: Omit<WellReadingFields, 'date'> = {
  staticLevelFt: null,
  pumpingLevelFt: null,
  flowGpm: null,
  amps: null,
  volts: null,
  insulationMegohms: null,
  notes: '',
};

function* validateReading(reading: WellReading, context: RuleContext): RuleSteps<void> {
  const { depthFt } = yield* requireRecord('well', reading.wellId);
  const isInFuture = reading.date > (yield* findToday(context));
  const isEmpty = readingQuantities.every(quantity => reading[quantity] === null);
  assertValid({
    date: isInFuture ? { code: 'reading_in_future' } : null,
    staticLevelFt: isEmpty
      ? { code: 'reading_empty' }
      : checkWaterLevel(reading.staticLevelFt, depthFt),
    pumpingLevelFt: checkWaterLevel(reading.pumpingLevelFt, depthFt) ?? checkDrawdown(reading),
    flowGpm: checkNumber(reading.flowGpm, { min: 0, max: maxFlowGpm }),
    amps: checkNumber(reading.amps, { min: 0, max: 2000 }),
    volts: checkNumber(reading.volts, { min: 0, max: 5000 }),
    insulationMegohms: checkNumber(reading.insulationMegohms, { min: 0, max: 100_000 }),
    notes: checkText(reading.notes, { maxLength: maxLengths.notes }),
  });
}

/** The change to the well when the reading `id` becomes `replacement`, which is `null` for a deletion. */
function* listWellChanges(
  { id, wellId }: WellReading,
  replacement: WellReading | null,
): RuleSteps<RecordChange[]> {
  const before = yield* findRecords('wellReading', 'wellId', wellId);
  const others = before.filter(reading => reading.id !== id);
  const after = replacement ? [replacement, ...others] : others;
  const well = applyNewestLevels(yield* requireRecord('well', wellId), before, after);
  return well ? [putRecord('well', well)] : [];
}

const createWellReading: Rule<
  Pick<WellReading, 'id' | 'wellId' | 'date'> & Partial<WellReadingFields>
> = {
  permission: 'customers.edit',
  *apply(input, context) {
    const reading = { ...blankReading, ...input, createdAt: context.occurredAt };
    yield* validateReading(reading, context);
    yield* requireUnusedId('wellReading', reading.id);
    return [putRecord('wellReading', reading), ...(yield* listWellChanges(reading, reading))];
  },
};

const updateWellReading: Rule<Patch<WellReadingFields>> = {
  permission: 'customers.edit',
  *apply(patch, context) {
    const reading = { ...(yield* requireRecord('wellReading', patch.id)), ...patch };
    yield* validateReading(reading, context);
    return [putRecord('wellReading', reading), ...(yield* listWellChanges(reading, reading))];
  },
};

const deleteWellReading: Rule<{ id: string }> = {
  permission: 'customers.edit',
  *apply({ id }) {
    const reading = yield* requireRecord('wellReading', id);
    return [deleteRecord('wellReading', id), ...(yield* listWellChanges(reading, null))];
  },
};

export const readingRules = { createWellReading, updateWellReading, deleteWellReading };
