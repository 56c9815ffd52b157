import { maxPinAttempts } from '../../domain/appLock';
import { enterPin, leaveAppFor, openSettings, turnOnAppLock } from '../support/appLock';
import { test } from '../support/fixtures';
import { signInBySms } from '../support/team';

test('More, Settings and the app lock', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner('Maximiliana Featherstonehaugh'));
  await phone.openTab('More');
  await capture('settings-more');
  await phone.tap(/Maximiliana/);
  await capture('settings-profile');
  await phone.tap('Back');
  await phone.tap('Settings');
  await capture('settings-main');
  await phone.tapText('Send feedback');
  await phone.tap('Add a photo');
  await phone.pickImage(() => phone.tap('Choose from library'), 'e2e/files/logo.png');
  await phone.getButton('Remove photo 1').waitFor();
  await phone.tap('Send');
  await capture('settings-feedback-error');
  await phone.tap('Back');
  await phone.tap('Discard');
  await turnOnAppLock(phone, '4829');
  await capture('settings-lock');
  await phone.tapText('Change PIN');
  await phone.tap('4');
  await phone.tap('8');
  await capture('settings-lock-change');
  await leaveAppFor(phone, 5);
  await enterPin(phone, '0000');
  await phone.getText(/Wrong PIN/).waitFor();
  await capture('settings-lock-wrong');
  await phone.setOffline(true);
  await phone.tap('Forgot your PIN?');
  await capture('settings-lock-recovery');
});

test('signing out with an unsent change', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await phone.setOffline(true);
  await phone.openTab('More');
  await phone.tap(/Olive Owner/);
  await phone.fill({ 'Your name': 'Olive Dalton' });
  await phone.tap('Save');
  await phone.tap('Sign out');
  await capture('settings-sign-out');
});

test('too many wrong PINs', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openSettings(phone);
  await turnOnAppLock(phone, '4829');
  await leaveAppFor(phone, 5);
  for (let attempt = 0; attempt < maxPinAttempts; attempt += 1) {
    await enterPin(phone, '0000');
  }
  await phone.getText('Too many wrong PINs').waitFor();
  await capture('settings-lock-exhausted');
  await phone.tap('Sign in again');
  await signInBySms(phone, backend, owner);
  await phone.getText('Choose a new PIN').waitFor();
  await capture('settings-lock-new-pin');
});
