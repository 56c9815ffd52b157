import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { DomainError, errorCatalog, toErrorBody } from '../../domain/errors';
import { applyMutation, type Mutation } from '../../domain/mutations';
import type { Actor } from '../../domain/permissions';
import { putRecord, type RecordChange } from '../../domain/records';
import { redactRecord } from '../../domain/visibility';
import type { ApiSchemas } from '../../services/apiClient';
import type { operations } from '../../services/apiTypes';
import { runRuleSteps } from '../../store/records/queries';
import { buildTables, type RecordTables } from '../../store/records/tables';

type PullPage = operations['pullChanges']['responses'][200]['content']['application/json'];
type PushResponse = operations['pushMutations']['responses'][200]['content']['application/json'];
export type PushRequest = operations['pushMutations']['requestBody']['content']['application/json'];
type QueuedMutation = PushRequest['mutations'][number];

/** One company's records as a list of changes. It holds no business rule: it calls `domain/`. */
export class MemoryCompany {
  pageSize = 1000;
  readonly events = new EventEmitter().setMaxListeners(0);
  private log: { commitId: string; change: RecordChange }[] = [];
  private results = new Map<string, ApiSchemas['MutationResult']>();

  get tables(): RecordTables {
    return buildTables([this.log.map(entry => entry.change)]);
  }

  saveChanges(changes: RecordChange[]): void {
    this.log.push(...changes.map(change => ({ commitId: randomUUID(), change })));
    this.events.emit('commit');
  }

  /** Throws the rule's `DomainError`. */
  applyMutation(
    mutation: Mutation,
    actor: Actor,
    occurredAt = new Date().toISOString(),
  ): RecordChange[] {
    const changes = runRuleSteps(this.tables, applyMutation(mutation, { ...actor, occurredAt }));
    this.saveChanges(changes);
    return changes;
  }

  /** Returns the function that restores the company to its present state. */
  createBackup(): () => void {
    const [log, results] = [[...this.log], new Map(this.results)];
    return () => {
      this.log = [...log];
      this.results = new Map(results);
    };
  }

  pull(actor: Actor, since: string | null): PullPage {
    const startIndex = this.findIndexAfter(since, actor);
    const entries = this.log.slice(startIndex, startIndex + this.pageSize);
    const endIndex = startIndex + entries.length;
    const changes = entries.flatMap(({ change }) => {
      const record = change.record && redactRecord(change.type, change.record, actor);
      if (!change.record) {
        return change;
      }
      return record ? putRecord(change.type, record) : [];
    });
    return {
      changes,
      cursor: `${this.log[endIndex - 1]?.commitId}_${actor.role}`,
      laterCursors: [],
      hasMore: endIndex < this.log.length,
      reset: since !== null && startIndex === 0,
    };
  }

  push(actor: Actor, { cursor, mutations }: PushRequest): PushResponse {
    if (cursor && this.findIndexAfter(cursor, actor) === 0) {
      return { results: [], reset: true };
    }
    const results = mutations.map(mutation => {
      const result = this.results.get(mutation.id) ?? this.runMutation(mutation, actor);
      this.results.set(mutation.id, result);
      return result;
    });
    return { results, reset: false };
  }

  private findIndexAfter(cursor: string | null, actor: Actor): number {
    return this.log.findIndex(({ commitId }) => `${commitId}_${actor.role}` === cursor) + 1;
  }

  private runMutation(
    { id, occurredAt, ...mutation }: QueuedMutation,
    actor: Actor,
  ): ApiSchemas['MutationResult'] {
    try {
      this.applyMutation(mutation as Mutation, actor, occurredAt);
      return { id, outcome: 'applied' };
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      return {
        id,
        outcome: 'rejected',
        status: errorCatalog[error.code].status,
        error: toErrorBody(error),
      };
    }
  }
}
