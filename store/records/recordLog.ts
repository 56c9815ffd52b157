import { putRecord, type RecordChange, type RecordType } from '../../domain/records';
import type { KeyValueStorage } from '../../platform/storage';
import { readJson, writeJson } from '../jsonStorage';
import { buildTables, getTable, type RecordTables } from './tables';

// Confirmed records are stored as a log: each pulled page is one chunk, so a write costs only as
// much as its changes. The manifest is written after the chunk and holds the cursor, so a crash
// between the two only causes the page to be pulled again.

interface Log {
  generation: number;
  chunkCount: number;
  changeCount: number;
}

interface Manifest {
  cursor?: string;
  /** The complete records. Absent until the first download has finished. */
  current?: Log;
  /** A full download in progress, which replaces `current` when it is complete. */
  download?: Log;
}

const manifestKey = 'recordManifest';
const chunkKeyPrefix = 'records.';
const compactedChunkSize = 1000;
const maxChunkCount = 2000;

function readManifest(storage: KeyValueStorage): Manifest {
  return readJson<Manifest>(storage, manifestKey) ?? {};
}

function createNextLog(current?: Log): Log {
  return { generation: (current?.generation ?? 0) + 1, chunkCount: 0, changeCount: 0 };
}

function getChunkKey(log: Log, chunkIndex: number): string {
  return `${chunkKeyPrefix}${log.generation}.${chunkIndex}`;
}

function appendChunk(storage: KeyValueStorage, log: Log, changes: RecordChange[]): Log {
  if (changes.length === 0) {
    return log;
  }
  writeJson(storage, getChunkKey(log, log.chunkCount), changes);
  return { ...log, chunkCount: log.chunkCount + 1, changeCount: log.changeCount + changes.length };
}

function* readChunks(storage: KeyValueStorage, log: Log): Generator<RecordChange[]> {
  for (let chunkIndex = 0; chunkIndex < log.chunkCount; chunkIndex++) {
    yield readJson<RecordChange[]>(storage, getChunkKey(log, chunkIndex)) ?? [];
  }
}

function deleteOtherLogs(storage: KeyValueStorage, log: Log): void {
  storage
    .getAllKeys()
    .filter(key => key.startsWith(chunkKeyPrefix))
    .filter(key => !key.startsWith(`${chunkKeyPrefix}${log.generation}.`))
    .forEach(key => storage.remove(key));
}

export function readCursor(storage: KeyValueStorage): string | undefined {
  return readManifest(storage).cursor;
}

/** Returns `null` until the first download has finished. */
export function loadTables(storage: KeyValueStorage): RecordTables | null {
  const { current } = readManifest(storage);
  return current ? buildTables(readChunks(storage, current)) : null;
}

export interface StoredPage {
  changes: RecordChange[];
  cursor: string;
  hasMore: boolean;
  reset: boolean;
}

/** Stores a pulled page. Returns the record count of the download that it belongs to, if any. */
export function storePage(storage: KeyValueStorage, page: StoredPage): number | null {
  const { changes, cursor, hasMore, reset } = page;
  const manifest = readManifest(storage);
  const { current } = manifest;
  if (current && !reset && !manifest.download) {
    if (cursor !== manifest.cursor) {
      writeJson(storage, manifestKey, { cursor, current: appendChunk(storage, current, changes) });
    }
    return null;
  }
  const previousLog = manifest.download ?? current;
  const log = manifest.download && !reset ? manifest.download : createNextLog(previousLog);
  const download = appendChunk(storage, log, changes);
  if (hasMore) {
    writeJson(storage, manifestKey, { cursor, current, download });
  } else {
    writeJson(storage, manifestKey, { cursor, current: download });
    deleteOtherLogs(storage, download);
  }
  return download.changeCount;
}

/** Rewrites the log from freshly loaded `tables` once most of it is superseded or fragmented. */
export function compactLog(storage: KeyValueStorage, tables: RecordTables): void {
  const { cursor, current, download } = readManifest(storage);
  const types = Object.keys(tables) as RecordType[];
  const recordCount = types.reduce((sum, type) => sum + getTable(tables, type).snapshot.size, 0);
  if (!current || download) {
    return;
  }
  if (
    current.changeCount < 2 * recordCount + compactedChunkSize &&
    current.chunkCount < maxChunkCount
  ) {
    return;
  }
  const changes = types.flatMap(type =>
    [...getTable(tables, type).snapshot.values()].map(record => putRecord(type, record)),
  );
  let log = createNextLog(current);
  for (let start = 0; start < changes.length; start += compactedChunkSize) {
    log = appendChunk(storage, log, changes.slice(start, start + compactedChunkSize));
  }
  writeJson(storage, manifestKey, { cursor, current: log });
  deleteOtherLogs(storage, log);
}
