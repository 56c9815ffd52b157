import { enterPin } from '../support/appLock';
import { test } from '../support/fixtures';
import {
  createKioskCompany,
  launchKiosk,
  openKioskSetup,
  ownerPin,
  setKioskPin,
  techPin,
} from '../support/kiosk';

test('kiosk', async ({ phone, openPhone, backend, capture }) => {
  const { owner } = await createKioskCompany(backend);
  await backend.createMember(owner, 'mechanic', 'Bartholomew Featherstonehaugh-Villanueva III');
  await launchKiosk(phone, backend, owner);
  await capture('kiosk-names');
  await phone.tapText('June Alvarez');
  await capture('kiosk-no-pin');
  await phone.tap('Back to names');
  await phone.setOffline(true);
  await phone.tapText('Cody Marsh');
  await phone.tap('1');
  await phone.tap('3');
  await capture('kiosk-pin');
  await enterPin(phone, techPin.slice(2));
  await capture('kiosk-offer');
  await phone.tap('Clock in');
  await capture('kiosk-recorded');
  await phone.getButton('Leave kiosk mode').waitFor();
  await capture('kiosk-offline');
  await phone.tap('Leave kiosk mode');
  await enterPin(phone, ownerPin);
  await capture('kiosk-exit-unsent');

  const ownerPhone = await openPhone();
  await ownerPhone.launch(owner);
  await openKioskSetup(ownerPhone);
  await capture('kiosk-setup', ownerPhone.page);
  await ownerPhone.tap('Turn off Shop door');
  await capture('kiosk-revoke', ownerPhone.page);
});

test('a large team with two owners', async ({ phone, backend, capture }) => {
  const { owner } = await createKioskCompany(backend);
  await setKioskPin(await backend.createMember(owner, 'owner', 'Ray Dalton'), ownerPin);
  for (const name of ['Ana Ruiz', 'Ben Cole', 'Luis Ortega', 'Sam Tate', 'Walt Hughes']) {
    await backend.createMember(owner, 'tech', name);
  }
  await launchKiosk(phone, backend, owner);
  await capture('kiosk-search');
  await phone.tap('Leave kiosk mode');
  await capture('kiosk-owners');
  await phone.tap(/Ray Dalton/);
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPin(phone, '0000');
    await phone.getText(new RegExp(`${remainingCount} (try|tries) left`)).waitFor();
  }
  await enterPin(phone, '0000');
  await phone.getText(/Too many wrong PINs/).waitFor();
  await capture('kiosk-locked-out');
});

test('a member who is deactivated at the PIN pad', async ({ phone, backend, capture }) => {
  const { owner, tech } = await createKioskCompany(backend);
  await launchKiosk(phone, backend, owner);
  await phone.setOffline(true);
  await phone.tapText('Cody Marsh');
  await owner.call('POST', `/members/${tech.memberId}/deactivate`);
  await phone.setOffline(false);
  await phone.getText('This name is no longer on the kiosk').waitFor();
  await capture('kiosk-name-removed');
});

test('a kiosk whose first sync fails', async ({ phone, backend, capture }) => {
  const { owner } = await createKioskCompany(backend);
  await phone.launch(owner);
  await phone.page.route('**/kiosk/sync', route => route.abort());
  await openKioskSetup(phone);
  await phone.fill({ 'Kiosk name': 'Shop door' });
  await phone.tap('Start kiosk');
  await phone.getText(/needs a connection once/).waitFor();
  await capture('kiosk-no-roster');
});

test('kiosk setup with no owner PIN', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await openKioskSetup(phone);
  await phone.tap('Start kiosk');
  await capture('kiosk-setup-no-pin');
  await phone.tapText('Set PIN');
  await capture('kiosk-set-pin');
});
