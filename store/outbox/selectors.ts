import type { RecordType } from '../../domain/records';
import { getTable } from '../records/tables';
import type { RootState } from '../types';
import { getTargetId, type OutboxEntry } from './entries';

function countByStatus(state: RootState, status: 'queued' | 'rejected'): number {
  return (
    state.replica.outbox.filter(entry => entry.status === status).length +
    state.uploads.items.filter(upload => upload.status === status).length
  );
}

/** The changes and photos that are waiting to be sent. */
export function selectQueuedCount(state: RootState): number {
  return countByStatus(state, 'queued');
}

export function selectRejectedCount(state: RootState): number {
  return countByStatus(state, 'rejected');
}

export function selectOutboxEntry(state: RootState, entryId?: string): OutboxEntry | undefined {
  return state.replica.outbox.find(entry => entry.id === entryId);
}

export type RecordSyncState = 'confirmed' | 'pending' | 'rejected';

export function selectRecordSyncState(
  state: RootState,
  type: RecordType,
  id: string,
): RecordSyncState {
  const { outbox, tables } = state.replica;
  if (outbox.some(entry => entry.status === 'rejected' && getTargetId(entry) === id)) {
    return 'rejected';
  }
  return getTable(tables, type).pending.has(id) ? 'pending' : 'confirmed';
}
