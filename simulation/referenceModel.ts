import assert from 'node:assert/strict';
import { DomainError } from '../domain/errors';
import { applyMutation } from '../domain/mutations';

/**
 * The company's records in memory, with each mutation applied exactly once, in the order in which
 * the server first answered it. It shares the domain rules with the product, and nothing else.
 */
export class ReferenceModel {
  /** `applied`, or the code of the rejection. */
  readonly outcomesById = new Map<string, string>();
  private readonly tables;

  constructor(
    private readonly companyId,
    recordsByType,
  ) {
    this.tables = Object.fromEntries(
      Object.entries(recordsByType).map(([type, records]) => [
        type,
        new Map(records.map(record => [record.id, record])),
      ]),
    );
  }

  listRecords(type) {
    return [...this.tables[type].values()];
  }

  getActor(memberId) {
    return { companyId: this.companyId, memberId, role: this.tables.member.get(memberId).role };
  }

  changeRole(memberId, role) {
    this.tables.member.set(memberId, { ...this.tables.member.get(memberId), role });
  }

  /** Asserts that the server's `result` is what the model expects, also for a repeat. */
  checkResult(memberId, mutation, result) {
    if (!this.outcomesById.has(mutation.id)) {
      this.outcomesById.set(mutation.id, this.runMutation(memberId, mutation));
    }
    const outcome = result.outcome === 'applied' ? 'applied' : result.error.code;
    const expected = this.outcomesById.get(mutation.id);
    assert.ok(
      outcome === expected,
      `Expected ${expected} but got ${JSON.stringify(result)} for ${JSON.stringify(mutation)}`,
    );
  }

  private runMutation(memberId, mutation) {
    const context = { ...this.getActor(memberId), occurredAt: mutation.occurredAt };
    const steps = applyMutation(mutation, context);
    try {
      let step = steps.next();
      while (!step.done) {
        step = steps.next(this.findRecords(step.value));
      }
      step.value.forEach(change => this.saveChange(change));
      return 'applied';
    } catch (error) {
      if (error instanceof DomainError) {
        return error.code;
      }
      throw error;
    }
  }

  private findRecords({ type, field, value }) {
    if (field === 'id') {
      return this.tables[type].has(value) ? [this.tables[type].get(value)] : [];
    }
    return this.listRecords(type).filter(record => record[field] === value);
  }

  private saveChange({ type, id, record }) {
    if (record) {
      this.tables[type].set(id, record);
    } else {
      this.tables[type].delete(id);
    }
  }
}
