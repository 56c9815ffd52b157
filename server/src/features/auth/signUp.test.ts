import { expect, test } from 'vitest';
import {
  createSmsAccount,
  generateEmail,
  password,
  postAuth,
  readLatestCode,
  signUpUser,
  startLogin,
} from '../../../test/accounts';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const serverWithoutSms = await startTestServer({ sms: null });

test('a confirmed sign-up with a second step gives a session with no company', async () => {
  const { email, token } = await createSmsAccount(server);

  const response = await server.createClient(token).get('/account');

  expect(response.body).toMatchObject({ email, membership: null });
});

test('setting up the second step gives recovery codes that sign in', async () => {
  const { email, recoveryCodes } = await createSmsAccount(server);
  const challengeToken = await startLogin(server, email);

  const response = await postAuth(server, 'verify', { challengeToken, code: recoveryCodes[0] });

  expect(recoveryCodes).toHaveLength(10);
  expect(response.body.account).toMatchObject({ email });
});

test('a later sign-in gives no recovery codes', async () => {
  const { email, phone } = await createSmsAccount(server);
  const challengeToken = await startLogin(server, email);
  const code = await readLatestCode(server, phone);

  const response = await postAuth(server, 'verify', { challengeToken, code });

  expect(Object.keys(response.body)).toEqual(['token', 'account']);
});

test('a registered address gets the same response as a new one, and a mail with no code', async () => {
  const { email } = await signUpUser(server);

  const response = await postAuth(server, 'sign-up', { name: 'Ray', email, password });

  expect([response.status, response.body]).toEqual([202, { signUpToken: expect.any(String) }]);
  expect((await server.readMessages(email)).at(-1).text).not.toMatch(/\d{6}/);
});

test('an unconfirmed sign-up cannot sign in', async () => {
  const email = generateEmail();
  await postAuth(server, 'sign-up', { name: 'Ray', email, password });

  const response = await postAuth(server, 'login', { email, password });

  expect(response.body.code).toBe('wrong_credentials');
});

test('a wrong confirmation code is refused', async () => {
  const signUp = await postAuth(server, 'sign-up', {
    name: 'Ray',
    email: generateEmail(),
    password,
  });

  const response = await postAuth(server, 'confirm-email', { ...signUp.body, code: 'abcdef' });

  expect(response.body.code).toBe('wrong_code');
});

test('a password under 10 characters is a field error', async () => {
  const response = await postAuth(server, 'sign-up', {
    name: 'Ray',
    email: generateEmail(),
    password: 'short',
  });

  expect(response.body.fieldErrors).toEqual([
    { field: 'password', code: 'too_short', limit: 10, message: 'Use at least 10 characters.' },
  ]);
});

test('the database holds an Argon2id hash of the password, and not the session token', async () => {
  const { email, token } = await createSmsAccount(server);

  const user = await server.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const sessions = await server.database.selectFrom('sessions').selectAll().execute();

  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(sessions)).not.toContain(token);
});

test('a server with no SMS gateway reports SMS as unavailable', async () => {
  const { challengeToken, availableMethods } = await signUpUser(serverWithoutSms);

  const response = await postAuth(serverWithoutSms, 'second-step', {
    challengeToken,
    method: 'sms',
    phone: '512-555-0142',
  });

  expect(availableMethods).toEqual(['authenticator']);
  expect([response.status, response.body.code]).toEqual([503, 'sms_unavailable']);
});
