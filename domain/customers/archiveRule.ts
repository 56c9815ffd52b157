import { putRecord } from '../records';
import { requireRecord, type Rule } from '../rule';
import type { CustomerRecords } from './records';

export function createArchiveRule(
  type: keyof CustomerRecords,
  { archived }: { archived: boolean },
): Rule<{ id: string }> {
  return {
    permission: 'customers.archive',
    *apply({ id }) {
      const record = yield* requireRecord(type, id);
      return [putRecord(type, { ...record, archived })];
    },
  };
}
