import { DomainError } from './errors';
import type { Actor, Permission } from './permissions';
import type { AnyRecord, LookupField, RecordChange, RecordMap, RecordType } from './records';

/** Selects the records of `type` whose `field` equals `value`. */
export interface RecordQuery {
  type: RecordType;
  field: string;
  value: string;
}

/**
 * A computation that yields each query it needs and is resumed with the matching records.
 * This lets one rule run synchronously on the phone's store and asynchronously on PostgreSQL.
 */
export type RuleSteps<Result> = Generator<RecordQuery, Result, readonly AnyRecord[]>;

export interface RuleContext extends Actor {
  /** The ISO instant at which the user made the change, which can be long before it syncs. */
  occurredAt: string;
  /**
   * True while a phone shows the expected result of a change that the server has yet to confirm.
   * The rule then sees only the records that the role may read, and assigns no document number.
   */
  isProvisional?: boolean;
}

/** Maps the current records and an input to the changed records, or throws a `DomainError`. */
export interface Rule<Input> {
  permission: Permission;
  apply(input: Input, context: RuleContext): RuleSteps<RecordChange[]>;
}

/** The input of an update: the record's ID and only the fields that changed. */
export type Patch<Fields> = { id: string } & Partial<Fields>;

export function* findRecords<T extends RecordType>(
  type: T,
  field: LookupField<T> | 'id',
  value: string,
): RuleSteps<readonly RecordMap[T][]> {
  return (yield { type, field, value }) as readonly RecordMap[T][];
}

export function* requireRecord<T extends RecordType>(type: T, id: string): RuleSteps<RecordMap[T]> {
  const [record] = yield* findRecords(type, 'id', id);
  if (!record) {
    throw new DomainError('not_found');
  }
  return record;
}

export function* requireUnusedId(type: RecordType, id: string): RuleSteps<void> {
  const records = yield* findRecords(type, 'id', id);
  if (records.length > 0) {
    throw new DomainError('already_exists');
  }
}
