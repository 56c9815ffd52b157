import type { RecordChange } from '../../domain/records';
import { replaceOutbox } from '../outbox/actions';
import { replayOutbox, type OutboxEntry } from '../outbox/entries';
import { appendHistory, readHistory } from '../outbox/outboxStorage';
import { loadTables, readCursor, storePage } from '../records/recordLog';
import { replicaUpdated } from '../records/replica';
import { addConfirmedChanges, type RecordTables } from '../records/tables';
import { selectActor } from '../session/selectors';
import type { AppThunk } from '../types';
import { requeueRecentUploads } from '../uploads/actions';
import { downloadProgressed } from './slice';

/** The server may have been restored to a backup. If it was not, it ignores the repeats. */
function requeueRecentWork(): AppThunk {
  return (dispatch, getState, { storage }) => {
    const entries = [...readHistory(storage), ...getState().replica.outbox];
    const distinctEntries = [...new Map(entries.map(entry => [entry.id, entry])).values()];
    const outbox = distinctEntries.map((entry): OutboxEntry =>
      entry.status === 'applied' ? { ...entry, status: 'queued' } : entry,
    );
    dispatch(replaceOutbox(outbox));
    dispatch(requeueRecentUploads());
  };
}

function showConfirmedTables(tables: RecordTables): AppThunk {
  return (dispatch, getState) => {
    // The tables can change the actor's role, which the replay depends on.
    const { outbox } = getState().replica;
    const actor = selectActor({ ...getState(), replica: { tables, outbox, isComplete: true } });
    dispatch(replicaUpdated({ tables: replayOutbox(tables, outbox, actor), isComplete: true }));
  };
}

function retireAppliedEntries(): AppThunk {
  return (dispatch, getState, { storage }) => {
    const { outbox } = getState().replica;
    const appliedEntries = outbox.filter(entry => entry.status === 'applied');
    if (appliedEntries.length > 0) {
      appendHistory(storage, appliedEntries);
      dispatch(replaceOutbox(outbox.filter(entry => entry.status !== 'applied')));
    }
  };
}

/** Pulls until the phone has every change. It must not run at the same time as a push. */
export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    // Pages are stored one by one, and shown together so that no record appears before its parent.
    const storedPages: RecordChange[][] = [];
    try {
      let hasMore = true;
      while (hasMore) {
        const page = await api.get('/sync', { query: { since: readCursor(storage) } });
        hasMore = page.hasMore;
        if (page.reset) {
          dispatch(requeueRecentWork());
        }
        const downloadedRecordCount = storePage(storage, page);
        if (downloadedRecordCount === null) {
          storedPages.push(page.changes);
        } else if (hasMore) {
          dispatch(downloadProgressed(downloadedRecordCount));
        } else {
          storedPages.length = 0;
          dispatch(showConfirmedTables(loadTables(storage) ?? {}));
        }
      }
    } finally {
      const changes = storedPages.flat();
      if (changes.length > 0) {
        dispatch(showConfirmedTables(addConfirmedChanges(getState().replica.tables, changes)));
      }
    }
    dispatch(retireAppliedEntries());
  };
}
