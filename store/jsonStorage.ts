import type { KeyValueStorage } from '../platform/storage';

export function readJson<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

/** The phone could not store a value, usually because it is full. */
export class StorageWriteError extends Error {}

/** Runs `write`, and returns `false` in place of throwing when the phone is full. */
export function writeUnlessFull(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
    return false;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  const text = JSON.stringify(value);
  try {
    storage.set(key, text);
  } catch (cause) {
    throw new StorageWriteError(`Cannot write the storage key "${key}": ${cause}`);
  }
}
