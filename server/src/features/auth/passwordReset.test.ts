import { expect, test } from 'vitest';
import {
  createSmsAccount,
  generateEmail,
  password,
  postAuth,
  readLatestCode,
} from '../../../test/accounts';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const newPassword = 'a brand new password';

async function requestReset(email) {
  const { resetToken } = (await postAuth(server, 'password-reset', { email }).expect(202)).body;
  return { resetToken, code: await readLatestCode(server, email), newPassword };
}

async function completeReset({ email, phone }) {
  const { challengeToken } = (
    await postAuth(server, 'password-reset/confirm', await requestReset(email))
  ).body;
  const code = await readLatestCode(server, phone);
  await postAuth(server, 'verify', { challengeToken, code }).expect(200);
}

test('the mailed code and the second step replace the password', async () => {
  const account = await createSmsAccount(server);

  await completeReset(account);

  const { email } = account;
  expect((await postAuth(server, 'login', { email, password })).status).toBe(401);
  expect((await postAuth(server, 'login', { email, password: newPassword })).status).toBe(200);
});

test('a reset ends the earlier sessions', async () => {
  const account = await createSmsAccount(server);

  await completeReset(account);

  expect((await server.createClient(account.token).get('/account')).status).toBe(401);
});

test('the mailed code alone changes nothing', async () => {
  const { email, token } = await createSmsAccount(server);

  await postAuth(server, 'password-reset/confirm', await requestReset(email)).expect(200);

  expect((await postAuth(server, 'login', { email, password: newPassword })).status).toBe(401);
  expect((await server.createClient(token).get('/account')).status).toBe(200);
});

test('the mailed code works once', async () => {
  const reset = await requestReset((await createSmsAccount(server)).email);
  await postAuth(server, 'password-reset/confirm', reset).expect(200);

  const response = await postAuth(server, 'password-reset/confirm', reset);

  expect(response.body.message).toBe('That code is no longer valid. Start again.');
});

test('a registered and an unknown address get the same responses', async () => {
  const emails = [(await createSmsAccount(server)).email, generateEmail()];

  const [registered, unknown] = await Promise.all(
    emails.map(async email => {
      const start = await postAuth(server, 'password-reset', { email });
      const confirmation = await postAuth(server, 'password-reset/confirm', {
        ...start.body,
        code: 'wrong',
        newPassword,
      });
      return [start.status, Object.keys(start.body), confirmation.status, confirmation.body];
    }),
  );

  expect(unknown).toEqual(registered);
});
