import type { KeyValueStorage } from '../platform/storage';
import { readJson, writeJson, writeUnlessFull } from './jsonStorage';

/** Raise this, and migrate in `checkStorageFormat`, when a stored shape changes incompatibly. */
const formatVersion = 1;

/** Refuses storage written by a newer app, so that this one cannot damage its outbox. */
export function checkStorageFormat(storage: KeyValueStorage): void {
  const storedVersion = readJson<number>(storage, 'formatVersion');
  if (storedVersion === undefined) {
    writeUnlessFull(() => writeJson(storage, 'formatVersion', formatVersion));
  } else if (storedVersion > formatVersion) {
    throw new Error(`Stored formatVersion ${storedVersion} is newer than ${formatVersion}`);
  }
}
