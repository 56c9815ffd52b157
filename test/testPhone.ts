import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { MemoryApiServer } from '../dev/api/memoryApiServer';
import { openStore } from '../store/openStore';
import { submitMutations } from '../store/outbox/actions';
import { listRecords } from '../store/records/queries';
import { writeSession } from '../store/session/sessionStorage';
import { syncRequested } from '../store/sync/slice';
import { createMemoryPlatform } from './memoryPlatform';

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

export async function startApiServer() {
  const server = new MemoryApiServer();
  await server.start();
  cleanups.push(() => server.stop());
  return server;
}

export async function createSignedInPlatform(server, member) {
  const platform = createMemoryPlatform(server.url);
  await writeSession(platform.getStorage('device'), platform.keychain, member);
  return platform;
}

/** The real store without screens, signed in as a new member and synced once. */
export async function openPhone(server, role = 'owner') {
  const member = server.addMember(role);
  const platform = await createSignedInPlatform(server, member);
  const phone = {
    member,
    platform,
    storage: platform.getStorage(`member-${member.actor.memberId}`),
    store: null,
    getState: () => phone.store.getState(),
    list: type => listRecords(phone.getState().replica.tables, type),
    submit: (type, input, rejectedId?) =>
      phone.store.dispatch(submitMutations([{ type, input }], rejectedId)),
    waitUntilIdle: () =>
      waitFor(() => expect(phone.getState().sync.isSyncing).toBe(false), { interval: 5 }),
    async sync() {
      phone.store.dispatch(syncRequested());
      await phone.waitUntilIdle();
    },
    /** Kills the app and opens it again on the same storage. */
    async restart() {
      phone.store?.close();
      phone.store = await openStore(platform, () => undefined);
      await phone.waitUntilIdle();
    },
  };
  await phone.restart();
  cleanups.push(() => phone.store.close());
  return phone;
}

/** Applies a mutation on the server as a teammate. Returns its `id`, which is generated if missing. */
export function applyOnServer(server, type, input) {
  const actor = { companyId: server.companyId, memberId: randomUUID(), role: 'owner' };
  const id = input.id ?? randomUUID();
  server.company.applyMutation({ type, input: { ...input, id } }, actor);
  return id;
}

export function listOnServer(server, type) {
  return listRecords(server.company.tables, type);
}

export function seedWell(server, wellFields = {}) {
  const customerId = applyOnServer(server, 'createCustomer', {
    name: 'Dana Whitfield',
    phone: '(512) 555-0142',
  });
  const siteId = applyOnServer(server, 'createSite', {
    customerId,
    address: '4182 Quarry Ridge Rd',
  });
  const wellId = applyOnServer(server, 'createWell', { siteId, name: 'House well', ...wellFields });
  return { customerId, siteId, wellId };
}
