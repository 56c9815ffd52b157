import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { signOut } from '../../store/session/actions';
import { selectAppStage } from '../../store/session/selectors';
import { selectSyncProblem } from '../../store/sync/slice';
import { queueUpload } from '../../store/uploads/actions';
import { applyOnServer, listOnServer, openPhone, startApiServer } from '../../test/testPhone';

const retryOptions = { timeout: 30_000 };
let server;
let phone;

beforeEach(async () => {
  server = await startApiServer();
  phone = await openPhone(server);
});

function setStorageFull(isFull) {
  phone.storage.isFull = isFull;
  phone.platform.getStorage('device').isFull = isFull;
}

async function failPull() {
  applyOnServer(server, 'createCustomer', { name: 'Dana' });
  setStorageFull(true);
  await phone.sync();
}

test('a pull that cannot be stored is reported as a problem of the device', async () => {
  await failPull();

  expect(selectSyncProblem(phone.getState())).toBe('device');
});

test('a pull that could not be stored is repeated by itself once there is space', async () => {
  await failPull();

  setStorageFull(false);

  await waitFor(() => expect(selectSyncProblem(phone.getState())).toBeNull(), retryOptions);
  expect(phone.list('customer')).toMatchObject([{ name: 'Dana' }]);
});

test('a change whose confirmation cannot be stored is applied once', async () => {
  phone.submit('createCustomer', { id: randomUUID(), name: 'Dana' });
  setStorageFull(true);
  await phone.waitUntilIdle();

  setStorageFull(false);

  await waitFor(() => expect(phone.getState().replica.outbox).toEqual([]), retryOptions);
  expect(listOnServer(server, 'customer')).toHaveLength(1);
});

test('a full phone opens its records', async () => {
  applyOnServer(server, 'createCustomer', { name: 'Dana' });
  await phone.sync();
  setStorageFull(true);

  await phone.restart();

  expect(phone.list('customer')).toMatchObject([{ name: 'Dana' }]);
});

test('a phone that is full before its first download opens', async () => {
  phone.storage.clearAll();
  setStorageFull(true);

  await phone.restart();

  expect(selectAppStage(phone.getState())).toBe('downloading');
});

test('a full phone signs out and erases its records', async () => {
  setStorageFull(true);

  await phone.store.dispatch(signOut());
  await phone.restart();

  expect(selectAppStage(phone.getState())).toBe('signedOut');
  expect(phone.storage.getAllKeys()).toEqual([]);
});

test('a photo that cannot be queued leaves no file behind', async () => {
  const fileId = randomUUID();
  phone.platform.generateId = () => fileId;
  setStorageFull(true);

  const queueing = phone.store.dispatch(queueUpload('file:///tmp/photo.jpg'));

  await expect(queueing).rejects.toThrow('Cannot write');
  expect(phone.platform.localFiles.getUri(fileId)).toBeUndefined();
});
