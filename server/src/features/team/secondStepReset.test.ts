import { expect, test } from 'vitest';
import {
  createSmsAccount,
  generateTotpCode,
  password,
  postAuth,
  startLogin,
} from '../../../test/accounts';
import { createMember, createOwner } from '../../../test/members';
import { acceptInvite, sendInvite, setPassword } from '../../../test/team';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

/** Two owners, of whom `member` signs in by text. */
async function prepareOwners() {
  const owner = await setPassword(server, await createOwner(server));
  const account = await createSmsAccount(server);
  const api = server.createClient(account.token);
  const { code } = await sendInvite(server, owner, account.email, 'owner');
  const { membership } = (await acceptInvite({ api }, code).expect(200)).body;
  return { owner, member: { ...account, ...membership, api } };
}

function postReset(owner, { memberId }, typedPassword = password) {
  return owner.api.post(`/members/${memberId}/second-step-reset`).send({ password: typedPassword });
}

test('the password and the reset code let the member choose a new second step', async () => {
  const { owner, member } = await prepareOwners();
  const { resetCode } = (await postReset(owner, member).expect(200)).body;
  const challengeToken = await startLogin(server, member.email);

  const choice = await postAuth(server, 'second-step', {
    challengeToken,
    method: 'authenticator',
    resetCode,
  });
  const code = generateTotpCode(choice.body.authenticatorSetup.secret);
  const response = await postAuth(server, 'verify', { challengeToken, code });

  expect(response.body.account.membership.memberId).toBe(member.memberId);
});

test('after a reset the password alone cannot choose a second step', async () => {
  const { owner, member } = await prepareOwners();
  await postReset(owner, member).expect(200);
  const challengeToken = await startLogin(server, member.email);

  const response = await postAuth(server, 'second-step', {
    challengeToken,
    method: 'authenticator',
  });

  expect(response.body.fieldErrors).toMatchObject([{ code: 'wrong_reset_code' }]);
});

test('a reset signs the member out', async () => {
  const { owner, member } = await prepareOwners();

  await postReset(owner, member).expect(200);

  expect((await member.api.get('/sync')).status).toBe(401);
});

test('the member and every owner are told of a reset, without its code', async () => {
  const { owner, member } = await prepareOwners();
  const thirdOwner = await createMember(server, owner, 'owner');

  const { resetCode } = (await postReset(owner, member)).body;

  for (const recipient of [member.email, member.phone, thirdOwner.email]) {
    const { text } = (await server.readMessages(recipient)).at(-1);
    expect(text).toContain('Sam Tester reset the Wellhead two-step sign-in of Ray.');
    expect(text).not.toContain(resetCode);
  }
});

test("a reset needs the owner's password", async () => {
  const { owner, member } = await prepareOwners();

  const response = await postReset(owner, member, 'wrong password');

  expect(response.body.fieldErrors).toMatchObject([{ code: 'wrong_password' }]);
});

test("a former member's second step cannot be reset", async () => {
  const { owner, member } = await prepareOwners();
  await owner.api.post(`/members/${member.memberId}/deactivate`).expect(204);

  expect((await postReset(owner, member)).status).toBe(404);
});
