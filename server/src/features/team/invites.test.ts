import { expect, test } from 'vitest';
import { createMember, createOwner, createUser } from '../../../test/members';
import { pullRecords } from '../../../test/sync';
import { acceptInvite, postInvite, readInviteCode, sendInvite, setSeats } from '../../../test/team';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

function expireInvite({ id }) {
  return server.database
    .updateTable('invites')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where('id', '=', id)
    .execute();
}

async function prepareInvite(role = 'tech') {
  const owner = await createOwner(server);
  const user = await createUser(server);
  return { owner, user, invite: await sendInvite(server, owner, user.email, role) };
}

test('the mailed code joins the company in the invited role', async () => {
  const { owner, user, invite } = await prepareInvite('office');

  await acceptInvite(user, invite.code.toLowerCase().replaceAll('-', ' ')).expect(200);

  expect((await user.api.get('/company')).body.id).toBe(owner.companyId);
  expect(await pullRecords(owner, 'member')).toContainEqual(
    expect.objectContaining({ email: user.email, role: 'office' }),
  );
  expect(await pullRecords(owner, 'invite')).toEqual([]);
});

test('an invite is refused when active members fill the seats', async () => {
  const owner = await createOwner(server);
  await createMember(server, owner, 'tech');
  await setSeats(server, owner, 2);

  const response = await postInvite(owner);

  expect([response.status, response.body.message]).toEqual([409, 'No seats left']);
});

test('concurrent invites cannot exceed the seats', async () => {
  const owner = await createOwner(server);

  const responses = await Promise.all(Array.from({ length: 10 }, () => postInvite(owner)));

  expect(responses.filter(response => response.status === 201)).toHaveLength(2);
  expect(await pullRecords(owner, 'invite')).toHaveLength(2);
});

test('accepting checks the seats again, and a refusal keeps the invite', async () => {
  const { owner, user, invite } = await prepareInvite();
  await setSeats(server, owner, 1);

  const response = await acceptInvite(user, invite.code);

  expect(response.body.code).toBe('no_seats_left');
  expect(await pullRecords(owner, 'invite')).toHaveLength(1);
});

test('an account shows the invite to its address, and still cannot join without the code', async () => {
  const { user } = await prepareInvite();

  const account = await user.api.get('/account');
  const response = await acceptInvite(user, '');

  expect(account.body.invitation).toEqual({ companyName: 'Test Wells', role: 'tech' });
  expect(response.body.fieldErrors).toMatchObject([{ code: 'invalid_invite' }]);
});

test('a code admits one person', async () => {
  const { user, invite } = await prepareInvite();
  const users = [user, await createUser(server)];

  const responses = await Promise.all(users.map(each => acceptInvite(each, invite.code)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
});

test('resending replaces the code', async () => {
  const { owner, user, invite } = await prepareInvite();

  await owner.api.post(`/invites/${invite.id}/resend`).expect(200);

  expect((await acceptInvite(user, invite.code)).status).toBe(400);
  expect((await acceptInvite(user, await readInviteCode(server, user.email))).status).toBe(200);
});

test('a revoked invite cannot be accepted', async () => {
  const { owner, user, invite } = await prepareInvite();

  await owner.api.delete(`/invites/${invite.id}`).expect(204);

  expect((await acceptInvite(user, invite.code)).status).toBe(400);
});

test('an expired invite cannot be accepted', async () => {
  const { user, invite } = await prepareInvite();

  await expireInvite(invite);

  expect((await acceptInvite(user, invite.code)).status).toBe(400);
});

test('an expired invite gives up its seat, and needs one to be sent again', async () => {
  const { owner, invite } = await prepareInvite();
  await setSeats(server, owner, 2);
  await expireInvite(invite);
  await postInvite(owner).expect(201);

  const response = await owner.api.post(`/invites/${invite.id}/resend`);

  expect(response.body.code).toBe('no_seats_left');
});

test('a member of one company cannot join another', async () => {
  const { invite } = await prepareInvite();

  const response = await acceptInvite(await createOwner(server), invite.code);

  expect(response.body.code).toBe('already_in_company');
});

test('the eleventh guess at an invite code is refused', async () => {
  const { user, invite } = await prepareInvite();
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
    await acceptInvite(user, 'AAAA-AAAA-AAAA').expect(400);
  }

  expect((await acceptInvite(user, invite.code)).status).toBe(429);
});

test("invites reach the office's phone and not a technician's", async () => {
  const { owner } = await prepareInvite();

  const officeInvites = await pullRecords(await createMember(server, owner, 'office'), 'invite');
  const techInvites = await pullRecords(await createMember(server, owner, 'tech'), 'invite');

  expect([officeInvites.length, techInvites.length]).toEqual([1, 0]);
});
