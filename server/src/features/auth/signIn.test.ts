import { expect, test } from 'vitest';
import {
  createAuthenticatorAccount,
  createSmsAccount,
  generateEmail,
  generateTotpCode,
  password,
  postAuth,
  readLatestCode,
  signUpUser,
  startLogin,
} from '../../../test/accounts';
import { createUser } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

async function startSmsLogin() {
  const { email, phone } = await createSmsAccount(server);
  const challengeToken = await startLogin(server, email);
  return { challengeToken, code: await readLatestCode(server, phone) };
}

test('a password and a texted code give a session', async () => {
  const response = await postAuth(server, 'verify', await startSmsLogin());

  expect((await server.createClient(response.body.token).get('/account')).status).toBe(200);
});

test('a password and an authenticator code give a session', async () => {
  const { email, secret } = await createAuthenticatorAccount(server);
  const challengeToken = await startLogin(server, email);

  const response = await postAuth(server, 'verify', {
    challengeToken,
    code: generateTotpCode(secret, { stepOffset: 1 }),
  });

  expect(response.body.account.email).toBe(email);
});

test('the email address is matched without case or surrounding spaces', async () => {
  const { email } = await signUpUser(server);

  const response = await postAuth(server, 'login', { email: ` ${email.toUpperCase()} `, password });

  expect(response.status).toBe(200);
});

test('an unknown address and a wrong password give the same response', async () => {
  const { email } = await signUpUser(server);

  const unknownAddress = await postAuth(server, 'login', { email: generateEmail(), password });
  const wrongPassword = await postAuth(server, 'login', { email, password: 'wrong password' });

  expect([unknownAddress.status, unknownAddress.body]).toEqual([401, wrongPassword.body]);
});

test('the tenth password attempt is refused, even with the right password', async () => {
  const { email } = await signUpUser(server);
  for (let attemptIndex = 0; attemptIndex < 9; attemptIndex++) {
    await postAuth(server, 'login', { email, password: 'wrong password' }).expect(401);
  }

  const response = await postAuth(server, 'login', { email, password });

  expect([response.status, response.body.message]).toEqual([
    429,
    'Too many attempts. Try again in 15 minutes.',
  ]);
});

test('the sixth code attempt is refused, even with the right code', async () => {
  const { challengeToken, code } = await startSmsLogin();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await postAuth(server, 'verify', { challengeToken, code: 'wrong' }).expect(401);
  }

  const response = await postAuth(server, 'verify', { challengeToken, code });

  expect(response.status).toBe(429);
});

test('a texted code works once', async () => {
  const login = await startSmsLogin();

  const responses = await Promise.all([1, 2].map(() => postAuth(server, 'verify', login)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
});

test('an authenticator code works once', async () => {
  const { email, usedCode } = await createAuthenticatorAccount(server);
  const challengeToken = await startLogin(server, email);

  const response = await postAuth(server, 'verify', { challengeToken, code: usedCode });

  expect(response.body.message).toBe('That code is wrong or was already used.');
});

test('an expired code is refused', async () => {
  const login = await startSmsLogin();
  await server.database
    .updateTable('signInChallenges')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .execute();

  const response = await postAuth(server, 'verify', login);

  expect(response.body.code).toBe('challenge_expired');
});

test('a password alone cannot replace the second step', async () => {
  const { challengeToken } = await startSmsLogin();

  const response = await postAuth(server, 'second-step', {
    challengeToken,
    method: 'authenticator',
  });

  expect(response.status).toBe(403);
});

test('a challenge token is not a session token', async () => {
  const { challengeToken } = await startSmsLogin();

  const response = await server.createClient(challengeToken).get('/account');

  expect(response.status).toBe(401);
});

test('signing out ends the session', async () => {
  const user = await createUser(server);

  await user.api.post('/auth/logout').expect(204);

  expect((await user.api.get('/account')).status).toBe(401);
});

test('a session unused for more than 90 days has ended', async () => {
  const user = await createUser(server);
  await server.database
    .updateTable('sessions')
    .set({ lastUsedAt: '2020-01-01T00:00:00Z' })
    .where('userId', '=', user.userId)
    .execute();

  const response = await user.api.get('/account');

  expect(response.status).toBe(401);
});
