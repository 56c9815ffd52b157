import { es } from '../../i18n/es';
import { test } from '../support/fixtures';
import { storeSession } from '../support/phone';
import {
  openAccountSecurity,
  openTeam,
  setSeats,
  signInBySms,
  submitPassword,
} from '../support/team';

test('team', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await openTeam(phone);
  await capture('team-list');
  await phone.tapText('tessa@ridgeline.example');
  await capture('team-invite-menu');
  await phone.tap('Close');
  await phone.tapText('Cody Marsh');
  await capture('team-member');
  await phone.tap(/Decides which jobs/);
  await capture('team-crew');
  await phone.tap('Close');
  await phone.setOffline(true);
  await phone.tap(/Jobs, wells, sizing/);
  await phone.page.getByRole('radio', { name: /Office/ }).click();
  await phone.tap('Change role');
  await capture('team-role-offline');
  await phone.tap('Close');
  await phone.tapText('Deactivate');
  await capture('team-deactivate');
});

test('the team as the office reads it', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('june'));
  await openTeam(phone);
  await phone.tapText('Cody Marsh');
  await capture('team-member-read-only');
});

test('a full team with long names', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner('Bartholomew Featherstonehaugh-Villanueva III');
  const formerMember = await backend.createMember(owner, 'mechanic', 'Walt Hughes');
  await owner.call('POST', `/members/${formerMember.memberId}/deactivate`);
  await backend.createMember(owner, 'tech', 'Cody Marsh');
  const expiredInvite = await owner.call('POST', '/invites', {
    email: 'gus@example.com',
    role: 'tech',
  });
  await backend.queryDatabase(
    "update invites set sent_at = now() - interval '20 days', expires_at = now() - interval '6 days' where id = $1",
    [expiredInvite.id],
  );
  await owner.call('POST', '/invites', {
    email: 'guadalupe.fernandez@hillcountrywaterwells.example',
    role: 'office',
  });
  await setSeats(backend, owner, 3);
  await phone.launch(owner);
  await openTeam(phone);
  await capture('team-full');
  await phone.tapText('Walt Hughes');
  await capture('team-member-deactivated');
  await phone.tap('Back');
  await phone.tapText('Cody Marsh');
  await phone.tapText('Reset two-step sign-in');
  await phone.fill({ 'Your password': owner.password });
  await capture('team-reset');
  await phone.tap('Reset and show code');
  await phone.getButton('Done').waitFor();
  await capture('team-reset-code');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tap('Invite someone');
  await phone.fill({ Email: 'tessa@example.com' });
  await phone.tap('Send invite');
  await phone.getText('No seats left').waitFor();
  await capture('team-invite-no-seats');
});

test('joining', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'tech');
  await owner.call('POST', `/members/${member.memberId}/deactivate`);
  await owner.call('POST', '/invites', { email: member.account.email, role: 'tech' });
  await storeSession(phone.page, member);
  await phone.launch();
  await phone.getText(/access to this company has ended/).waitFor();
  await capture('security-access-ended');
  await signInBySms(phone, backend, member);
  await phone.getField('Invite code').waitFor();
  await capture('security-join');
  await phone.tap('Set up my own company');
  await phone.tap('More actions');
  await capture('security-no-company-menu');
  await phone.tapText('Delete account');
  await capture('security-delete-no-company');
});

test('account security', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await backend.queryDatabase(
    "insert into sessions (token_hash, user_id, device_name) values (gen_random_uuid(), $1, 'iPad Pro 11-inch')",
    [owner.account.userId],
  );
  await phone.launch(owner);
  await openAccountSecurity(phone);
  await capture('security-overview');
  await phone.tap(/^Sign out iPad/);
  await capture('security-revoke-device');
  await phone.tap('Cancel');
  await phone.tapText('Change password');
  await capture('security-change-password');
  await phone.tap('Back');
  await phone.tapText('Two-step sign-in');
  await phone.fill({ 'Your password': 'wrong' });
  await phone.tapText('Authenticator app');
  await phone.tap('Continue');
  await phone.getText('That is not your password.').waitFor();
  await capture('security-second-step');
  await phone.tap('Back');
  await phone.tapText('Recovery codes');
  await capture('security-recovery-codes');
  await phone.tap('Back');
  await phone.tapText('Delete account');
  await capture('security-delete-company');
});

test('account security of the last owner, and offline', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await openAccountSecurity(phone);
  await phone.tapText('Delete account');
  await capture('security-delete-last-owner');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tapText('Two-step and account');
  await capture('security-offline');
});

test('getting back in', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await phone.launch();
  await submitPassword(phone, owner);
  await phone.getButton('Use a recovery code').waitFor();
  await capture('security-enter-code');
  await phone.tap('Use a recovery code');
  await capture('security-recovery-sign-in');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Forgot password?');
  await capture('security-forgot-password');
  await phone.tap('Email me a code');
  await phone.getField('New password').waitFor();
  await capture('security-new-password');
});

test('after an owner resets the second step', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'tech', 'Cody Marsh');
  await owner.call('POST', `/members/${member.memberId}/second-step-reset`, {
    password: owner.password,
  });
  await phone.launch();
  await submitPassword(phone, member);
  await phone.getField('Reset code').waitFor();
  await capture('security-reset-code');
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('a full team, and deleting an account', async ({ phone, backend, capture }) => {
    const owner = await backend.createOwner();
    await backend.createMember(owner, 'owner', 'Luis Ortega');
    await setSeats(backend, owner, 2);
    await phone.launch(owner);
    await phone.openTab(es.common.tabs.more);
    await phone.tapText(es.more.team);
    await phone.tap(es.team.invite.title);
    await capture('team-spanish-invite');
    await phone.tap(es.common.back);
    await phone.tapText('Luis Ortega');
    await phone.tapText(es.team.access.deactivate);
    await capture('team-spanish-deactivate');
    await phone.tap(es.common.cancel);
    await phone.tap(es.common.back);
    await phone.tap(es.common.back);
    await phone.tap(es.settings.title);
    await phone.tapText(es.settings.accountSecurity);
    await phone.getText(es.security.devices.title).waitFor();
    await capture('security-spanish-overview');
    await phone.tapText(es.security.deletion.title);
    await capture('security-spanish-delete');
  });
});
