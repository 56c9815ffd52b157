import type { RecordChange } from '../../domain/records';
import { replaceOutbox } from '../outbox/actions';
import { replayOutbox, type OutboxEntry } from '../outbox/entries';
import { appendHistory, readHistory } from '../outbox/outboxStorage';
import { loadTables, readCursor, storePage } from '../records/recordLog';
import { replicaUpdated } from '../records/replica';
import { addConfirmedChanges, buildTables, type RecordTables } from '../records/tables';
import { selectActor } from '../session/selectors';
import type { AppThunk } from '../types';
import { requeueRecentUploads } from '../uploads/actions';
import { createPageReader } from './pageReader';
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

/** With `hasMore`, `tables` may still lack the results of the applied entries. */
function showConfirmedTables(tables: RecordTables, hasMore: boolean): AppThunk {
  return (dispatch, getState) => {
    const outbox = getState().replica.outbox.filter(entry => hasMore || entry.status !== 'applied');
    // The tables can change the actor's role, which the replay depends on.
    const actor = selectActor({ ...getState(), replica: { tables, outbox, isComplete: true } });
    dispatch(replicaUpdated({ tables: replayOutbox(tables, outbox, actor), isComplete: true }));
  };
}

/** Reads the download from storage only when it was resumed, so that `pages` is not all of it. */
function showDownload(pages: RecordChange[][], recordCount: number): AppThunk {
  return (dispatch, _getState, { storage }) => {
    const isWhole = pages.reduce((count, changes) => count + changes.length, 0) === recordCount;
    const tables = isWhole ? buildTables(pages) : loadTables(storage);
    dispatch(showConfirmedTables(tables ?? {}, false));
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
    const readPage = createPageReader(api);
    // Pages are stored one by one, and shown together so that no record appears before its parent.
    const updatePages: RecordChange[][] = [];
    const downloadPages: RecordChange[][] = [];
    let hasMore = true;
    try {
      while (hasMore) {
        const page = await readPage(readCursor(storage));
        if (page.reset) {
          dispatch(requeueRecentWork());
        }
        const downloadedRecordCount = storePage(storage, page);
        hasMore = page.hasMore;
        if (downloadedRecordCount === null) {
          updatePages.push(page.changes);
          continue;
        }
        downloadPages.push(page.changes);
        if (hasMore) {
          dispatch(downloadProgressed(downloadedRecordCount));
        } else {
          updatePages.length = 0;
          dispatch(showDownload(downloadPages, downloadedRecordCount));
        }
      }
    } finally {
      const changes = updatePages.flat();
      if (changes.length > 0) {
        const tables = addConfirmedChanges(getState().replica.tables, changes);
        dispatch(showConfirmedTables(tables, hasMore));
      }
    }
    dispatch(retireAppliedEntries());
  };
}
