import { deleteRecord, putRecord } from '../records';
import { findRecords, requireRecord, requireUnusedId, type Patch, type Rule } from '../rule';
import { assertValid, checkText, maxLengths } from '../validation';
import type { TruckTool, TruckToolFields } from './records';

function validateTool({ name }: TruckToolFields): void {
  assertValid({ name: checkText(name, { required: true, maxLength: maxLengths.name }) });
}

const addTruckTool: Rule<Omit<TruckTool, 'checkedAt'>> = {
  permission: 'mechanics.edit',
  *apply(input) {
    validateTool(input);
    yield* requireRecord('truck', input.truckId);
    yield* requireUnusedId('truckTool', input.id);
    return [putRecord('truckTool', { ...input, checkedAt: null })];
  },
};

const updateTruckTool: Rule<Patch<TruckToolFields>> = {
  permission: 'mechanics.edit',
  *apply(patch) {
    const tool = { ...(yield* requireRecord('truckTool', patch.id)), ...patch };
    validateTool(tool);
    return [putRecord('truckTool', tool)];
  },
};

const deleteTruckTool: Rule<{ id: string }> = {
  permission: 'mechanics.edit',
  *apply({ id }) {
    yield* requireRecord('truckTool', id);
    return [deleteRecord('truckTool', id)];
  },
};

/** `id` is the truck. A tool that is not in `results`, or has a later check, is left unchanged. */
const recordToolCheck: Rule<{ id: string; results: Pick<TruckTool, 'id' | 'status'>[] }> = {
  permission: 'mechanics.edit',
  *apply({ id, results }, { occurredAt }) {
    yield* requireRecord('truck', id);
    const statusById = new Map(results.map(result => [result.id, result.status]));
    const tools = yield* findRecords('truckTool', 'truckId', id);
    return tools.flatMap(tool => {
      const status = statusById.get(tool.id);
      const hasLaterCheck = tool.checkedAt !== null && tool.checkedAt > occurredAt;
      return status && !hasLaterCheck
        ? putRecord('truckTool', { ...tool, status, checkedAt: occurredAt })
        : [];
    });
  },
};

export const toolRules = { addTruckTool, updateTruckTool, deleteTruckTool, recordToolCheck };
