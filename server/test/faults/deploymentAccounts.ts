import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import supertest from 'supertest';

const password = 'correct horse battery';
const timeoutMs = 40_000;

/** Returns the first truthy result of `read`. Vitest and Playwright share it. */
export async function waitUntil(read) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await read();
    if (result) {
      return result;
    }
    await delay(25);
  }
  throw new Error(`Still false after ${timeoutMs} ms: ${read}`);
}

export function createApi(url, token = '') {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

async function postAuth({ url }, action, body) {
  const response = await createApi(url).post(`/auth/${action}`).send(body);
  if (!response.ok) {
    throw new Error(`POST /auth/${action} answered ${response.status}: ${response.text}`);
  }
  return response.body;
}

/** Returns the result of `send`, and the first match of `pattern` in the message that it causes. */
async function receiveCode({ messageServers }, recipient, send, pattern = /\b\d{6}\b/) {
  const earlierCount = messageServers.listMessages(recipient).length;
  const result = await send();
  const { text } = await waitUntil(() => messageServers.listMessages(recipient)[earlierCount]);
  return { ...result, code: pattern.exec(text)[0] };
}

async function verifySecondStep(deployment, user, requestCode) {
  const { challengeToken, code } = await receiveCode(deployment, user.phone, requestCode);
  const { token, account } = await postAuth(deployment, 'verify', { challengeToken, code });
  return { ...user, token, account, api: createApi(deployment.url, token) };
}

export function signIn(deployment, user) {
  return verifySecondStep(deployment, user, () =>
    postAuth(deployment, 'login', { email: user.email, password }),
  );
}

async function signUp(deployment) {
  const email = `${randomUUID()}@example.com`;
  const phone = `+1512${randomInt(2_000_000, 9_999_999)}`;
  const confirmation = await receiveCode(deployment, email, () =>
    postAuth(deployment, 'sign-up', { name: 'Sam Tester', email, password }),
  );
  const { challengeToken } = await postAuth(deployment, 'confirm-email', confirmation);
  return verifySecondStep(deployment, { email, phone }, () =>
    postAuth(deployment, 'second-step', { challengeToken, method: 'sms', phone }),
  );
}

/** A built server has no fixtures, so this goes through the public API, as a user does. */
export async function signUpOwner(deployment) {
  const user = await signUp(deployment);
  const company = { name: 'Test Wells', timeZone: 'America/Chicago' };
  const { body: account } = await user.api.post('/company').send(company).expect(201);
  return { ...user, account, companyId: account.membership.companyId };
}

export async function signUpMember(deployment, owner, role) {
  const user = await signUp(deployment);
  const sendInvite = () => owner.api.post('/invites').send({ email: user.email, role }).expect(201);
  const { code } = await receiveCode(deployment, user.email, sendInvite, /(?<=join\/)\S+/);
  const { body: account } = await user.api.post('/invites/accept').send({ code }).expect(200);
  return { ...user, account };
}
