import { TOTP } from 'otpauth';
import { expect, test } from './support/fixtures';
import {
  openAccountSecurity,
  openTeam,
  readSetupKey,
  signInBySms,
  submitCode,
  submitPassword,
} from './support/team';

function expectSignedIn({ page }) {
  return expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

test('the second step changes from text to an authenticator app', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openAccountSecurity(phone);

  await phone.tapText('Two-step sign-in');
  await phone.fill({ 'Your password': owner.password });
  await phone.tapText('Authenticator app');
  await phone.tap('Continue');
  await expect(phone.page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await submitCode(phone, new TOTP({ secret: await readSetupKey(phone) }).generate());

  await expect(phone.getButton(/Two-step sign-in.*Authenticator app/)).toBeVisible();
});

test('a recovery code signs in on a new phone, which then signs out the lost one', async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openAccountSecurity(phone);
  await phone.tapText('Recovery codes');
  await phone.fill({ 'Your password': owner.password });
  await phone.tap('Create new codes');
  const code = await phone.page.getByTestId('recovery-code').first().textContent();
  const newPhone = await openPhone();
  await newPhone.launch();

  await submitPassword(newPhone, owner);
  await newPhone.tap('Use a recovery code');
  await newPhone.fill({ 'Recovery code': code });
  await newPhone.tap('Verify');
  await openAccountSecurity(newPhone);
  await newPhone.tap('Sign out Test phone');
  await newPhone.tap('Sign out');

  await expect(newPhone.getText('Test phone is signed out')).toBeVisible();
  await expect(newPhone.getText('9 codes left')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getText('Sign in again to continue.')).toBeVisible();
});

test('a forgotten password is replaced with the mailed code and the second step', async ({
  phone,
  backend,
}) => {
  const { account, smsPhone } = await backend.createOwner();
  await phone.launch();

  await phone.fill({ Email: account.email });
  await phone.tap('Forgot password?');
  await phone.tap('Email me a code');
  await phone.fill({
    '6-digit code': await backend.readCode(account.email),
    'New password': 'a brand new password',
  });
  await phone.tap('Continue');
  await expect(phone.getText('Enter your code')).toBeVisible();
  await submitCode(phone, await backend.readCode(smsPhone));

  await expectSignedIn(phone);
  expect((await backend.readLatestMessage(account.email, 2)).subject).toBe(
    'Your Wellhead password was changed',
  );
});

test('a changed password signs in', async ({ phone, openPhone, backend }) => {
  const owner = await backend.createOwner();
  const password = 'a brand new password';
  await phone.launch(owner);
  await openAccountSecurity(phone);

  await phone.tapText('Change password');
  await phone.fill({ 'Your password': owner.password, 'New password': password });
  await phone.tap('Save');
  await expect(phone.getText('Password changed')).toBeVisible();

  const newPhone = await openPhone();
  await newPhone.launch();
  await signInBySms(newPhone, backend, { ...owner, password });
  await expectSignedIn(newPhone);
});

test("an owner's reset code lets a member set up a new second step", async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'tech', 'Cody Marsh');
  await phone.launch(owner);
  await openTeam(phone);
  await phone.tapText('Cody Marsh');
  await phone.tapText('Reset two-step sign-in');
  await phone.fill({ 'Your password': owner.password });
  await phone.tap('Reset and show code');
  const resetCode = await phone.page.getByTestId('reset-code').textContent();
  const newPhone = await openPhone();
  await newPhone.launch();

  await submitPassword(newPhone, member);
  await newPhone.fill({ 'Reset code': resetCode });
  await newPhone.tapText('Authenticator app');
  await newPhone.tap('Continue');
  await submitCode(newPhone, new TOTP({ secret: await readSetupKey(newPhone) }).generate());
  await newPhone.tap('I saved them');

  await expectSignedIn(newPhone);
});

test('an owner who works alone deletes the account and the company', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openAccountSecurity(phone);

  await phone.tapText('Delete account');
  await phone.fill({ 'Company name': 'Test Wells', 'Your password': owner.password });
  await phone.tap('Delete account and company');

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(
    await backend.queryDatabase('select from companies where id = $1', [owner.companyId]),
  ).toEqual([]);
});
