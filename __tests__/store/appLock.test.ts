import '../../test/appLock';
import { randomUUID } from 'node:crypto';
import { maxPinAttempts } from '../../domain/appLock';
import {
  enableBiometrics,
  loadAppLock,
  savePin,
  startPinRecovery,
  unlockWithBiometrics,
  verifyPin,
} from '../../store/appLock/actions';
import { writeSession } from '../../store/session/sessionStorage';
import { openPhone, startApiServer } from '../../test/testPhone';

const prompt = { title: 'Unlock', cancel: 'Cancel' };
let server;
let phone;

const dispatch = action => phone.store.dispatch(action);
const getLock = () => phone.getState().appLock;

async function restartApp() {
  await phone.restart();
  await dispatch(loadAppLock());
}

async function signInAs(session) {
  await writeSession(phone.platform.getStorage('device'), phone.platform.keychain, session);
  await restartApp();
}

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await dispatch(verifyPin('0000'));
  }
}

beforeEach(async () => {
  server = await startApiServer();
  phone = await openPhone(server);
  phone.platform.setConnected(false);
  await dispatch(savePin('482913'));
  await dispatch(enableBiometrics(prompt));
  await restartApp();
});

test('a cold start is locked', () => {
  expect(getLock().status).toBe('locked');
});

test('the keychain holds a salted hash and not the PIN', async () => {
  const readSecret = () =>
    phone.platform.keychain.getSecret(`app-lock.${phone.member.actor.memberId}`);
  const firstSecret = await readSecret();

  await dispatch(savePin('482913'));

  expect(firstSecret).not.toContain('482913');
  expect(JSON.parse(await readSecret()).pinHash).not.toBe(JSON.parse(firstSecret).pinHash);
});

test('wrong attempts are counted across restarts', async () => {
  await enterWrongPins(3);

  await restartApp();

  expect(getLock()).toMatchObject({ status: 'locked', remainingAttempts: maxPinAttempts - 3 });
});

test('the correct PIN on the last attempt unlocks and restores all attempts', async () => {
  await enterWrongPins(maxPinAttempts - 1);

  await dispatch(verifyPin('482913'));

  expect(getLock()).toMatchObject({ status: 'unlocked', remainingAttempts: maxPinAttempts });
});

test('with no attempts left, neither the PIN nor biometrics unlock', async () => {
  await enterWrongPins(maxPinAttempts);
  await restartApp();

  await dispatch(verifyPin('482913'));
  await dispatch(unlockWithBiometrics(prompt));

  expect(getLock().status).toBe('locked');
});

test('an attempt that cannot be stored is not checked', async () => {
  jest.spyOn(phone.platform.keychain, 'setSecret').mockRejectedValue(new Error('Keychain full'));

  await expect(dispatch(verifyPin('482913'))).rejects.toThrow('Keychain full');

  expect(getLock().status).toBe('locked');
});

test.each([
  { isRecognized: true, expectedStatus: 'unlocked' },
  { isRecognized: false, expectedStatus: 'locked' },
])('a biometric result of $isRecognized leaves the app $expectedStatus', async testCase => {
  phone.platform.biometrics.isRecognized = testCase.isRecognized;

  await dispatch(unlockWithBiometrics(prompt));

  expect(getLock().status).toBe(testCase.expectedStatus);
});

test('recovery keeps the outbox and asks for a new PIN after sign-in', async () => {
  phone.submit('updateProfile', { name: 'Luis Ortega' });

  await dispatch(startPinRecovery());
  await signInAs({ ...phone.member, token: randomUUID() });

  expect(getLock().status).toBe('needsNewPin');
  expect(phone.getState().replica.outbox).toMatchObject([{ type: 'updateProfile' }]);
});

test('an ordinary new sign-in opens the app and keeps the lock for the next start', async () => {
  await signInAs({ ...phone.member, token: randomUUID() });
  const statusAfterSignIn = getLock().status;

  await restartApp();

  expect([statusAfterSignIn, getLock().status]).toEqual(['unlocked', 'locked']);
});

test("one member's lock does not apply to another", async () => {
  await signInAs(server.addMember('tech'));

  expect(getLock().status).toBe('off');
});
