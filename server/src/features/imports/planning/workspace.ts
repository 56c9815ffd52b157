import { DomainError, toErrorBody } from '@domain/errors';
import { applyMutation, type Mutation } from '@domain/mutations';
import type { AnyRecord, LookupField, RecordChange, RecordMap, RecordType } from '@domain/records';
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

/**
 * A company's records in memory, on which an import runs the domain rules. The changes of the
 * current row stay apart until `commitRow`, so that a refused row leaves nothing behind.
 */
export class Workspace {
  readonly context: RuleContext;
  private readonly changesById = new Map<string, RecordChange>();
  private readonly childIdsByParent = new Map<string, string[]>();
  private readonly addedKeys = new Set<string>();
  private readonly rowChanges = new Map<string, RecordChange>();

  constructor(context: RuleContext) {
    this.context = context;
  }

  /** Makes `change` visible to lookups, as a record that exists before the import. */
  loadRecord(change: RecordChange): void {
    const key = `${change.type}:${change.id}`;
    const parentField = parentFields[change.type];
    if (parentField && !this.changesById.has(key)) {
      const parentKey = `${change.type}:${getFieldValue(change.record, parentField)}`;
      const childIds = this.childIdsByParent.get(parentKey);
      if (childIds) {
        childIds.push(change.id);
      } else {
        this.childIdsByParent.set(parentKey, [change.id]);
      }
    }
    this.changesById.set(key, change);
  }

  getRecord<T extends RecordType>(type: T, id: string): RecordMap[T] | undefined {
    const key = `${type}:${id}`;
    return (this.rowChanges.get(key) ?? this.changesById.get(key))?.record as
      RecordMap[T] | undefined;
  }

  findRecords<T extends RecordType>(
    type: T,
    field: LookupField<T> | 'id',
    value: string,
  ): RecordMap[T][] {
    if (field !== 'id' && field !== parentFields[type]) {
      throw new Error(`Workspace has no index on ${type}.${field}`);
    }
    const ids = new Set(field === 'id' ? [value] : this.childIdsByParent.get(`${type}:${value}`));
    for (const change of this.rowChanges.values()) {
      if (change.type === type && getFieldValue(change.record, field) === value) {
        ids.add(change.id);
      }
    }
    return [...ids].flatMap(id => this.getRecord(type, id) ?? []) as RecordMap[T][];
  }

  isAdded(type: RecordType, id: string): boolean {
    return this.addedKeys.has(`${type}:${id}`);
  }

  /** Turns a refusal of the rule into a `RowError` that names the value from `input`. */
  runSteps(steps: RuleSteps<RecordChange[]>, input: object): void {
    try {
      let step = steps.next();
      while (!step.done) {
        const { type, field, value } = step.value;
        step = steps.next(this.findRecords(type, field as 'id', value) as AnyRecord[]);
      }
      step.value.forEach(change => this.rowChanges.set(`${change.type}:${change.id}`, change));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      const reasons = toErrorBody(error).fieldErrors.map(
        ({ field, message }) => `${describeValue(field, getFieldValue(input, field))}: ${message}`,
      );
      throw new RowError(reasons.join(' ') || error.message);
    }
  }

  applyMutation(mutation: Mutation, occurredAt = this.context.occurredAt): void {
    this.runSteps(applyMutation(mutation, { ...this.context, occurredAt }), mutation.input);
  }

  /** Keeps the changes of the current row, and returns those that add a record. */
  commitRow(): RecordChange[] {
    const additions: RecordChange[] = [];
    for (const [key, change] of this.rowChanges) {
      if (!this.changesById.has(key)) {
        this.addedKeys.add(key);
        additions.push(change);
      }
      this.loadRecord(change);
    }
    this.rowChanges.clear();
    return additions;
  }

  discardRow(): void {
    this.rowChanges.clear();
  }

  /** Every added record in its final state, each after the record that it belongs to. */
  listAdditions(): RecordChange[] {
    return [...this.addedKeys].flatMap(key => this.changesById.get(key) ?? []);
  }
}
