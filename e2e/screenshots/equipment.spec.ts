import { getChoice } from '../support/equipment';
import { test } from '../support/fixtures';
import { openWell } from '../support/phone';

test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

test('well history', async ({ phone, capture }) => {
  await openWell(phone);
  await capture('equipment-01-well');
  await phone.getText('Annual checkup').scrollIntoViewIfNeeded();
  await capture('equipment-02-history');
  await phone.tap(/SN F0931877/);
  await capture('equipment-03-detail');
  await phone.tap('More actions');
  await phone.tap('Edit equipment');
  await capture('equipment-04-editor');
});

test('in/out sheet', async ({ phone, capture }) => {
  await openWell(phone);
  await phone.setOffline(true);
  await phone.tap('In / out');
  await getChoice(phone, /^Grundfos$/).click();
  await phone.fill({ 'Serial number': 'K2719044' });
  await phone.tap('Save');
  await capture('equipment-05-duplicate');
  await phone.fill({ 'Serial number': 'K1808311' });
  await getChoice(phone, /^10S10-15$/).click();
  await phone.getButton('Add a photo of the label').scrollIntoViewIfNeeded();
  await capture('equipment-06-ratings');
  await phone.tap('Scan the serial');
  await capture('equipment-07-scanner');
  await phone.tap('Close');
  await getChoice(phone, 'Coming out').click();
  await capture('equipment-08-out');
});

test('serial search', async ({ phone, capture }) => {
  await phone.openTab('Customers');
  await phone.page.getByRole('searchbox').fill('k27');
  await capture('equipment-09-search');
});

test('empty well', async ({ phone, capture }) => {
  await openWell(phone, 'Priya Nair');
  await phone.tap('In / out');
  await getChoice(phone, 'Wire').click();
  await capture('equipment-10-existing');
});

test('job', async ({ phone, capture }) => {
  await openWell(phone);
  await phone.tap(/No water, pull pump/);
  await capture('equipment-11-job');
  await phone.getButton('Log equipment').scrollIntoViewIfNeeded();
  await capture('equipment-12-job-section');
});
