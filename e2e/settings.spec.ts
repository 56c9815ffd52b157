import { enterPin, leaveAppFor, openSettings, turnOnAppLock } from './support/appLock';
import { expect, test } from './support/fixtures';

let owner;

test.beforeEach(async ({ phone, backend }) => {
  owner = await backend.createOwner();
  await phone.launch(owner);
  await openSettings(phone);
});

test('the lock covers an open sheet and keeps the form under it', async ({ phone }) => {
  await turnOnAppLock(phone, '4829');
  await phone.tap('Back');
  await phone.tapText('Send feedback');
  await phone.fill({ 'What should we know?': 'Half a thought' });
  await phone.tap('Add a photo');
  await expect(phone.getButton('Take a photo')).toBeVisible();

  await leaveAppFor(phone, 5);
  await expect(phone.getButton('Take a photo')).toBeHidden();
  await enterPin(phone, '4829');

  await expect(phone.getButton('Take a photo')).toBeVisible();
  await expect(phone.getField('What should we know?')).toHaveValue('Half a thought');
});

test('a clock that is set backwards locks the app', async ({ phone }) => {
  await turnOnAppLock(phone, '4829');

  await leaveAppFor(phone, -60);

  await expect(phone.getText('Enter your PIN')).toBeVisible();
});

test('an offline cold start asks for the PIN and remembers a wrong one', async ({ phone }) => {
  await turnOnAppLock(phone, '482913');
  await phone.setOffline(true);
  await phone.page.reload();
  await enterPin(phone, '0000');
  await expect(phone.getText('Wrong PIN. 9 tries left.')).toBeVisible();

  await phone.page.reload();
  await expect(phone.getText('Wrong PIN. 9 tries left.')).toBeVisible();
  await enterPin(phone, '482913');

  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a forgotten PIN is recovered by sign-in, and an unsent change survives', async ({
  phone,
  backend,
}) => {
  await turnOnAppLock(phone, '4829');
  await phone.page.route('/sync', route => route.fulfill({ status: 503 }));
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/Olive Owner/);
  await phone.fill({ 'Your name': 'Olive Dalton' });
  await phone.tap('Save');
  await leaveAppFor(phone, 5);

  await phone.tap('Forgot your PIN?');
  await phone.tap('Sign in again');
  await phone.fill({ Email: owner.account.email, Password: owner.password });
  await phone.page.unroute('/sync');
  await phone.tap('Sign in');
  await phone.fill({ '6-digit code': await backend.readCode(owner.smsPhone) });
  await phone.tap('Verify');
  await enterPin(phone, '7351');
  await enterPin(phone, '7351');

  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect
    .poll(async () => (await owner.call('GET', `/members/${owner.memberId}`)).name)
    .toBe('Olive Dalton');
});

test('PIN recovery cannot end the session offline', async ({ phone }) => {
  await turnOnAppLock(phone, '4829');
  await phone.setOffline(true);
  await leaveAppFor(phone, 5);

  await phone.tap('Forgot your PIN?');

  await expect(phone.getButton('Sign in again')).toBeDisabled();
});

test('the dark theme also applies at sign-in after a restart', async ({ phone }) => {
  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await phone.tap('Back');
  await phone.tap('Sign out');
  await phone.getText('Sign out?').waitFor();
  await phone.tap('Sign out');
  await phone.getButton('Sign in').waitFor();

  await phone.launch();

  await expect(phone.page.getByRole('heading').first()).toHaveCSS('color', 'rgb(140, 207, 234)');
});

test('feedback with a photo that is written offline reaches the operator', async ({
  phone,
  backend,
}) => {
  await phone.setOffline(true);
  await phone.tapText('Send feedback');
  await phone.fill({ 'What should we know?': 'The board needs a month view.' });
  await phone.tap('Add a photo');
  await phone.pickImage(() => phone.tap('Choose from library'), 'e2e/files/logo.png');
  await phone.getButton('Remove photo 1').waitFor();
  await phone.tap('Send');

  await phone.setOffline(false);

  // Other tests also mail the operator, so this is not always the latest message.
  await expect
    .poll(async () =>
      (await backend.listMessages('operator@wellhead.example')).map(mail => mail.text),
    )
    .toContainEqual(expect.stringMatching(/The board needs a month view\..*Photos added: 1/s));
});
