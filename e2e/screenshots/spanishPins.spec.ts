import { es } from '../../i18n/es';
import { leaveAppFor } from '../support/appLock';
import { test } from '../support/fixtures';
import { createKioskCompany, ownerPin, techPin } from '../support/kiosk';

const { appLock, common, kiosk, settings } = es;

test.use({ locale: 'es-MX' });

async function enterPin(phone, pin) {
  for (const digit of pin) {
    await phone.tap(digit);
  }
  await phone.tap(appLock.pinPad.submit);
}

async function openSettings(phone) {
  await phone.openTab(common.tabs.more);
  await phone.tap(settings.title);
}

test('the kiosk', async ({ phone, backend, capture }) => {
  const { owner } = await createKioskCompany(backend);
  await phone.launch(await backend.createMember(owner, 'office', 'June Alvarez'));
  await openSettings(phone);
  await phone.tapText(settings.startKiosk);
  await phone.fill({ [kiosk.setup.name]: 'Puerta del taller' });
  await capture('spanish-kiosk-setup');
  await phone.tap(kiosk.setup.start);
  await phone.getText(kiosk.pickName).waitFor();
  await phone.setOffline(true);
  await phone.tapText('Cody Marsh');
  await enterPin(phone, techPin);
  await phone.getButton(kiosk.offer.in).waitFor();
  await capture('spanish-kiosk-offer');
  await phone.tap(kiosk.offer.in);
  await capture('spanish-kiosk-recorded');
  await phone.getButton(kiosk.exit.title).waitFor();
  await capture('spanish-kiosk-names');
  await phone.tap(kiosk.exit.title);
  await enterPin(phone, ownerPin);
  await phone.page.getByRole('alert').waitFor();
  await capture('spanish-kiosk-exit-unsent');
});

test('the app lock', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.createOwner());
  await openSettings(phone);
  await phone.tapText(appLock.title);
  await phone.page.getByRole('switch', { name: appLock.requirePin }).click();
  await enterPin(phone, '4829');
  await enterPin(phone, '4829');
  await phone.getText(appLock.changePin).waitFor();
  await capture('spanish-lock-settings');
  await leaveAppFor(phone, 5);
  await enterPin(phone, '0000');
  await phone.getText(/PIN incorrecto/).waitFor();
  await capture('spanish-lock-wrong');
  await phone.setOffline(true);
  await phone.tap(appLock.forgotPin);
  await capture('spanish-lock-recovery');
});
