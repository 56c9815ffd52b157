import type { KeyValueStorage } from '../platform/storage';

export function readJson<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

/** The phone could not store a value, usually because it is full. */
export class StorageWriteError extends Error {}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  const text = JSON.stringify(value);
  try {
    storage.set(key, text);
  } catch (cause) {
    throw new StorageWriteError(`Cannot write the storage key "${key}": ${cause}`);
  }
}
