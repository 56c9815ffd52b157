import { getGenericPassword, items, setGenericPassword } from 'react-native-keychain';
import { openEncryptedStorage } from '../../platform/storage';

const mockFiles = new Map();

jest.mock('react-native-keychain', () => require('../../test/mockKeychain'));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('react-native-mmkv', () => ({
  deleteMMKV: id => mockFiles.delete(id),
  createMMKV({ id, encryptionKey }) {
    const file = mockFiles.get(id) ?? { encryptionKey, values: new Map() };
    if (file.encryptionKey !== encryptionKey) {
      throw new Error(`The file ${id} has another encryptionKey`);
    }
    mockFiles.set(id, file);
    return {
      set: (key, value) => file.values.set(key, value),
      getString: key => file.values.get(key),
    };
  },
}));

async function storeOutbox() {
  (await openEncryptedStorage('member')).set('outbox', '[1]');
}

async function readOutbox() {
  return (await openEncryptedStorage('member')).getString('outbox');
}

beforeEach(() => {
  items.clear();
  mockFiles.clear();
});

test('reopened storage has its values', async () => {
  await storeOutbox();

  expect(await readOutbox()).toBe('[1]');
});

test('the key has the 32 bytes that MMKV accepts for AES-256', async () => {
  await storeOutbox();

  expect(Buffer.byteLength(mockFiles.get('member').encryptionKey)).toBe(32);
});

test('each storage has its own key', async () => {
  await openEncryptedStorage('member');
  await openEncryptedStorage('device');

  expect(mockFiles.get('member').encryptionKey).not.toBe(mockFiles.get('device').encryptionKey);
});

test('a file that has outlived its key opens empty', async () => {
  await storeOutbox();

  items.clear();

  expect(await readOutbox()).toBeUndefined();
});

test('a key that has outlived a reinstall opens an empty file', async () => {
  await storeOutbox();

  mockFiles.clear();

  expect(await readOutbox()).toBeUndefined();
});

test('a keychain that cannot be read deletes nothing', async () => {
  await storeOutbox();
  getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(readOutbox()).rejects.toThrow('not allowed');

  expect(await readOutbox()).toBe('[1]');
});

test('no file is created with a key that the keychain did not store', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(storeOutbox()).rejects.toThrow('did not store');

  expect(mockFiles.size).toBe(0);
});
