import { randomUUID } from 'node:crypto';
import { enterPin, openSettings, turnOnAppLock } from './support/appLock';
import { expect, test } from './support/fixtures';
import {
  createKioskCompany,
  launchKiosk,
  listShifts,
  openKioskSetup,
  ownerPin,
  restartKiosk,
  submitKioskSetup,
  submitMemberPin,
  techPin,
  waitForNames,
} from './support/kiosk';
import { openTeam } from './support/team';

async function clockInOffline(phone) {
  await phone.setOffline(true);
  await submitMemberPin(phone, 'Cody Marsh', techPin);
  await phone.tap('Clock in');
  await phone.tap('Back to names');
}

test('acceptance 10: a technician who is clocked in is offered Clock out at the kiosk', async ({
  phone,
  backend,
}) => {
  const { owner, tech } = await createKioskCompany(backend);
  await launchKiosk(phone, backend, owner);
  await tech.call('POST', `/shifts/${randomUUID()}/clock-in`, { at: new Date().toISOString() });

  await submitMemberPin(phone, 'Cody Marsh', techPin);

  await expect(phone.getButton('Clock out')).toBeVisible();
  await expect(phone.getButton('Clock in')).toBeHidden();
  await phone.tap('Clock out');
  await waitForNames(phone);
  await expect
    .poll(() => listShifts(backend, tech))
    .toMatchObject([{ source: 'phone', closed: true }]);
});

test('an offline kiosk keeps its events across a restart, and sends them later', async ({
  phone,
  backend,
}) => {
  const { owner, tech } = await createKioskCompany(backend);
  await launchKiosk(phone, backend, owner);
  await clockInOffline(phone);

  await restartKiosk(phone);
  await submitMemberPin(phone, 'Cody Marsh', techPin);
  await phone.tap('Clock out');
  await expect(phone.getText('2 clock times are saved here, waiting to be sent.')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => listShifts(backend, tech))
    .toMatchObject([{ source: 'kiosk', closed: true }]);
});

test("leaving needs an owner's PIN, and ends at sign-in", async ({ phone, backend }) => {
  const { owner } = await createKioskCompany(backend);
  await launchKiosk(phone, backend, owner);

  await phone.tap('Leave kiosk mode');
  await enterPin(phone, techPin);
  await expect(phone.getText('Wrong PIN. 4 tries left.')).toBeVisible();
  await restartKiosk(phone);
  await phone.tap('Leave kiosk mode');
  await enterPin(phone, ownerPin);

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect((await owner.call('GET', '/kiosks')).kiosks).toEqual([]);
});

test('an owner sets a PIN and starts a kiosk, which their app lock does not cover', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await phone.launch(owner);
  await openSettings(phone);
  await turnOnAppLock(phone, '9999');
  await phone.tap('Back');
  await phone.tapText('Use this device as a kiosk');

  await phone.tapText('Set PIN');
  await enterPin(phone, ownerPin);
  await enterPin(phone, ownerPin);
  await submitKioskSetup(phone);
  await restartKiosk(phone);

  await submitMemberPin(phone, 'Olive Owner', ownerPin);
  await expect(phone.getButton('Clock in')).toBeVisible();
});

test("an owner's reset replaces a member's PIN", async ({ phone, openPhone, backend }) => {
  const { owner } = await createKioskCompany(backend);
  await launchKiosk(phone, backend, owner);
  const ownerPhone = await openPhone();
  await ownerPhone.launch(owner);
  await openTeam(ownerPhone);
  await ownerPhone.tapText('Cody Marsh');

  await ownerPhone.tapText('Reset kiosk PIN');
  await enterPin(ownerPhone, '8642');
  await enterPin(ownerPhone, '8642');
  await expect(ownerPhone.getText('Kiosk PIN saved')).toBeVisible();

  await submitMemberPin(phone, 'Cody Marsh', '8642');
  await expect(phone.getButton('Clock in')).toBeVisible();
});

test('a revoked kiosk returns to sign-in, and an owner who signs in sends its events', async ({
  phone,
  openPhone,
  backend,
}) => {
  const { owner, tech } = await createKioskCompany(backend);
  await launchKiosk(phone, backend, owner);
  await clockInOffline(phone);
  const ownerPhone = await openPhone();
  await ownerPhone.launch(owner);
  await openKioskSetup(ownerPhone);

  await ownerPhone.tap('Turn off Shop door');
  await ownerPhone.tap('Turn off');
  await expect(ownerPhone.getText('No device is a kiosk yet.')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.getText(/This kiosk was turned off/)).toBeVisible();
  await phone.launch(owner);

  await expect.poll(() => listShifts(backend, tech)).toMatchObject([{ source: 'kiosk' }]);
});

test("a deactivated member's phone sends its clock events, flagged, before it signs out", async ({
  phone,
  backend,
}) => {
  const { owner, tech } = await createKioskCompany(backend);
  await phone.launch(tech);
  await phone.setOffline(true);
  await phone.tap('Clock in');
  await owner.call('POST', `/members/${tech.memberId}/deactivate`);

  await phone.setOffline(false);

  await expect(phone.getText('Your access to this company has ended.')).toBeVisible();
  expect(await listShifts(backend, tech)).toMatchObject([{ source: 'phone', flagged: true }]);
});
