import { randomUUID } from 'node:crypto';
import { createCustomerWithWell } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  fillHomeRequest,
  openCheckupsDue,
  requestHomeCode,
  sendHomeRequest,
  signInNewHomeowner,
  submitHomeCode,
} from './support/homeowners';
import { openWell } from './support/phone';

test("a homeowner's request reaches the office, becomes a job and enters their history", async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const { page } = await openPhone();
  await signInNewHomeowner(page, backend, owner);
  await phone.launch(owner);

  await sendHomeRequest(page, 'The taps are dry');
  await phone.tap(/The taps are dry/);
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
  await phone.tap(/job$/);
  await phone.tap('Book job');
  await expect.poll(async () => (await owner.call('GET', '/jobs')).items).toHaveLength(1);
  await page.reload();
  await expect(page.locator('[aria-current=step]')).toContainText('Scheduled');
  const [job] = (await owner.call('GET', '/jobs')).items;
  await owner.call('POST', `/jobs/${job.id}/complete`);

  await page.getByRole('link', { name: 'Back to home' }).click();
  await page.getByRole('link', { name: 'History' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/No water/, /The taps are dry.*Done/s]);
});

test("a homeowner cannot read another customer's well or photo", async ({ openPhone, backend }) => {
  const owner = await backend.createOwner();
  const neighborPage = (await openPhone()).page;
  const { well } = await signInNewHomeowner(neighborPage, backend, owner);
  await sendHomeRequest(neighborPage, 'The taps are dry');
  const photoPath = await neighborPage.getByAltText('Photo 1').getAttribute('src');
  const { page } = await openPhone();
  await signInNewHomeowner(page, backend, owner);

  const wellResponse = await page.goto(`/home/${owner.companyId}/wells/${well.id}`);
  const photoResponse = await page.goto(photoPath);

  expect([wellResponse.status(), photoResponse.status()]).toEqual([404, 404]);
});

test('the office invites a customer, sees them linked, and unlinks them', async ({
  phone,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await createCustomerWithWell(owner);
  const email = `${randomUUID()}@example.com`;
  const { page } = await openPhone();
  await phone.launch(owner);
  await phone.openTab('Customers');
  await phone.tapText('Dana Whitfield');

  await phone.tap('Invite to the app');
  await phone.page.getByRole('radio', { name: 'Email' }).click();
  await phone.fill({ Email: email });
  await phone.tap('Send invite');
  await expect(phone.getText('Invited')).toBeVisible();
  await requestHomeCode(page, owner.companyId, email);
  await submitHomeCode(page, backend, email);
  await expect(phone.getText('Linked')).toBeVisible();
  await phone.tap('Unlink');
  await expect(phone.getText('Unlink Dana Whitfield?')).toBeVisible();
  await phone.tap('Unlink');
  await expect(phone.getButton('Invite to the app')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a checkup that is set up offline is listed and becomes a job', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  const { well } = await createCustomerWithWell(owner);
  await phone.launch(owner);
  await openWell(phone);
  await phone.setOffline(true);

  await phone.tap('Set up');
  await phone.pickDateTime('Next checkup', '2020-05-11');
  await phone.tap('Save');
  await openCheckupsDue(phone);
  await phone.tap('Create job');
  await phone.tap('Back');

  await expect(phone.getText('No checkups due')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(async () => (await owner.call('GET', '/jobs')).items)
    .toMatchObject([{ title: 'Well checkup', wellId: well.id }]);
});

test('a request sent while offline keeps what was typed', async ({ page, context, backend }) => {
  await signInNewHomeowner(page, backend, await backend.createOwner());
  await fillHomeRequest(page, 'The taps are dry');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(page.getByLabel('What’s going on?')).toHaveValue('The taps are dry');
});

test('the homeowner app opens its offline page with no network', async ({
  page,
  context,
  backend,
}) => {
  await page.goto(`/home/${(await backend.createOwner()).companyId}/`);
  await page.waitForFunction(() => window.navigator.serviceWorker.controller !== null);
  await context.setOffline(true);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
});
