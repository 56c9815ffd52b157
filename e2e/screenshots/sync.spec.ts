import { createCustomerWithWell } from '../support/backend';
import { getCompanyDate } from '../support/board';
import { test } from '../support/fixtures';
import { addJobNote, addJobPhoto } from '../support/jobs';
import { storeSession } from '../support/phone';

const isPull = url => url.pathname === '/sync';

test('the first download', async ({ phone, backend, capture }) => {
  await storeSession(phone.page, await backend.createOwner());
  const heldRoute = new Promise(resolve => phone.page.route(isPull, resolve));
  await phone.page.goto('/');
  await phone.getText('Downloading your records').waitFor();
  await capture('sync-download');
  await phone.page.route(isPull, route => route.abort());
  await (await heldRoute).abort();
  await phone.getText(/The download stopped/).waitFor();
  await capture('sync-download-failed');
});

test('queued and rejected changes', async ({ phone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { site } = await createCustomerWithWell(owner);
  const title = 'No water at the stock tanks or the bunkhouse';
  const job = await owner.create('/jobs', { siteId: site.id, title, date: getCompanyDate() });
  await phone.launch(await backend.createMember(owner, 'tech', 'Cody Marsh'));
  await phone.openTab('More');
  await capture('sync-more-technician');
  await phone.tapText('Sync');
  await capture('sync-empty');
  await phone.openTab('Today');
  await phone.setOffline(true);
  await phone.tap('Open job');
  await phone.tap('Start job');
  await addJobNote(phone, 'The wire is chafed through at 140 ft. Spliced it and added two guards.');
  await addJobPhoto(phone);
  await phone.getButton('Photo 1 of 1').waitFor();
  await phone.tap(/Offline/);
  await capture('sync-queued');
  await owner.call('POST', `/jobs/${job.id}/cancel`);
  await phone.setOffline(false);
  await phone.getText(/This job was cancelled/).waitFor();
  await capture('sync-rejected');
  await phone.tap('Discard');
  await capture('sync-discard');
  await phone.tap('Close');
  await phone.openTab('More');
  await phone.tap('Back');
  await phone.tap('Sign out');
  await capture('sync-sign-out');
});
