import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  openTeam,
  readInviteCode,
  readSetupKey,
  setSeats,
  signInBySms,
  submitCode,
} from './support/team';

/** Everything that the preview has stored for `member`, as one text. */
function readStoredText({ page }, member) {
  return page.evaluate(
    name =>
      new Promise(resolve => {
        const opening = window.indexedDB.open(name);
        opening.onsuccess = () => {
          const reading = opening.result.transaction('entries').objectStore('entries').getAll();
          reading.onsuccess = () => resolve(reading.result.join(''));
        };
      }),
    `wellhead.member-${member.memberId}`,
  );
}

async function invite(phone, email) {
  await phone.tap('Invite someone');
  await phone.fill({ Email: email });
  await phone.tap('Send invite');
}

async function changeRole(phone, roleName) {
  await phone.tap(/Technician|Mechanic|Office/);
  await phone.page.getByRole('radio', { name: roleName }).click();
  await phone.tap('Change role');
  await expect(phone.getButton('Change role')).toBeHidden();
}

async function signUp(phone, backend, email) {
  await phone.launch();
  await phone.tap('Create an account');
  await phone.fill({ 'Your name': 'Tessa Boyd', Email: email, Password: 'a long password' });
  await phone.tap('Continue');
  await phone.fill({ '6-digit code': await backend.readCode(email, 2) });
  await phone.tap('Continue');
  await phone.tapText('Authenticator app');
  await phone.tap('Continue');
  await submitCode(phone, new TOTP({ secret: await readSetupKey(phone) }).generate());
  await phone.tap('I saved them');
}

test('acceptance 11: with 2 seats and 2 active members, a third invite fails with "No seats left"', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await backend.createMember(owner, 'tech');
  await setSeats(backend, owner, 2);
  await phone.launch(owner);
  await openTeam(phone);
  await expect(phone.getText('2 of 2')).toBeVisible();

  await invite(phone, 'third@example.com');

  await expect(phone.getText('No seats left')).toBeVisible();
  await expect(phone.getField('Email')).toHaveValue('third@example.com');
});

test('a full plan leads from the invite form to the web account', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await setSeats(backend, owner, 1);
  await phone.launch(owner);
  await openTeam(phone);
  await phone.tap('Invite someone');

  const opening = phone.page.context().waitForEvent('page');
  await phone.tap(/Add seats/);

  await expect((await opening).getByRole('heading', { name: 'Manage your plan' })).toBeVisible();
});

test('an invited person signs up, is led to join, and appears on the team', async ({
  phone,
  openPhone,
  backend,
}) => {
  const email = `${randomUUID()}@example.com`;
  await phone.launch(await backend.createOwner());
  await openTeam(phone);
  await invite(phone, email);
  await expect(phone.getText('1 member · 1 invite waiting')).toBeVisible();
  const code = await readInviteCode(backend, email);
  const newPhone = await openPhone();

  await signUp(newPhone, backend, email);
  await expect(newPhone.getText('Invited you as Technician')).toBeVisible();
  await newPhone.fill({ 'Invite code': code });
  await newPhone.tap('Join company');

  await expect(newPhone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await phone.restart();
  await openTeam(phone);
  await expect(phone.getText('Tessa Boyd')).toBeVisible();
  await expect(phone.getText('2 members')).toBeVisible();
});

test('an invite is sent again and then revoked, which frees its seat', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const { email } = await owner.call('POST', '/invites', {
    email: `${randomUUID()}@example.com`,
    role: 'office',
  });
  await phone.launch(owner);
  await openTeam(phone);

  await phone.tapText(email);
  await phone.tap(/Send again/);
  await backend.readLatestMessage(email, 2);
  await phone.tapText(email);
  await phone.tap(/Revoke invite/);

  await expect(phone.getText('1 of 3')).toBeVisible();
});

test('the role sheet reopens without its previous error', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await backend.createMember(owner, 'tech', 'Cody Marsh');
  await phone.launch(owner);
  await openTeam(phone);
  await phone.tapText('Cody Marsh');
  await phone.setOffline(true);
  const sheet = phone.page.getByRole('dialog');
  await phone.tap(/Technician/);
  await sheet.getByRole('radio', { name: /Office/ }).click();
  await phone.tap('Change role');
  await expect(sheet.getByRole('alert')).toBeVisible();
  await phone.tap('Close');
  await expect(sheet).toBeHidden();

  await phone.tap(/Technician/);
  await sheet.getByRole('radio', { name: /Office/ }).click();

  await expect(sheet.getByRole('alert')).toBeHidden();
});

test('after a role change the phone gains and loses tabs and records', async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'mechanic', 'Walt Hughes');
  await owner.create('/price-items', {
    name: 'Pressure switch',
    unit: 'each',
    priceCents: 4800,
    taxable: true,
  });
  const memberPhone = await openPhone();
  const moneyTab = memberPhone.page.getByRole('tab', { name: 'Money' });
  await memberPhone.launch(member);
  await expect(moneyTab).toBeHidden();
  await phone.launch(owner);
  await openTeam(phone);
  await phone.tapText('Walt Hughes');

  await changeRole(phone, /Office/);
  await memberPhone.restart();

  await expect(moneyTab).toBeVisible();
  await expect.poll(() => readStoredText(memberPhone, member)).toContain('Pressure switch');

  await changeRole(phone, /Mechanic/);
  await memberPhone.restart();

  await expect(moneyTab).toBeHidden();
  await expect.poll(() => readStoredText(memberPhone, member)).not.toContain('Pressure switch');
});

test("an owner sets a member's crew", async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'tech', 'Cody Marsh');
  const crew = await owner.create('/crews', { name: 'Crew 2', color: '#1679A3' });
  await phone.launch(owner);
  await openTeam(phone);
  await phone.tapText('Cody Marsh');

  await phone.tapText('No crew');
  await phone.tapText('Crew 2');

  await expect
    .poll(async () => (await owner.call('GET', `/members/${member.memberId}`)).crewId)
    .toBe(crew.id);
});

test('the office reads the team and cannot change it', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await backend.createMember(owner, 'tech', 'Cody Marsh');
  await phone.launch(await backend.createMember(owner, 'office'));

  await openTeam(phone);
  await expect(phone.getButton('Invite someone')).toBeHidden();
  await phone.tapText('Cody Marsh');

  await expect(phone.getText('Role and crew')).toBeVisible();
  await expect(phone.getText('Deactivate')).toBeHidden();
});

test("a deactivated member's phone is erased, and they can start their own company", async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const member = await backend.createMember(owner, 'tech', 'Cody Marsh');
  await createCustomerWithWell(owner);
  const memberPhone = await openPhone();
  await memberPhone.launch(member);
  await expect.poll(() => readStoredText(memberPhone, member)).toContain('Dana Whitfield');
  await phone.launch(owner);
  await openTeam(phone);
  await phone.tapText('Cody Marsh');

  await phone.tapText('Deactivate');
  await phone.tap('Deactivate');
  await expect(phone.getButton('Reactivate')).toBeVisible();
  await memberPhone.page.reload();

  await expect(memberPhone.getText('Your access to this company has ended.')).toBeVisible();
  await expect.poll(() => readStoredText(memberPhone, member)).toBe('');
  await signInBySms(memberPhone, backend, member);
  await memberPhone.fill({ 'Company name': 'Marsh Wells' });
  await memberPhone.tap('Create company');
  await expect(memberPhone.getText('Step 1 of 3')).toBeVisible();
});
