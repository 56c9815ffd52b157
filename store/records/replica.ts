import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../outbox/entries';
import type { RecordTables } from './tables';

/** The phone's copy of the company. The outbox and its pending records always change together. */
export interface ReplicaState {
  tables: RecordTables;
  outbox: OutboxEntry[];
  /** False until the first download has finished. */
  isComplete: boolean;
}

export const replicaUpdated = createAction<Partial<ReplicaState>>('replica/updated');

const emptyReplica: ReplicaState = { tables: {}, outbox: [], isComplete: false };

// Not a slice, because Immer would walk and freeze every record.
export const replicaReducer: Reducer<ReplicaState> = (state = emptyReplica, action) =>
  replicaUpdated.match(action) ? { ...state, ...action.payload } : state;
