import { openDocument } from '../support/billing';
import { test } from '../support/fixtures';
import { openWell } from '../support/phone';

test.beforeEach(async ({ phone, backend }) => phone.launch(await backend.openDemoSession('ray')));

test('sharing an invoice', async ({ phone, capture }) => {
  await openDocument(phone, 'INV-0017');
  await phone.tap('Share PDF');
  await capture('documents-share');
});

test('sharing offline', async ({ phone, capture }) => {
  await openDocument(phone, 'INV-0017');
  await phone.setOffline(true);
  await capture('documents-share-offline');
  await phone.tap(/^Share PDF\. /);
  await capture('documents-share-reason');
});

test('sharing a saved sizing', async ({ phone, capture }) => {
  await openWell(phone);
  await phone.tap(/gpm at \d+ ft/);
  await capture('documents-sizing');
});
