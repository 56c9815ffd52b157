import { deleteRecord, putRecord, type RecordChange } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleSteps,
} from '../rule';
import { assertValid } from '../validation';
import { checkCompanyCurve } from './companyCurves';
import { listCurvePoints } from './curveValidation';
import type { CompanyCurve } from './records';

function* putCompanyCurve(record: CompanyCurve): RuleSteps<RecordChange[]> {
  assertValid(checkCompanyCurve(record));
  const namesakes = yield* findRecords('companyCurve', 'model', record.model);
  const isDuplicate = namesakes.some(({ id, brand }) => id !== record.id && brand === record.brand);
  assertValid({ model: isDuplicate ? { code: 'curve_exists' } : null });
  return [putRecord('companyCurve', { ...record, curve: listCurvePoints(record.curve) })];
}

const createCompanyCurve: Rule<CompanyCurve> = {
  permission: 'sizing.edit',
  *apply(record) {
    yield* requireUnusedId('companyCurve', record.id);
    return yield* putCompanyCurve(record);
  },
};

const updateCompanyCurve: Rule<Patch<CompanyCurve>> = {
  permission: 'prices.edit',
  *apply(patch) {
    const record = yield* requireRecord('companyCurve', patch.id);
    return yield* putCompanyCurve({ ...record, ...patch });
  },
};

const deleteCompanyCurve: Rule<{ id: string }> = {
  permission: 'prices.edit',
  *apply({ id }) {
    yield* requireRecord('companyCurve', id);
    return [deleteRecord('companyCurve', id)];
  },
};

export const companyCurveRules = { createCompanyCurve, updateCompanyCurve, deleteCompanyCurve };
