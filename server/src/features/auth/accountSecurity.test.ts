import { describe, expect, test } from 'vitest';
import {
  createSmsAccount,
  generateTotpCode,
  password,
  postAuth,
  startLogin,
} from '../../../test/accounts';
import { createUser } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';
import { createSession } from './sessions';

const server = await startTestServer();
const newPassword = 'a brand new password';

/** An account that signs in by text, and is signed in on two phones. */
async function createAccount() {
  const { email, token } = await createSmsAccount(server);
  const api = server.createClient(token);
  const { userId } = (await api.get('/account')).body;
  const otherApi = server.createClient(await createSession(server.database, userId, 'Old phone'));
  return { email, api, otherApi };
}

test.each([
  ['/account/password', { newPassword }],
  ['/account/second-step', { method: 'authenticator' }],
  ['/account/recovery-codes', {}],
  ['/account/delete', {}],
])('%s needs the password', async (path, body) => {
  const { api } = await createAccount();

  const response = await api.post(path).send({ ...body, password: 'wrong password' });

  expect(response.body.fieldErrors).toMatchObject([
    { field: 'password', message: 'That is not your password.' },
  ]);
});

test('the tenth wrong password is refused for a signed-in user too', async () => {
  const { api } = await createAccount();
  const guessPassword = () => api.post('/account/recovery-codes').send({ password: 'wrong' });
  for (let attemptIndex = 0; attemptIndex < 9; attemptIndex++) {
    await guessPassword().expect(400);
  }

  const response = await guessPassword();

  expect(response.body.message).toBe('Too many attempts. Try again in 15 minutes.');
});

test('changing the password ends only the other sessions', async () => {
  const { email, api, otherApi } = await createAccount();

  await api.post('/account/password').send({ password, newPassword }).expect(204);

  expect((await api.get('/account')).status).toBe(200);
  expect((await otherApi.get('/account')).status).toBe(401);
  expect((await postAuth(server, 'login', { email, password: newPassword })).status).toBe(200);
});

describe('changing the second step', () => {
  async function startChange({ api }) {
    const { body } = await api
      .post('/account/second-step')
      .send({ password, method: 'authenticator' });
    return {
      challengeToken: body.challengeToken,
      code: generateTotpCode(body.authenticatorSetup.secret),
    };
  }

  test('takes effect with a code from the new method, and ends the other sessions', async () => {
    const account = await createAccount();
    const answer = await startChange(account);

    await account.api.post('/account/second-step/confirm').send(answer).expect(204);

    const login = await postAuth(server, 'login', { email: account.email, password });
    expect(login.body.method).toBe('authenticator');
    expect((await account.otherApi.get('/account')).status).toBe(401);
  });

  test('keeps the current method until then', async () => {
    const account = await createAccount();

    await startChange(account);

    expect((await account.api.get('/account/security')).body.method).toBe('sms');
  });

  test('cannot be used to sign in', async () => {
    const answer = await startChange(await createAccount());

    expect((await postAuth(server, 'verify', answer)).status).toBe(401);
  });
});

describe('a recovery code', () => {
  async function createCodes({ api }) {
    return (await api.post('/account/recovery-codes').send({ password }).expect(200)).body.codes;
  }

  async function signInWithCode({ email }, code) {
    return postAuth(server, 'verify', { challengeToken: await startLogin(server, email), code });
  }

  test('signs in once', async () => {
    const account = await createAccount();
    const [code] = await createCodes(account);
    await signInWithCode(account, code).then(response => expect(response.status).toBe(200));

    const response = await signInWithCode(account, code);

    expect(response.body.message).toBe('That code is wrong or was already used.');
  });

  test('stops working when new codes are created', async () => {
    const account = await createAccount();
    const [code] = await createCodes(account);

    await createCodes(account);

    expect((await signInWithCode(account, code)).status).toBe(401);
  });

  test('serves only its own account', async () => {
    const [code] = await createCodes(await createAccount());

    expect((await signInWithCode(await createAccount(), code)).status).toBe(401);
  });
});

describe('a device', () => {
  async function findOtherDeviceId({ api }) {
    const { devices } = (await api.get('/account/security')).body;
    return devices.find(device => !device.isCurrent).id;
  }

  test('is first in the list that it requests', async () => {
    const { api, otherApi } = await createAccount();

    const responses = [await api.get('/account/security'), await otherApi.get('/account/security')];

    expect(responses.map(({ body }) => body.devices[0].isCurrent)).toEqual([true, true]);
  });

  test('is signed out by revoking it', async () => {
    const account = await createAccount();

    await account.api.delete(`/account/devices/${await findOtherDeviceId(account)}`).expect(204);

    expect((await account.otherApi.get('/account')).status).toBe(401);
  });

  test('cannot be revoked by another user', async () => {
    const deviceId = await findOtherDeviceId(await createAccount());
    const otherUser = await createUser(server);

    expect((await otherUser.api.delete(`/account/devices/${deviceId}`)).status).toBe(404);
  });
});
