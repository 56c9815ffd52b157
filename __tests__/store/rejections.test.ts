import { randomUUID } from 'node:crypto';
import { putRecord } from '../../domain/records';
import {
  discardRejectedEntry,
  retryRejectedEntry,
  submitMutations,
} from '../../store/outbox/actions';
import {
  applyOnServer,
  listOnServer,
  openPhone,
  seedWell,
  startApiServer,
} from '../../test/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = await startApiServer();
  phone = await openPhone(server);
});

function setRole(role) {
  server.company.saveChanges([putRecord('member', { ...phone.list('member')[0], role })]);
}

/** The phone sets a static level that is below a depth which a teammate has just corrected. */
async function submitConflictingEdit() {
  const { wellId } = seedWell(server, { depthFt: 400 });
  await phone.sync();
  applyOnServer(server, 'updateWell', { id: wellId, depthFt: 240 });
  phone.submit('updateWell', { id: wellId, staticLevelFt: 300 });
  return wellId;
}

test('mutations that are submitted together are all refused when one breaks a rule', () => {
  const customerId = randomUUID();
  const mutations = [
    { type: 'createCustomer', input: { id: customerId, name: 'Dana' } },
    { type: 'createSite', input: { id: randomUUID(), customerId, address: '' } },
  ];

  expect(() => phone.store.dispatch(submitMutations(mutations))).toThrow(
    'Check the highlighted fields.',
  );
  expect(phone.getState().replica.outbox).toEqual([]);
});

test('a rejected change keeps its input across a restart and no longer shows in the record', async () => {
  await submitConflictingEdit();
  await phone.waitUntilIdle();

  await phone.restart();

  expect(phone.getState().replica.outbox).toMatchObject([
    { status: 'rejected', input: { staticLevelFt: 300 } },
  ]);
  expect(phone.list('well')).toMatchObject([{ depthFt: 240, staticLevelFt: null }]);
});

test('a rejected change does not block a later one', async () => {
  await submitConflictingEdit();

  phone.submit('createCustomer', { id: randomUUID(), name: 'Tom' });
  await phone.waitUntilIdle();

  expect(listOnServer(server, 'customer').map(customer => customer.name)).toContain('Tom');
});

test('a correction replaces the rejected change', async () => {
  const wellId = await submitConflictingEdit();
  await phone.waitUntilIdle();

  phone.submit(
    'updateWell',
    { id: wellId, staticLevelFt: 200 },
    phone.getState().replica.outbox[0].id,
  );
  await phone.waitUntilIdle();

  expect(listOnServer(server, 'well')).toMatchObject([{ staticLevelFt: 200 }]);
  expect(phone.getState().replica.outbox).toEqual([]);
});

test('a discarded change leaves the outbox', async () => {
  await submitConflictingEdit();
  await phone.waitUntilIdle();

  phone.store.dispatch(discardRejectedEntry(phone.getState().replica.outbox[0].id));

  expect(phone.getState().replica.outbox).toEqual([]);
});

test('retrying a rejected create also sends the changes that depended on it', async () => {
  const [customerId, siteId] = [randomUUID(), randomUUID()];
  setRole('mechanic');
  phone.submit('createCustomer', { id: customerId, name: 'Dana' });
  phone.submit('createSite', { id: siteId, customerId, address: '1 Rd' });
  phone.submit('createWell', { id: randomUUID(), siteId, name: 'House well' });
  await phone.waitUntilIdle();
  setRole('tech');
  await phone.sync();

  phone.store.dispatch(retryRejectedEntry(phone.getState().replica.outbox[0]));
  await phone.waitUntilIdle();

  expect(listOnServer(server, 'well')).toMatchObject([{ siteId }]);
});
