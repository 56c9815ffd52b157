import { test } from '../support/fixtures';
import {
  fillHomeRequest,
  openCheckupsDue,
  openHomeSession,
  requestHomeCode,
  sendHomeRequest,
  signInNewHomeowner,
  turnOffConnect,
} from '../support/homeowners';
import { openWell } from '../support/phone';

test('homeowner app', async ({ page, backend, capture }) => {
  const { companyId } = await backend.openDemoSession('ray');
  const email = 'danawhitfield@example.com';
  await page.goto(`/home/${companyId}/`);
  await capture('homeowners-01-sign-in', page);
  await requestHomeCode(page, companyId, email);
  await page.getByLabel('Code', { exact: true }).waitFor();
  await capture('homeowners-02-code', page);
  await openHomeSession(page, backend, companyId, email);
  await capture('homeowners-03-home', page);
  await page.getByRole('link', { name: 'History' }).click();
  await capture('homeowners-04-history', page);
  await page.goBack();
  await page.getByRole('link', { name: 'House well' }).click();
  await capture('homeowners-05-well', page);
  await fillHomeRequest(page, 'Nothing at the kitchen tap since this morning.');
  await capture('homeowners-06-new-request', page);
  await page.goto(`/home/${companyId}/offline`);
  await capture('homeowners-07-offline', page);
});

test('request, and the add-on turned off', async ({ phone, openPhone, backend, capture }) => {
  const owner = await backend.createOwner();
  const name = 'Hill Country Water Well Drilling & Pump Service';
  await owner.call('PATCH', '/company', { name, phone: '(512) 555-0100' });
  const { page } = await openPhone();
  await signInNewHomeowner(page, backend, owner);
  await sendHomeRequest(page, 'Nothing at the kitchen tap since this morning.');
  await capture('homeowners-08-request', page);
  await turnOffConnect(backend, owner);
  await page.getByRole('link', { name: 'Back to home' }).click();
  await capture('homeowners-09-read-only', page);
  await phone.launch(owner);
  await phone.tap(/Nothing at the kitchen tap/);
  await capture('homeowners-10-office-request');
  await phone.tap('Back');
  await openCheckupsDue(phone);
  await capture('homeowners-11-connect-off');
});

test('office', async ({ phone, backend, capture }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.openTab('Customers');
  await capture('homeowners-12-badge');
  await openWell(phone);
  await phone.getText(/^Next checkup/).scrollIntoViewIfNeeded();
  await capture('homeowners-13-well-care');
  await phone.tap('Edit');
  await capture('homeowners-14-well-care-editor');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.getButton('Unlink').scrollIntoViewIfNeeded();
  await capture('homeowners-15-link');
  await phone.tap('Send again');
  await capture('homeowners-16-invite');
  await phone.tap('Back');
  await openCheckupsDue(phone);
  await capture('homeowners-17-checkups');
});
