import { enterPin, leaveAppFor, openSettings, turnOnAppLock } from './support/appLock';
import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import { addJobPhoto } from './support/jobs';

test('an open photo is hidden until the app is unlocked', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  const { site } = await createCustomerWithWell(owner);
  const job = await owner.create('/jobs', { siteId: site.id, title: 'No water' });
  await owner.call('POST', `/jobs/${job.id}/start`);
  await phone.launch(owner);
  await openSettings(phone);
  await turnOnAppLock(phone, '4829');
  await phone.openTab('Today');
  await phone.tap('Open job');
  await addJobPhoto(phone);
  await phone.tap('Photo 1 of 1');
  const viewerHeading = phone.page.getByRole('heading', { name: 'Photo 1 of 1' });
  await expect(viewerHeading).toBeVisible();

  await leaveAppFor(phone, 5);
  await expect(phone.getText('Enter your PIN')).toBeVisible();

  await expect(viewerHeading).toBeHidden();
  await enterPin(phone, '4829');
  await expect(viewerHeading).toBeVisible();
});
