import { ACCESSIBLE, getGenericPassword, items, setGenericPassword } from 'react-native-keychain';
import { nativeKeychain } from '../../platform/keychain';

jest.mock('react-native-keychain', () => require('../../test/mockKeychain'));

beforeEach(() => items.clear());

test('each name has its own secret', async () => {
  await nativeKeychain.setSecret('token', 'first');
  await nativeKeychain.setSecret('key', 'second');

  expect(await nativeKeychain.getSecret('token')).toBe('first');
});

test('a deleted secret reads as null', async () => {
  await nativeKeychain.setSecret('token', 'first');

  await nativeKeychain.deleteSecret('token');

  expect(await nativeKeychain.getSecret('token')).toBeNull();
});

test('a secret does not move to another device', async () => {
  await nativeKeychain.setSecret('token', 'first');

  expect(items.get('token').accessible).toBe(ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(nativeKeychain.setSecret('token', 'first')).rejects.toThrow('"token"');
});

test('a failed read rejects, and is not taken for a missing secret', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(nativeKeychain.getSecret('token')).rejects.toThrow('not allowed');
});
