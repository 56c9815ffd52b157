import { DomainError } from '@domain/errors';
import { applyMutation, type Mutation } from '@domain/mutations';
import {
  putRecord,
  type AnyRecord,
  type LookupField,
  type RecordChange,
  type RecordMap,
  type RecordType,
} from '@domain/records';
import type { RuleContext, RuleSteps } from '@domain/rule';
import { RowError } from '../reading/rowError';
import { describeValue } from './valueText';

/** The one field, besides `id`, by which the rules and the matching look up each type. */
const parentFields: Partial<Record<RecordType, string>> = {
  site: 'customerId',
  well: 'siteId',
  equipment: 'wellId',
  invoice: 'customerId',
};

function getFieldValue(record: object | null, field: string): unknown {
  return (record as Record<string, unknown> | null)?.[field];
}

type RecordReference = Pick<RecordChange, 'type' | 'id'>;

interface RecordIndex {
  recordsById: Map<string, AnyRecord>;
  idsByParentId: Map<unknown, string[]>;
  addedIds: Set<string>;
}

/**
 * A company's records in memory, on which an import runs the domain rules. The changes of the
 * current row stay apart until `commitRow`, so that a refused row leaves nothing behind.
 */
export class Workspace {
  readonly context: RuleContext;
  private readonly indexesByType = new Map<RecordType, RecordIndex>();
  private readonly additions: RecordReference[] = [];
  private rowChanges: RecordChange[] = [];

  constructor(context: RuleContext) {
    this.context = context;
  }

  private getIndex(type: RecordType): RecordIndex {
    let index = this.indexesByType.get(type);
    if (!index) {
      index = { recordsById: new Map(), idsByParentId: new Map(), addedIds: new Set() };
      this.indexesByType.set(type, index);
    }
    return index;
  }

  /** Makes the record of `change` visible to lookups, without counting it as added. */
  loadRecord({ type, id, record }: RecordChange): void {
    const { recordsById, idsByParentId } = this.getIndex(type);
    const parentField = parentFields[type];
    if (parentField && !recordsById.has(id)) {
      const parentId = getFieldValue(record, parentField);
      idsByParentId.set(parentId, [...(idsByParentId.get(parentId) ?? []), id]);
    }
    // V8 gives each record that a rule built by spreading its own hidden class. Parsed ones share
    // theirs, and take half the memory.
    recordsById.set(id, JSON.parse(JSON.stringify(record)) as AnyRecord);
  }

  getRecord<T extends RecordType>(type: T, id: string): RecordMap[T] | undefined {
    const rowChange = this.rowChanges.findLast(change => change.type === type && change.id === id);
    return (rowChange?.record ?? this.getIndex(type).recordsById.get(id)) as
      RecordMap[T] | undefined;
  }

  findRecords<T extends RecordType>(
    type: T,
    field: LookupField<T> | 'id',
    value: string,
  ): RecordMap[T][] {
    if (field === 'id') {
      const record = this.getRecord(type, value);
      return record ? [record] : [];
    }
    if (field !== parentFields[type]) {
      throw new Error(`Workspace has no index on ${type}.${field}`);
    }
    const ids = [...(this.getIndex(type).idsByParentId.get(value) ?? [])];
    for (const change of this.rowChanges) {
      if (
        change.type === type &&
        getFieldValue(change.record, field) === value &&
        !ids.includes(change.id)
      ) {
        ids.push(change.id);
      }
    }
    return ids.map(id => this.getRecord(type, id) as RecordMap[T]);
  }

  isAdded(type: RecordType, id: string): boolean {
    return this.getIndex(type).addedIds.has(id);
  }

  /** Turns a refusal of the rule into a `RowError` that names the value from `input`. */
  runSteps(steps: RuleSteps<RecordChange[]>, input: object): void {
    try {
      let step = steps.next();
      while (!step.done) {
        const { type, field, value } = step.value;
        step = steps.next(this.findRecords(type, field as 'id', value) as AnyRecord[]);
      }
      this.rowChanges.push(...step.value);
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      const fields = error.fieldErrors.map(({ field, code, limit }) => ({
        ...describeValue(field, getFieldValue(input, field)),
        errorCode: code,
        limit,
      }));
      throw new RowError(
        fields.length > 0
          ? { code: 'invalid_fields', fields }
          : { code: 'refused', values: { error: error.code } },
      );
    }
  }

  applyMutation(mutation: Mutation, occurredAt?: string): void {
    const context = occurredAt ? { ...this.context, occurredAt } : this.context;
    this.runSteps(applyMutation(mutation, context), mutation.input);
  }

  /** Keeps the changes of the current row, and returns the records that it adds. */
  commitRow(): RecordReference[] {
    const previousCount = this.additions.length;
    for (const change of this.rowChanges) {
      const { recordsById, addedIds } = this.getIndex(change.type);
      if (!recordsById.has(change.id)) {
        addedIds.add(change.id);
        this.additions.push({ type: change.type, id: change.id });
      }
      this.loadRecord(change);
    }
    this.discardRow();
    return this.additions.slice(previousCount);
  }

  discardRow(): void {
    this.rowChanges = [];
  }

  /** Every added record in its final state, each after the record that it belongs to. */
  listAdditions(): RecordChange[] {
    return this.additions.map(({ type, id }) =>
      putRecord(type, this.getRecord(type, id) as AnyRecord),
    );
  }
}
