import { es } from '../../i18n/es';
import { getChoice } from '../support/equipment';
import { test } from '../support/fixtures';
import { photoFile } from '../support/jobs';
import { createLongNamedWell, longNames } from '../support/longNames';
import { openWell } from '../support/phone';

test.describe('the demo company', () => {
  test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

  test('well history', async ({ phone, capture }) => {
    await openWell(phone);
    await phone.getText('Annual checkup').scrollIntoViewIfNeeded();
    await capture('equipment-01-history');
    await phone.tap(/SN F0931877/);
    await capture('equipment-02-detail');
    await phone.tap('More actions');
    await capture('equipment-03-menu');
    await phone.tap('Delete');
    await phone.getText('Delete this item?').waitFor();
    await capture('equipment-04-delete');
    await phone.tap('Cancel');
    await phone.tap('More actions');
    await phone.tap('Edit equipment');
    await phone.getField('Serial number').waitFor();
    await capture('equipment-05-editor');
  });

  test('in/out sheet', async ({ phone, capture }) => {
    await openWell(phone);
    await phone.setOffline(true);
    await phone.tap('In / out');
    await getChoice(phone, /^Grundfos$/).click();
    await phone.fill({ 'Serial number': 'K2719044' });
    await phone.tap('Save');
    await capture('equipment-06-duplicate');
    await phone.fill({ 'Serial number': 'K1808311' });
    await getChoice(phone, /^10S10-15$/).click();
    await phone.getButton('Add a photo of the label').scrollIntoViewIfNeeded();
    await capture('equipment-07-ratings');
    await getChoice(phone, 'Coming out').click();
    await capture('equipment-08-out');
    await phone.tap(/^Why it came out/);
    await capture('equipment-09-reasons');
    await phone.tap('Ran dry');
    await phone.getButton('Ran dry').waitFor({ state: 'hidden' });
    await phone.tap('Close');
    await capture('equipment-10-discard');
  });

  test('serial search', async ({ phone, capture }) => {
    await phone.openTab('Customers');
    await phone.page.getByRole('searchbox').fill('k27');
    await capture('equipment-11-search');
  });

  test('empty well', async ({ phone, capture }) => {
    await openWell(phone, 'Priya Nair');
    await phone.tap('In / out');
    await getChoice(phone, 'Wire').click();
    await capture('equipment-12-existing');
    await phone.tap(/^Job: /);
    await capture('equipment-13-jobs');
    await phone.tap('New job for today');
    await phone.tap('Scan the serial');
    await capture('equipment-14-scanner');
  });

  test('job', async ({ phone, capture }) => {
    await openWell(phone);
    await phone.tap(/No water, pull pump/);
    await phone.getButton('Log equipment').scrollIntoViewIfNeeded();
    await capture('equipment-15-job');
  });
});

test('long names and a label photo', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { well } = await createLongNamedWell(owner);
  await owner.create('/equipment', {
    wellId: well.id,
    type: 'pump',
    make: 'Franklin Electric',
    model: 'SSI 1250 Series 12-stage turbine',
    serial: '23K14-28-04417C-0098',
    flowGpm: 1250,
    hp: 450,
    volts: 2300,
    phase: 'three',
    settingDepthFt: 1380.5,
  });
  await phone.launch(owner);
  await openWell(phone, longNames.customer, longNames.well);
  await capture('equipment-16-long-well');
  await phone.tap(/SN 23K14/);
  await phone.tap('More actions');
  await phone.tap('Edit equipment');
  await phone.tap('Add a photo of the label');
  await phone.pickImage(() => phone.tap('Take a photo'), photoFile);
  await phone.getButton('Change').waitFor();
  await phone.tap('Save');
  await phone.getText('History').waitFor();
  await capture('equipment-17-long-detail');
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('a pulled item', async ({ phone, backend, capture }) => {
    await phone.launch(await backend.openDemoSession('ray'));
    await phone.openTab(es.common.tabs.customers);
    await capture('equipment-18-spanish-customers');
    await phone.page.getByRole('searchbox').fill('F0931877');
    await phone.tap(/F0931877/);
    await phone.tap(/Goulds.*F0931877/);
    await capture('equipment-19-spanish-detail');
    await phone.tap(es.common.moreActions);
    await phone.tap(es.equipment.detail.edit);
    await phone.getField(es.equipment.fields.serial).waitFor();
    await capture('equipment-20-spanish-editor');
  });
});
