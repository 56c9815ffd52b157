import { randomUUID } from 'node:crypto';
import { test } from '../support/fixtures';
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
  await phone.setOffline(true);
  await phone.tap(/Technician/);
  await phone.page.getByRole('radio', { name: /Office/ }).click();
  await phone.tap('Change role');
  await capture('team-role-offline');
  await phone.tap('Close');
  await phone.tapText('Deactivate');
  await capture('team-deactivate');
});

test('a full team with long names', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner('Bartholomew Featherstonehaugh-Villanueva III');
  const formerMember = await backend.createMember(owner, 'mechanic', 'Walt Hughes');
  await owner.call('POST', `/members/${formerMember.memberId}/deactivate`);
  await backend.createMember(owner, 'tech', 'Cody Marsh');
  await owner.call('POST', '/invites', { email: `${randomUUID()}@example.com`, role: 'office' });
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
  await capture('team-invite-no-seats');
});

test('joining', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'tech');
  await owner.call('POST', `/members/${member.memberId}/deactivate`);
  await owner.call('POST', '/invites', { email: member.account.email, role: 'tech' });
  await phone.launch();
  await capture('security-sign-in');
  await signInBySms(phone, backend, member);
  await phone.getField('Invite code').waitFor();
  await capture('security-join');
  await phone.tap('Set up my own company');
  await phone.tap('More actions');
  await phone.tapText('Delete account');
  await capture('security-delete-no-company');
});

test('account security', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openAccountSecurity(phone);
  await capture('security-overview');
  await phone.tapText('Change password');
  await capture('security-change-password');
  await phone.tap('Back');
  await phone.tapText('Two-step sign-in');
  await phone.fill({ 'Your password': 'wrong' });
  await phone.tapText('Authenticator app');
  await phone.tap('Continue');
  await capture('security-second-step');
  await phone.fill({ 'Your password': owner.password });
  await phone.tap('Continue');
  await phone.getButton('Verify').waitFor();
  await capture('security-qr-code');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tapText('Recovery codes');
  await phone.fill({ 'Your password': owner.password });
  await phone.tap('Create new codes');
  await phone.getButton('I saved them').waitFor();
  await capture('security-recovery-codes');
  await phone.tap('I saved them');
  await phone.tapText('Delete account');
  await capture('security-delete-company');
});

test('account security of the last owner, and offline', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await openAccountSecurity(phone);
  await capture('security-devices');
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
