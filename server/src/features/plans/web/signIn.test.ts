import { expect, test } from 'vitest';
import { createSmsAccount, password, readLatestCode, signUpUser } from '../../../../test/accounts';
import { createMember, createOwner } from '../../../../test/members';
import { startTestServer } from '../../../../test/testServer';
import { createSignedInBrowser, createWebBrowser } from '../../../../test/webBrowser';
import { deleteExpiredCredentialsJob } from '../../auth/cleanupJob';
import { createCompany } from '../../company/membership';
import { createOwnerSession } from './webSessions';

const server = await startTestServer();

async function startOwnerSignIn() {
  const { email, phone, token } = await createSmsAccount(server);
  const { userId } = (await server.createClient(token).get('/account')).body;
  await createCompany(server.database, userId, { name: 'Test Wells', timeZone: 'America/Chicago' });
  const browser = createWebBrowser(server);
  const hiddenFields = await browser.submitPassword(email);
  return { browser, form: { ...hiddenFields, code: await readLatestCode(server, phone) } };
}

async function isSignedIn(browser) {
  return (await browser.openPage('/web')).status === 200;
}

function backdateSessions({ userId }, hourCount) {
  return server.database
    .updateTable('sessions')
    .set({ createdAt: new Date(Date.now() - hourCount * 60 * 60 * 1000).toISOString() })
    .where('userId', '=', userId)
    .execute();
}

test('the password and the code sign an owner in', async () => {
  const { browser, form } = await startOwnerSignIn();

  await browser.submitForm('/web/code', form);

  expect(await isSignedIn(browser)).toBe(true);
});

test('the password alone does not sign in', async () => {
  const { browser } = await startOwnerSignIn();

  expect(await isSignedIn(browser)).toBe(false);
});

test('a wrong code asks for the code again', async () => {
  const { browser, form } = await startOwnerSignIn();

  const page = await browser.submitForm('/web/code', { ...form, code: '00000' });

  expect(page.text).toContain('That code is wrong');
  expect(page.text).toContain(form.challengeToken);
});

test('the session cookie is hidden from scripts, other sites and plain HTTP', async () => {
  const { browser, form } = await startOwnerSignIn();

  const response = await browser.submitForm('/web/code', form);

  expect(response.headers['set-cookie']).toContainEqual(
    expect.stringMatching(/^wellhead_session=.*; Path=\/web; HttpOnly; Secure; SameSite=Lax$/),
  );
});

test('an account without a second step is sent to the app', async () => {
  const { email } = await signUpUser(server);

  const page = await createWebBrowser(server).submitForm('/web/sign-in', { email, password });

  expect(page.text).toContain('set up two-step sign-in');
});

test.each(['office', 'tech', 'mechanic'])('the role %s is refused', async role => {
  const member = await createMember(server, await createOwner(server), role);

  const page = await createSignedInBrowser(server, member).openPage('/web');

  expect(page.status).toBe(403);
  expect(page.text).toContain('Only an owner can manage the plan');
});

test('a session ends after 12 hours', async () => {
  const owner = await createOwner(server);
  await backdateSessions(owner, 13);

  const response = await createSignedInBrowser(server, owner).openPage('/web');

  expect(response.headers.location).toBe('/web/sign-in');
});

test.each([
  { hourCount: 11, deviceNames: ['Test phone', 'Web account'] },
  { hourCount: 13, deviceNames: ['Test phone'] },
])('after $hourCount hours the cleanup leaves $deviceNames', async ({ hourCount, deviceNames }) => {
  const owner = await createOwner(server);
  await createOwnerSession(server.services, owner.userId);
  await backdateSessions(owner, hourCount);

  await deleteExpiredCredentialsJob.run({}, server.services);

  const { devices } = (await owner.api.get('/account/security')).body;
  expect(devices.map(device => device.deviceName).sort()).toEqual(deviceNames);
});

test('signing out ends the session on the server', async () => {
  const owner = await createOwner(server);

  await createSignedInBrowser(server, owner).submitForm('/web/sign-out');

  expect(await isSignedIn(createSignedInBrowser(server, owner))).toBe(false);
});

test('the sign-in form is refused without its CSRF token', async () => {
  const form = { email: 'ray@example.com', password, csrfToken: '' };

  const page = await createWebBrowser(server).submitForm('/web/sign-in', form);

  expect(page.status).toBe(403);
});

test('an unknown page is answered with the error page', async () => {
  const page = await createWebBrowser(server).openPage('/web/missing');

  expect([page.status, page.type]).toEqual([404, 'text/html']);
});
