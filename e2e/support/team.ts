import { expect } from '@playwright/test';

export async function openTeam(phone) {
  await phone.openTab('More');
  await phone.tapText('Team');
  await expect(phone.getText('Seats used')).toBeVisible();
}

export async function openAccountSecurity(phone) {
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tapText('Two-step and account');
  await expect(phone.getText('Signed-in devices')).toBeVisible();
}

export async function submitPassword(phone, { account, password }) {
  await phone.fill({ Email: account.email, Password: password });
  await phone.tap('Sign in');
}

export async function submitCode(phone, code) {
  await phone.fill({ '6-digit code': code });
  await phone.tap('Verify');
}

/** The first sign-in of a fixture member, from the sign-in screen. */
export async function signInBySms(phone, backend, member) {
  await submitPassword(phone, member);
  await submitCode(phone, await backend.readCode(member.smsPhone));
}

export async function readSetupKey(phone) {
  return (await phone.page.getByTestId('setup-key').textContent()).replaceAll(' ', '');
}

export async function readInviteCode(backend, email, minCount = 1) {
  return /join\/(\S+)/.exec((await backend.readLatestMessage(email, minCount)).text)[1];
}

export function setSeats(backend, { companyId }, seats) {
  return backend.queryDatabase(
    "update companies set plan = jsonb_set(plan, '{seats}', $2) where id = $1",
    [companyId, seats],
  );
}
