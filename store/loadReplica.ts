import type { KeyValueStorage } from '../platform/storage';
import { catalogReplaced } from './catalog/slice';
import { readCatalog } from './catalog/actions';
import { writeUnlessFull } from './jsonStorage';
import { replayOutbox } from './outbox/entries';
import { pruneHistory, readOutbox } from './outbox/outboxStorage';
import { preferencesChanged, readPreferences } from './preferences/slice';
import { compactLog, loadTables } from './records/recordLog';
import { replicaUpdated } from './records/replica';
import type { RecordTables } from './records/tables';
import { selectActor } from './session/selectors';
import { checkStorageFormat } from './storageFormat';
import type { AppThunk } from './types';
import { readUploads } from './uploads/actions';
import { uploadsReplaced } from './uploads/slice';

function reclaimSpace(storage: KeyValueStorage, tables: RecordTables): void {
  pruneHistory(storage);
  // A full phone must still open its records. The old log stays valid.
  writeUnlessFull(() => compactLog(storage, tables));
}

/** Fills the store from the member's storage. */
export function loadReplica(): AppThunk {
  return (dispatch, getState, { storage }) => {
    checkStorageFormat(storage);
    const storedTables = loadTables(storage);
    const tables = storedTables ?? {};
    const outbox = readOutbox(storage);
    reclaimSpace(storage, tables);
    dispatch(replicaUpdated({ tables, outbox, isComplete: storedTables !== null }));
    dispatch(replicaUpdated({ tables: replayOutbox(tables, outbox, selectActor(getState())) }));
    dispatch(catalogReplaced(readCatalog(storage)));
    dispatch(uploadsReplaced(readUploads(storage)));
    dispatch(preferencesChanged(readPreferences(storage)));
  };
}
