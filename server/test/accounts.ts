import { randomInt, randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';

export const password = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function generateTotpCode(secret, { stepOffset = 0 } = {}) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * 30_000 });
}

export function postAuth(server, action, body) {
  return server.createClient().post(`/auth/${action}`).send(body);
}

export async function readLatestCode(server, recipient) {
  const messages = await server.readMessages(recipient);
  return /\b\d{6}\b/.exec(messages.at(-1).text)[0];
}

/** Signs up and confirms the address. The second step is not chosen yet. */
export async function signUpUser(server) {
  const email = generateEmail();
  const signUp = await postAuth(server, 'sign-up', { name: 'Ray', email, password }).expect(202);
  const code = await readLatestCode(server, email);
  const confirmation = await postAuth(server, 'confirm-email', { ...signUp.body, code }).expect(
    200,
  );
  return { email, ...confirmation.body };
}

export async function createSmsAccount(server) {
  const { email, challengeToken } = await signUpUser(server);
  const phone = `+1512${randomInt(2_000_000, 9_999_999)}`;
  await postAuth(server, 'second-step', { challengeToken, method: 'sms', phone }).expect(200);
  const code = await readLatestCode(server, phone);
  const verification = await postAuth(server, 'verify', { challengeToken, code }).expect(200);
  const { token, recoveryCodes } = verification.body;
  return { email, phone, token, recoveryCodes };
}

export async function createAuthenticatorAccount(server) {
  const { email, challengeToken } = await signUpUser(server);
  const choice = await postAuth(server, 'second-step', { challengeToken, method: 'authenticator' });
  const { secret } = choice.body.authenticatorSetup;
  const usedCode = generateTotpCode(secret);
  const verification = await postAuth(server, 'verify', { challengeToken, code: usedCode }).expect(
    200,
  );
  return { email, secret, usedCode, token: verification.body.token };
}

export async function startLogin(server, email) {
  return (await postAuth(server, 'login', { email, password }).expect(200)).body.challengeToken;
}
