import { expect, test } from 'vitest';
import { readLatestCode } from '../../../test/accounts';
import {
  createHomeBrowser,
  createInvitedHomeowner,
  createSignedInHomeowner,
  inviteCustomer,
} from '../../../test/homeowners';
import { createOwner } from '../../../test/members';
import { createCustomer } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { createWebBrowser } from '../../../test/webBrowser';
import { changeAddOn } from '../plans/planChanges';

const server = await startTestServer();
const owner = await createOwner(server);

async function startSignIn() {
  const { browser, email } = await createInvitedHomeowner(server, owner);
  const hiddenFields = await browser.requestCode(email);
  return { browser, form: { ...hiddenFields, code: await readLatestCode(server, email) } };
}

async function isSignedIn(browser) {
  return (await browser.openPage()).status === 200;
}

test("an invite links to the app under the contractor's name", async () => {
  const { email } = await createInvitedHomeowner(server, owner);

  const [message] = await server.readMessages(email);

  expect(message.senderName).toBe('Test Wells');
  expect(message.text).toContain(`https://wellhead.example/home/${owner.companyId}/`);
});

test('a phone number signs in under any spelling', async () => {
  await inviteCustomer(owner, (await createCustomer(owner)).id, '(512) 555-0142', 'text');
  const browser = createHomeBrowser(server, owner.companyId);
  const form = await browser.requestCode('512.555.0142');

  await browser.submitForm('code', { ...form, code: await readLatestCode(server, '+15125550142') });

  expect(await isSignedIn(browser)).toBe(true);
});

test('two customers cannot share a recipient', async () => {
  const { email } = await createInvitedHomeowner(server, owner);

  const response = await inviteCustomer(
    owner,
    (await createCustomer(owner)).id,
    email.toUpperCase(),
  );

  expect(response.body.fieldErrors).toMatchObject([{ code: 'linked_to_other_customer' }]);
});

test('an unknown address gets the same page as a known one, and no mail', async () => {
  const { browser, email } = await createInvitedHomeowner(server, owner);
  const readPage = async contactText =>
    (await browser.submitForm('sign-in', { contactText })).text
      .replaceAll(contactText, '')
      .replace(/name="challengeToken" value="[^"]+"/, '');

  const unknownPage = await readPage('nobody@example.com');

  expect(unknownPage).toBe(await readPage(email));
  expect(await server.readMessages('nobody@example.com')).toEqual([]);
});

test('a code works once', async () => {
  const { browser, form } = await startSignIn();
  await browser.submitForm('code', form);

  const page = await createHomeBrowser(server, owner.companyId).submitForm('code', form);

  expect(page.status).toBe(401);
});

test('an expired code is refused', async () => {
  const { browser, form } = await startSignIn();
  await server.database.updateTable('homeownerCodes').set({ expiresAt: '2020-01-01' }).execute();

  expect((await browser.submitForm('code', form)).status).toBe(401);
});

test('the right code is refused after five wrong ones', async () => {
  const { browser, form } = await startSignIn();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await browser.submitForm('code', { ...form, code: '0' });
  }

  expect((await browser.submitForm('code', form)).status).toBe(429);
});

test('a code is refused under another address', async () => {
  const { browser, form } = await startSignIn();

  const page = await browser.submitForm('code', { ...form, contactText: 'other@example.com' });

  expect(page.status).toBe(401);
});

test("the session cookie is sent only to the company's app", async () => {
  const { sessionCookie } = await createSignedInHomeowner(server, owner);

  expect(sessionCookie).toMatch(
    new RegExp(`Path=/home/${owner.companyId};.*HttpOnly; Secure; SameSite=Lax`),
  );
});

test("a session opens no staff route and no other company's app", async () => {
  const { sessionToken } = await createSignedInHomeowner(server, owner);
  const otherOwner = await createOwner(server);
  const browser = createWebBrowser(server, { wellhead_session: sessionToken });

  const responses = [
    await server.createClient(sessionToken).get('/customers'),
    await browser.openPage('/web'),
    await browser.openPage(`/home/${otherOwner.companyId}/`),
  ];

  expect(responses.map(response => response.status)).toEqual([401, 303, 303]);
});

test('unlinking ends the session, and a new invite does not revive it', async () => {
  const { browser, customerId, email } = await createSignedInHomeowner(server, owner);

  await owner.api.delete(`/customers/${customerId}/homeowner-link`).expect(204);
  await inviteCustomer(owner, customerId, email).expect(200);

  expect(await isSignedIn(browser)).toBe(false);
});

test('inviting another recipient ends the session', async () => {
  const { browser, customerId } = await createSignedInHomeowner(server, owner);

  await inviteCustomer(owner, customerId, 'buyer@example.com').expect(200);

  expect(await isSignedIn(browser)).toBe(false);
});

test('sending the invite again keeps the session', async () => {
  const { browser, customerId, email } = await createSignedInHomeowner(server, owner);

  await inviteCustomer(owner, customerId, email).expect(200);

  expect(await isSignedIn(browser)).toBe(true);
});

test('an archived customer has no access', async () => {
  const { browser, customerId } = await createSignedInHomeowner(server, owner);

  await owner.api.delete(`/customers/${customerId}`);

  expect(await isSignedIn(browser)).toBe(false);
});

test('signing out ends the session on the server', async () => {
  const { browser, sessionToken } = await createSignedInHomeowner(server, owner);

  await browser.submitForm('sign-out');

  const oldBrowser = createWebBrowser(server, { wellhead_session: sessionToken });
  expect((await oldBrowser.openPage(`/home/${owner.companyId}/`)).status).toBe(303);
});

test('without Connect, an invite is refused and unlinking still works', async () => {
  const lapsedOwner = await createOwner(server);
  const { customerId, email } = await createInvitedHomeowner(server, lapsedOwner);
  await changeAddOn(server.services, lapsedOwner, { addOn: 'connect', isEnabled: false });

  const invite = await inviteCustomer(lapsedOwner, customerId, email);
  const unlink = await lapsedOwner.api.delete(`/customers/${customerId}/homeowner-link`);

  expect([invite.body.code, unlink.status]).toEqual(['connect_required', 204]);
});
