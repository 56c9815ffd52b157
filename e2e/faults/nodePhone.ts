import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { openStore } from '../../store/openStore';
import { submitMutations } from '../../store/outbox/actions';
import { listRecords } from '../../store/records/queries';
import { writeSession } from '../../store/session/sessionStorage';
import { syncRequested } from '../../store/sync/slice';

function createNodePlatform(apiUrl) {
  const storages = new Map();
  const secrets = new Map();
  return {
    apiUrl,
    generateId: () => randomUUID(),
    async openStorage(name) {
      const values = storages.get(name) ?? new Map();
      storages.set(name, values);
      return {
        getString: key => values.get(key),
        set: (key, value) => values.set(key, value),
        remove: key => values.delete(key),
        getAllKeys: () => [...values.keys()],
      };
    },
    keychain: {
      getSecret: async name => secrets.get(name) ?? null,
      setSecret: async (name, secret) => secrets.set(name, secret),
      deleteSecret: async name => secrets.delete(name),
    },
    connectivity: { subscribe: () => () => undefined },
    entitlements: { current: async () => [] },
    crashReporter: { reportError: console.error },
  };
}

/** The app's real store, outbox and API client, with no screens. */
export async function openNodePhone(apiUrl, initialSession) {
  const platform = createNodePlatform(apiUrl);
  let store;

  async function reopenStore() {
    store?.close();
    store = await openStore(platform, reopenStore);
  }

  const phone = {
    getState: () => store.getState(),
    list: type => listRecords(store.getState().replica.tables, type),
    requestSync: () => store.dispatch(syncRequested()),
    close: () => store.close(),
    /** Returns the ID of the record, which is generated unless `input` has one. */
    submit(type, input) {
      const id = input.id ?? randomUUID();
      store.dispatch(submitMutations([{ type, input: { ...input, id } }]));
      return id;
    },
    waitUntilSynced: () =>
      expect
        .poll(phone.getState, { timeout: 60_000 })
        .toMatchObject({ sync: { isSyncing: false, failure: null }, replica: { outbox: [] } }),
    async sync() {
      phone.requestSync();
      await phone.waitUntilSynced();
    },
    async signIn(session) {
      await writeSession(await platform.openStorage('device'), platform.keychain, session);
      await reopenStore();
      await phone.sync();
    },
  };
  await phone.signIn(initialSession);
  return phone;
}
