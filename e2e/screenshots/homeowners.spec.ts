import { randomUUID } from 'node:crypto';
import { test } from '../support/fixtures';
import {
  fillHomeRequest,
  openCheckupsDue,
  openHomeSession,
  requestHomeCode,
  sendHomeRequest,
  signInNewHomeowner,
  submitHomeCode,
  turnOffConnect,
} from '../support/homeowners';
import { createLongNamedWell, longNames } from '../support/longNames';
import { openWell } from '../support/phone';

const longMessage =
  'The pressure has been dropping since Tuesday, and this morning the troughs were dry. ' +
  'The breaker trips as soon as we reset it.\n\nPlease call before you come: the gate is locked.';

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
  await openWell(phone);
  await phone.tap('Edit');
  await capture('homeowners-12-well-care-editor');
  await phone.tap('More actions');
  await phone.tap('Stop checkups');
  await phone.getText('Stop checkups for this well?').waitFor();
  await capture('homeowners-13-stop-checkups');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.getButton('Unlink').scrollIntoViewIfNeeded();
  await capture('homeowners-14-link');
  await phone.tap('Unlink');
  await capture('homeowners-15-unlink');
  await phone.tap('Cancel');
  await phone.tap('Send again');
  await phone.fill({ Email: 'dana@' });
  await phone.tap('Send invite');
  await phone.page.getByRole('alert').first().waitFor();
  await capture('homeowners-16-invite-error');
  await phone.tap('Back');
  await phone.tap('Discard');
  await openCheckupsDue(phone);
  await capture('homeowners-17-checkups');
});

test('long names', async ({ phone, openPhone, backend, capture }) => {
  const owner = await backend.createOwner();
  const { customer, well } = await createLongNamedWell(owner);
  await owner.call('PATCH', `/wells/${well.id}/care`, { intervalMonths: 6, dueDate: '2024-05-11' });
  await phone.launch(owner);
  await openCheckupsDue(phone);
  await capture('homeowners-18-long-checkups');
  await phone.tapText(longNames.customer);
  await phone.getButton('Create job').scrollIntoViewIfNeeded();
  await capture('homeowners-19-overdue');
  await phone.tap(/^Aaronson/);
  await phone.getButton('Invite to the app').scrollIntoViewIfNeeded();
  await capture('homeowners-20-not-invited');

  const email = `${randomUUID()}@example.com`;
  const contact = { method: 'email', recipient: email };
  await owner.call('PUT', `/customers/${customer.id}/homeowner-link`, contact);
  const { page } = await openPhone();
  await requestHomeCode(page, owner.companyId, email);
  await page.getByLabel('Code', { exact: true }).fill('12345');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('alert').waitFor();
  await capture('homeowners-21-wrong-code', page);
  await submitHomeCode(page, backend, email);
  await sendHomeRequest(page, longMessage);
  await page.getByRole('link', { name: 'Back to home' }).click();
  await capture('homeowners-22-long-home', page);
  await page.getByRole('link', { name: longNames.well }).click();
  await capture('homeowners-23-long-well', page);
  await phone.openTab('Today');
  await phone.tap(/The pressure has been/);
  await capture('homeowners-24-long-request');
});
