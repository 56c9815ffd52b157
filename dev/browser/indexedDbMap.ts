import { clear, createStore, del, entries, set } from 'idb-keyval';

export interface PersistentMap<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/** A synchronous map that is loaded from IndexedDB and writes through to it in order. */
export async function openIndexedDbMap<Value>(name: string): Promise<PersistentMap<Value>> {
  const database = createStore(`wellhead.${name}`, 'entries');
  const values = new Map(await entries<string, Value>(database));
  return {
    get: key => values.get(key),
    set(key, value) {
      values.set(key, value);
      set(key, value, database);
    },
    remove(key) {
      values.delete(key);
      del(key, database);
    },
    getAllKeys: () => [...values.keys()],
    clearAll() {
      values.clear();
      clear(database);
    },
  };
}
