import {
  ACCESS_CONTROL,
  getGenericPassword,
  getSupportedBiometryType,
  items,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeBiometrics } from '../../platform/biometrics';

jest.mock('react-native-keychain', () => require('../../test/mockKeychain'));

const prompt = { title: 'Unlock Wellhead', cancel: 'Use PIN' };
const cancellation = new Error('User canceled the operation.');

beforeEach(() => items.clear());

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Fingerprint', 'fingerprint'],
  ['Iris', 'other'],
  [null, null],
])('the biometry type %s is the kind %s', async (type, expectedKind) => {
  getSupportedBiometryType.mockResolvedValueOnce(type);

  expect(await nativeBiometrics.getKind()).toBe(expectedKind);
});

test('a failed query of the hardware gives no kind', async () => {
  getSupportedBiometryType.mockRejectedValueOnce(new Error('Keystore is unavailable'));

  expect(await nativeBiometrics.getKind()).toBeNull();
});

test('registration binds the item to the biometrics that are enrolled now', async () => {
  const isRegistered = await nativeBiometrics.register('lock', prompt);

  expect(isRegistered).toBe(true);
  expect(items.get('lock').accessControl).toBe(ACCESS_CONTROL.BIOMETRY_CURRENT_SET);
});

test('registration fails when the prompt of the write is cancelled, as on Android', async () => {
  setGenericPassword.mockRejectedValueOnce(cancellation);

  expect(await nativeBiometrics.register('lock', prompt)).toBe(false);
});

test('registration fails when the prompt of the first read is cancelled, as on iOS', async () => {
  getGenericPassword.mockRejectedValueOnce(cancellation);

  expect(await nativeBiometrics.register('lock', prompt)).toBe(false);
});

test('a cancelled prompt does not verify', async () => {
  await nativeBiometrics.register('lock', prompt);
  getGenericPassword.mockRejectedValueOnce(cancellation);

  expect(await nativeBiometrics.verify('lock', prompt)).toBe(false);
});

test('an unregistered item does not verify', async () => {
  await nativeBiometrics.register('lock', prompt);

  await nativeBiometrics.unregister('lock');

  expect(await nativeBiometrics.verify('lock', prompt)).toBe(false);
});
