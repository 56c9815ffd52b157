import { DomainError } from '../../domain/errors';
import type { Mutation, MutationType } from '../../domain/mutations';
import { replicaUpdated } from '../records/replica';
import type { RecordTables } from '../records/tables';
import { selectActor } from '../session/selectors';
import { syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { applyEntry, listDependentEntries, replayOutbox, type OutboxEntry } from './entries';
import { writeOutbox } from './outboxStorage';

/** A rule's refusal, with the mutation that it refused. */
export class MutationRefusal extends DomainError {
  readonly mutationType: MutationType;

  constructor(error: DomainError, mutationType: MutationType) {
    super(error.code, error.fieldErrors);
    this.mutationType = mutationType;
  }
}

/** Persists `outbox`, then shows it in front of the confirmed records of `tables`. */
export function replaceOutbox(outbox: OutboxEntry[], tables?: RecordTables): AppThunk {
  return (dispatch, getState, { storage }) => {
    const state = getState();
    writeOutbox(storage, outbox);
    const confirmedTables = tables ?? state.replica.tables;
    dispatch(
      replicaUpdated({ outbox, tables: replayOutbox(confirmedTables, outbox, selectActor(state)) }),
    );
  };
}

/** The server stores a result for each mutation ID, so a second attempt needs a new ID. */
function renewEntry(entry: OutboxEntry, id: string): OutboxEntry {
  return { ...entry, id, status: 'queued', error: undefined };
}

/**
 * Checks `mutations` against the domain rules, persists them, and shows their result at once.
 * Either all are queued, or it throws and none is.
 *
 * With `rejectedId` they correct that rejected entry: they replace it, keep its time, and the
 * later rejected entries that name its record are queued again.
 */
export function submitMutations(mutations: Mutation[], rejectedId?: string): AppThunk {
  return (dispatch, getState, { platform, storage }) => {
    const state = getState();
    const actor = selectActor(state);
    const rejectedEntry = state.replica.outbox.find(entry => entry.id === rejectedId);
    const occurredAt = rejectedEntry?.occurredAt ?? new Date().toISOString();
    const entries = mutations.map((mutation): OutboxEntry => ({
      ...mutation,
      id: platform.generateId(),
      occurredAt,
      status: 'queued',
    }));

    let { tables } = state.replica;
    for (const entry of entries) {
      try {
        tables = applyEntry(tables, entry, actor);
      } catch (error) {
        throw error instanceof DomainError ? new MutationRefusal(error, entry.type) : error;
      }
    }

    if (rejectedEntry) {
      dispatch(replaceRejectedEntry(rejectedEntry, entries));
    } else {
      const outbox = [...state.replica.outbox, ...entries];
      writeOutbox(storage, outbox);
      dispatch(replicaUpdated({ outbox, tables }));
    }
    dispatch(syncRequested());
  };
}

function replaceRejectedEntry(rejectedEntry: OutboxEntry, replacements: OutboxEntry[]): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { outbox } = getState().replica;
    const dependents = listDependentEntries(outbox, rejectedEntry);
    dispatch(
      replaceOutbox([
        ...outbox.filter(entry => entry !== rejectedEntry && !dependents.includes(entry)),
        ...replacements,
        ...dependents.map(entry => renewEntry(entry, platform.generateId())),
      ]),
    );
  };
}

/** Sends a rejected entry again unchanged, such as after a role change. Throws like a new one. */
export function retryRejectedEntry({ id, type, input }: OutboxEntry): AppThunk {
  return submitMutations([{ type, input } as Mutation], id);
}

export function discardRejectedEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const { outbox } = getState().replica;
    dispatch(
      replaceOutbox(outbox.filter(entry => entry.id !== entryId || entry.status !== 'rejected')),
    );
  };
}

/** Throws what `submitMutations` would throw, and queues nothing. For a form with a review step. */
export function checkMutation(mutation: Mutation): AppThunk {
  return (_dispatch, getState) => {
    const state = getState();
    const occurredAt = new Date().toISOString();
    const entry: OutboxEntry = { ...mutation, id: '', occurredAt, status: 'queued' };
    applyEntry(state.replica.tables, entry, selectActor(state));
  };
}

/** Withdraws an entry that is still waiting. Returns `false` when a sync may be sending it. */
export function cancelQueuedEntry(entryId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { replica, sync } = getState();
    const entry = replica.outbox.find(({ id }) => id === entryId);
    if (entry?.status !== 'queued' || (sync.isSyncing && sync.isConnected)) {
      return false;
    }
    dispatch(replaceOutbox(replica.outbox.filter(candidate => candidate !== entry)));
    return true;
  };
}
