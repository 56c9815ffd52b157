import type { ErrorBody } from '../../domain/errors';
import { applyMutation, type Mutation } from '../../domain/mutations';
import type { Actor } from '../../domain/permissions';
import { runRuleSteps } from '../records/queries';
import { addPendingChanges, clearPendingChanges, type RecordTables } from '../records/tables';

export type OutboxEntry = Mutation & {
  id: string;
  occurredAt: string;
  /** An `applied` entry stays in the outbox until a pull has delivered its result. */
  status: 'queued' | 'applied' | 'rejected';
  error?: ErrorBody;
};

/** The ID of the record that `mutation` creates or changes, when its input names one. */
export function getTargetId({ input }: Mutation): string | undefined {
  return (input as { id?: string } | null)?.id;
}

/** Runs the entry's rule and adds its result to the pending layer. Throws a `DomainError`. */
export function applyEntry(tables: RecordTables, entry: OutboxEntry, actor: Actor): RecordTables {
  const steps = applyMutation(entry, {
    ...actor,
    occurredAt: entry.occurredAt,
    isProvisional: true,
  });
  return addPendingChanges(tables, runRuleSteps(tables, steps));
}

/** Rebuilds the pending layer from the confirmed records, so a rejection needs no rollback. */
export function replayOutbox(
  tables: RecordTables,
  outbox: OutboxEntry[],
  actor: Actor,
): RecordTables {
  let result = clearPendingChanges(tables);
  for (const entry of outbox.filter(({ status }) => status !== 'rejected')) {
    try {
      result = applyEntry(result, entry, actor);
    } catch {
      // Either the result is already confirmed, or the entry is refused or malformed, and the
      // server is about to reject it.
    }
  }
  return result;
}

/** The later rejected entries that name the record of `entry`, directly or through one another. */
export function listDependentEntries(outbox: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const missingIds = [getTargetId(entry)];
  const dependents: OutboxEntry[] = [];
  for (const candidate of outbox.slice(outbox.indexOf(entry) + 1)) {
    const inputText = JSON.stringify(candidate.input);
    if (candidate.status === 'rejected' && missingIds.some(id => id && inputText.includes(id))) {
      dependents.push(candidate);
      missingIds.push(getTargetId(candidate));
    }
  }
  return dependents;
}
