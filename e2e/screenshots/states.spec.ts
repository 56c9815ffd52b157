import { createCustomerWithWell } from '../support/backend';
import { createWellWithJob, logItem } from '../support/equipment';
import { test } from '../support/fixtures';
import { openWell } from '../support/phone';

/** The screens that load from the server, by their title in Settings. */
const onlineScreens = {
  security: 'Two-step and account',
  payments: 'Payments',
  kiosk: 'Use this device as a kiosk',
  import: 'Import a spreadsheet',
  export: 'Export for your bookkeeper',
};

for (const [name, title] of Object.entries(onlineScreens)) {
  test(`${name} while loading, and after a server error`, async ({ phone, backend, capture }) => {
    await phone.launch(await backend.openDemoSession('ray'));
    await phone.openTab('More');
    await phone.tap('Settings');
    const heldRoutes = [];
    await phone.page.route(
      url => !/^\/(sync|notifications|files|assets)/.test(url.pathname),
      route => heldRoutes.push(route),
    );

    await phone.tapText(title);
    await capture(`states-${name}-loading`);
    await Promise.all(heldRoutes.map(route => route.fulfill({ status: 502 })));
    await capture(`states-${name}-error`);
  });
}

test('a rejected serial', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { well } = await createWellWithJob(owner);
  await phone.launch(owner);
  await openWell(phone);
  await phone.setOffline(true);
  await logItem(phone, 'Pump', 'B200');
  await owner.create('/equipment', { wellId: well.id, type: 'pump', serial: 'B200' });
  await phone.setOffline(false);
  await phone.tap(/1 change was not saved/);
  await phone.tap('Fix');
  await capture('states-serial-correction');
});

test('a denied permission', async ({ phone, backend, capture }) => {
  await phone.page.context().grantPermissions([]);
  await phone.launch(await backend.createOwner());
  await phone.openTab('Customers');
  await phone.tap(/Add.* customer/);
  await phone.tap('Use my location');
  await phone.getText(/needs your location/).waitFor();
  await capture('states-permission-denied');
});

test('a record that a teammate deleted', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner);
  const item = await owner.create('/equipment', { wellId: well.id, type: 'tank', serial: 'T1' });
  await phone.launch(owner);
  await openWell(phone);
  await phone.tap(/SN T1/);
  await owner.call('DELETE', `/equipment/${item.id}`);
  await phone.getButton('Go back').waitFor();
  await capture('states-missing');
});

test('a screen that the new role may not open', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const office = await backend.createMember(owner, 'office');
  await phone.launch(office);
  await phone.openTab('More');
  await phone.tapText('Timesheets');
  await owner.call('PUT', `/members/${office.memberId}/role`, { role: 'tech' });
  await phone.getButton('Go back').waitFor();
  await capture('states-forbidden');
});

test('storage that cannot be read', async ({ phone, capture }) => {
  await phone.page.addInitScript(() => {
    const openDatabase = window.indexedDB.open.bind(window.indexedDB);
    window.indexedDB.open = name => {
      if (name === 'wellhead.device') {
        throw new Error('The device storage is unavailable');
      }
      return openDatabase(name);
    };
  });
  await phone.page.goto('/');
  await phone.getText('Your saved work is still on this phone.').waitFor();
  await capture('states-crash');
});
