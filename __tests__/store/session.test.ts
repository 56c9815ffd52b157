import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { signOut, startSession } from '../../store/session/actions';
import { listOnServer, openPhone, seedWell, startApiServer } from '../../test/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = await startApiServer();
  phone = await openPhone(server);
});

async function expireSessionWithUnsentChange() {
  server.fault = 'unauthenticated';
  phone.submit('createCustomer', { id: randomUUID(), name: 'Dana' });
  await waitFor(async () =>
    expect(await phone.platform.keychain.getSecret('session-token')).toBeNull(),
  );
  server.fault = null;
  await phone.restart();
}

async function signIn(member) {
  await phone.store.dispatch(startSession(member));
  await phone.restart();
}

test('after a 401 the same member signs in and the outbox is sent', async () => {
  await expireSessionWithUnsentChange();

  await signIn(phone.member);

  expect(listOnServer(server, 'customer')).toMatchObject([{ name: 'Dana' }]);
});

test('after a restore has revoked its session, a member resends confirmed work in order', async () => {
  const restoreBackup = server.company.createBackup();
  phone.submit('createCustomer', { id: randomUUID(), name: 'Tom' });
  await phone.waitUntilIdle();
  restoreBackup();
  await expireSessionWithUnsentChange();

  await signIn(phone.member);

  expect(listOnServer(server, 'customer')).toMatchObject([{ name: 'Tom' }, { name: 'Dana' }]);
  expect(phone.getState().replica.outbox).toEqual([]);
});

test("after a 401 another member neither sees nor sends the first one's outbox", async () => {
  await expireSessionWithUnsentChange();

  await signIn(server.addMember('tech'));

  expect([phone.list('customer'), listOnServer(server, 'customer')]).toEqual([[], []]);
});

test("signing out erases the member's storage, also offline", async () => {
  seedWell(server);
  await phone.sync();
  server.fault = 'unreachable';

  await phone.store.dispatch(signOut());

  expect(phone.storage.getAllKeys()).toEqual([]);
});

test('a sign-out that is interrupted in the keychain leaves no records', async () => {
  phone.platform.keychain.deleteSecret = () => Promise.reject(new Error('Interrupted'));

  await expect(phone.store.dispatch(signOut())).rejects.toThrow('Interrupted');

  expect(phone.storage.getAllKeys()).toEqual([]);
});

test("deactivation erases the member's storage", async () => {
  seedWell(server);
  await phone.sync();
  server.fault = 'member_deactivated';

  await phone.sync();

  await waitFor(() => expect(phone.storage.getAllKeys()).toEqual([]));
});

test('the token is not in storage', () => {
  const deviceStorage = phone.platform.getStorage('device');

  expect(deviceStorage.getAllKeys().map(deviceStorage.getString).join()).not.toContain(
    phone.member.token,
  );
});
