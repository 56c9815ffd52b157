import type { KeyValueStorage } from '../../platform/storage';
import { readJson, writeJson } from '../jsonStorage';
import type { OutboxEntry } from './entries';

const outboxKey = 'outbox';
const historyKeyPrefix = 'history.';

/** How long sent work is kept, because after a restored backup the phone may hold its only copy. */
export const historyRetentionMs = 7 * 24 * 60 * 60 * 1000;

export function readOutbox(storage: KeyValueStorage): OutboxEntry[] {
  return readJson<OutboxEntry[]>(storage, outboxKey) ?? [];
}

export function writeOutbox(storage: KeyValueStorage, outbox: OutboxEntry[]): void {
  writeJson(storage, outboxKey, outbox);
}

/** The history has one key per UTC day, and the keys sort in date order. */
function getHistoryKey(timestampMs: number): string {
  return historyKeyPrefix + new Date(timestampMs).toISOString().slice(0, 10);
}

function listHistoryKeys(storage: KeyValueStorage): string[] {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith(historyKeyPrefix))
    .sort();
}

export function appendHistory(storage: KeyValueStorage, entries: OutboxEntry[]): void {
  const key = getHistoryKey(Date.now());
  writeJson(storage, key, [...(readJson<OutboxEntry[]>(storage, key) ?? []), ...entries]);
}

export function readHistory(storage: KeyValueStorage): OutboxEntry[] {
  return listHistoryKeys(storage).flatMap(key => readJson<OutboxEntry[]>(storage, key) ?? []);
}

export function pruneHistory(storage: KeyValueStorage): void {
  const oldestKey = getHistoryKey(Date.now() - historyRetentionMs);
  listHistoryKeys(storage)
    .filter(key => key < oldestKey)
    .forEach(key => storage.remove(key));
}
