import path from 'node:path';
import { createCustomerWithWell } from './support/backend';
import {
  createWellWithJob,
  getChoice,
  listEquipment,
  logItem,
  scanBarcode,
} from './support/equipment';
import { expect, test } from './support/fixtures';
import { openWell } from './support/phone';

const duplicateMessage = 'This serial is already installed in this well.';

async function openWellWithPump(phone, backend, serial) {
  const owner = await backend.createOwner();
  const { well, job } = await createWellWithJob(owner);
  await owner.create('/equipment', { wellId: well.id, type: 'pump', serial });
  await phone.launch(await backend.createMember(owner, 'tech'));
  await openWell(phone);
  return { owner, job };
}

test('acceptance 4: pulling A and installing B on a job shows both with dates', async ({
  phone,
  backend,
}) => {
  const { owner, job } = await openWellWithPump(phone, backend, 'A100');

  await phone.tap('In / out');
  await getChoice(phone, 'Coming out').click();
  await phone.tap('Save');
  await logItem(phone, 'Pump', 'B200');

  await expect(phone.getButton(/SN B200.*In today.*In warranty/)).toBeVisible();
  await expect(phone.getButton(/SN A100.*Out today/)).toBeVisible();
  await expect(phone.getButton(/No water.*pump out, pump in/)).toBeVisible();
  await expect
    .poll(() => listEquipment(owner))
    .toMatchObject([
      { serial: 'A100', status: 'pulled', pullJobId: job.id },
      { serial: 'B200', status: 'installed', installJobId: job.id },
    ]);
});

test('acceptance 5: adding an installed serial again is refused, even offline', async ({
  phone,
  backend,
}) => {
  await openWellWithPump(phone, backend, 'B200');
  await phone.setOffline(true);

  await phone.tap('In / out');
  await phone.fill({ 'Serial number': ' b200 ' });
  await phone.tap('Save');

  await expect(phone.getText(duplicateMessage)).toBeVisible();
  await expect(phone.getField('Serial number')).toHaveValue(' b200 ');
});

test('a replacement with a scanned serial and a label photo is sent after a restart', async ({
  phone,
  backend,
}) => {
  const { owner } = await openWellWithPump(phone, backend, 'A100');
  await phone.setOffline(true);

  await phone.tap('In / out');
  await getChoice(phone, 'Grundfos').click();
  await scanBarcode(phone, 'B200');
  await getChoice(phone, /SN A100/).click();
  await phone.tap(/^Why it came out/);
  await phone.tap('Lightning or power surge');
  await phone.fill({ Horsepower: '1 1/2', 'Setting depth': '200' });
  await phone.tap('Add a photo of the label');
  await phone.pickImage(() => phone.tap('Take a photo'), path.join(__dirname, 'files/logo.png'));
  await expect(phone.page.getByRole('img', { name: 'Photo of the label' })).toBeVisible();
  await phone.tap('Save');
  await expect(phone.getText('Pump set at')).toBeVisible();
  await phone.restart();
  await phone.setOffline(false);

  await expect
    .poll(() => listEquipment(owner))
    .toMatchObject([
      { serial: 'A100', status: 'pulled', failureReason: 'lightning' },
      { serial: 'B200', make: 'Grundfos', hp: 1.5, photoFileId: expect.any(String) },
    ]);
});

test('pulling an unlisted item at a well with no job creates the job', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await createCustomerWithWell(owner);
  await phone.launch(owner);
  await openWell(phone);

  await phone.tap('In / out');
  await getChoice(phone, 'Coming out').click();
  await phone.fill({ 'Serial number': 'A100' });
  await phone.tap('Save');

  await expect(phone.getButton(/Pump service.*pump out/)).toBeVisible();
  await expect
    .poll(() => listEquipment(owner))
    .toMatchObject([{ status: 'pulled', installedAt: null, installJobId: null }]);
});

test('the second of two offline phones corrects its duplicate serial and keeps its other change', async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await createWellWithJob(owner);
  const secondPhone = await openPhone();
  for (const crewPhone of [phone, secondPhone]) {
    await crewPhone.launch(await backend.createMember(owner, 'tech'));
    await openWell(crewPhone);
    await crewPhone.setOffline(true);
    await logItem(crewPhone, 'Pump', 'B200');
  }
  await logItem(secondPhone, 'Tank', 'T300');
  const listSerials = async () => (await listEquipment(owner)).map(item => item.serial);

  await phone.setOffline(false);
  await expect.poll(listSerials).toEqual(['B200']);
  await secondPhone.setOffline(false);
  await secondPhone.tap(/1 change was not saved/);
  await expect(secondPhone.getText(duplicateMessage)).toBeVisible();
  expect(await listSerials()).toEqual(['B200', 'T300']);
  await secondPhone.tap('Fix');
  await expect(secondPhone.getField('Serial number')).toHaveValue('B200');
  await secondPhone.fill({ 'Serial number': 'B201' });
  await secondPhone.tap('Save');

  await expect(secondPhone.getText('Everything is sent')).toBeVisible();
  await expect.poll(listSerials).toEqual(['B200', 'B201', 'T300']);
});

test('a scanned serial finds its well in the customer search', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner);
  await owner.create('/equipment', { wellId: well.id, type: 'tank', serial: 'k2719044' });
  await phone.launch(owner);
  await phone.openTab('Customers');

  await scanBarcode(phone, 'K2719044');
  await phone.tap(/Dana Whitfield.*SN k2719044/);

  await expect(phone.getButton('In / out')).toBeVisible();
});

test('logging on a job at a site with no well adds the well to the job', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const customer = await owner.create('/customers', { name: 'Tom Baker' });
  const site = await owner.create('/sites', { customerId: customer.id, address: '1 Stage Rd' });
  const job = await owner.create('/jobs', {
    siteId: site.id,
    title: 'No water',
    date: '2020-01-06',
  });
  await phone.launch(owner);
  await phone.tapText('No water');

  await phone.tap('Log equipment');
  await phone.fill({ 'Serial number': 'B200' });
  await phone.tap('Save');

  await expect(phone.getButton(/SN B200.*In warranty/)).toBeVisible();
  await expect.poll(() => listEquipment(owner)).toHaveLength(1);
  const [item] = await listEquipment(owner);
  expect((await owner.call('GET', `/jobs/${job.id}`)).wellId).toBe(item.wellId);
});
