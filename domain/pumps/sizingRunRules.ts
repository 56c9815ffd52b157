import { DomainError } from '../errors';
import { deleteRecord, putRecord } from '../records';
import { requireRecord, requireUnusedId, type Rule } from '../rule';
import { assertValid } from '../validation';
import { calculateDesignTdh, checkDesign, defaultDesignOptions } from './design';
import type { SizingRun } from './records';

type SizingRunInput = Pick<SizingRun, 'id' | 'wellId' | 'inputs' | 'pipeOptionId' | 'chosenModel'> &
  Partial<Pick<SizingRun, 'options'>>;

const saveSizingRun: Rule<SizingRunInput> = {
  permission: 'sizing.edit',
  *apply(input, { memberId, occurredAt }) {
    const run = { ...input, options: input.options ?? defaultDesignOptions };
    assertValid(checkDesign(run));
    const { tdhFt } = calculateDesignTdh(run);
    if (!Number.isFinite(tdhFt)) {
      throw new DomainError('invalid_input', [{ field: 'pipeIdIn', code: 'invalid' }]);
    }
    if (tdhFt <= 0) {
      throw new DomainError('no_head_required');
    }
    if (input.wellId !== null) {
      yield* requireRecord('well', input.wellId);
    }
    yield* requireUnusedId('sizingRun', input.id);
    return [putRecord('sizingRun', { ...run, memberId, tdhFt, createdAt: occurredAt })];
  },
};

const deleteSizingRun: Rule<{ id: string }> = {
  permission: 'sizing.edit',
  *apply({ id }) {
    yield* requireRecord('sizingRun', id);
    return [deleteRecord('sizingRun', id)];
  },
};

export const sizingRunRules = { saveSizingRun, deleteSizingRun };
