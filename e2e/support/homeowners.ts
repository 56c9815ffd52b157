import { createHash, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createCustomerWithWell } from './backend';
import { photoFile } from './jobs';

export async function requestHomeCode(page, companyId, email) {
  await page.goto(`/home/${companyId}/`);
  await page.getByLabel('Email or mobile number').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** The invite is the first message to `email`, and the code is the second. */
export async function submitHomeCode(page, backend, email) {
  await page.getByLabel('Code', { exact: true }).fill(await backend.readCode(email, 2));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Your well care' })).toBeVisible();
}

/** Creates a linked customer of `owner`, and signs them in on `page`. */
export async function signInNewHomeowner(page, backend, owner) {
  const records = await createCustomerWithWell(owner);
  const email = `${randomUUID()}@example.com`;
  await owner.call('PUT', `/customers/${records.customer.id}/homeowner-link`, {
    method: 'email',
    recipient: email,
  });
  await requestHomeCode(page, owner.companyId, email);
  await submitHomeCode(page, backend, email);
  return records;
}

/** Skips the code, which parallel tests of one demo customer would read from the same inbox. */
export async function openHomeSession(page, backend, companyId, email) {
  const token = randomUUID();
  await backend.queryDatabase(
    `insert into homeowner_sessions (token_hash, company_id, link_id, expires_at)
     select $1, company_id, id, now() + interval '1 hour' from homeowner_links where recipient = $2`,
    [createHash('sha256').update(token).digest('hex'), email],
  );
  await page.context().addCookies([{ name: 'wellhead_session', value: token, url: page.url() }]);
  await page.goto(`/home/${companyId}/`);
}

export async function fillHomeRequest(page, message) {
  await page.getByRole('link', { name: 'Request service' }).click();
  await page.getByLabel('What’s going on?').fill(message);
  await page.getByLabel('We have no water').check();
  await page.getByLabel('Photos').setInputFiles(photoFile);
}

export async function sendHomeRequest(page, message) {
  await fillHomeRequest(page, message);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('heading', { name: 'Your request' })).toBeVisible();
}

export async function openCheckupsDue(phone) {
  await phone.openTab('More');
  await phone.tap('Checkups due');
}

export function turnOffConnect(backend, { companyId }) {
  return backend.queryDatabase(
    `update companies set plan = plan || '{"connect": false}' where id = $1`,
    [companyId],
  );
}
