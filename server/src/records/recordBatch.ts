import type { AnyRecord, RecordChange, RecordType } from '@domain/records';
import type { RecordQuery, RuleSteps } from '@domain/rule';
import type { CompanyWrite } from './companyWrite';
import { loadRecords, loadRecordsByIds } from './recordQueries';

/** The result of a rule that has accepted its input. Nothing is written yet. */
export interface PlannedMutation {
  changes: RecordChange[];
  afterSave?(write: CompanyWrite): Promise<void>;
}

/**
 * Runs a sequence of rules in few round trips to PostgreSQL. Records read by ID are cached, and
 * changes are held back until a query depends on them or `flush` is called.
 */
export class RecordBatch {
  private readonly recordsByType = new Map<RecordType, Map<string, AnyRecord | null>>();
  private unsavedChanges: RecordChange[] = [];
  private readonly write: CompanyWrite;
  private likelyIds: string[];

  /** `likelyIds` are loaded together with the first record of each type that a rule asks for. */
  constructor(write: CompanyWrite, likelyIds: string[] = []) {
    this.write = write;
    this.likelyIds = likelyIds;
  }

  async runRuleSteps<Result>(steps: RuleSteps<Result>): Promise<Result> {
    let step = steps.next();
    while (!step.done) {
      step = steps.next(await this.findRecords(step.value));
    }
    return step.value;
  }

  async add({ changes, afterSave }: PlannedMutation): Promise<void> {
    for (const change of changes) {
      this.getCache(change.type).set(change.id, change.record);
      this.unsavedChanges.push(change);
    }
    if (afterSave) {
      await this.flush();
      await afterSave(this.write);
      // It can have changed any record. Loading `likelyIds` again after each would be quadratic.
      this.recordsByType.clear();
      this.likelyIds = [];
    }
  }

  async flush(): Promise<void> {
    await this.write.saveChanges(this.unsavedChanges);
    this.unsavedChanges = [];
  }

  private getCache(type: RecordType): Map<string, AnyRecord | null> {
    const cache = this.recordsByType.get(type) ?? new Map();
    this.recordsByType.set(type, cache);
    return cache;
  }

  private async findRecords({ type, field, value }: RecordQuery): Promise<AnyRecord[]> {
    if (field !== 'id') {
      if (this.unsavedChanges.some(change => change.type === type)) {
        await this.flush();
      }
      return loadRecords(this.write, type, field as 'id', value);
    }
    const cache = this.getCache(type);
    if (!cache.has(value)) {
      const missingIds = [value, ...this.likelyIds].filter(id => !cache.has(id));
      const records = await loadRecordsByIds(this.write, type, missingIds);
      missingIds.forEach(id => cache.set(id, null));
      records.forEach(record => cache.set(record.id, record));
    }
    const record = cache.get(value);
    return record ? [record] : [];
  }
}
