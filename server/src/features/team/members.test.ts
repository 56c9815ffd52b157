import { expect, test } from 'vitest';
import { createMember, createOwner } from '../../../test/members';
import { pullRecords } from '../../../test/sync';
import { acceptInvite, sendInvite, setSeats } from '../../../test/team';
import { startTestServer } from '../../../test/testServer';
import { createSession } from '../auth/sessions';

const server = await startTestServer();
const newCompany = { name: 'Own Wells', timeZone: 'America/Chicago' };

async function signInAgain({ userId }) {
  return { api: server.createClient(await createSession(server.database, userId, 'New phone')) };
}

async function prepareDeactivatedMember() {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, 'tech');
  await owner.api.post(`/members/${member.memberId}/deactivate`).expect(204);
  return { owner, member };
}

function putRole(owner, { memberId }, role) {
  return owner.api.put(`/members/${memberId}/role`).send({ role });
}

test('a role change applies to the next request', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, 'office');

  await putRole(owner, member, 'mechanic').expect(204);

  expect((await member.api.get('/price-items')).status).toBe(403);
});

test('the last owner cannot be demoted', async () => {
  const owner = await createOwner(server);

  expect((await putRole(owner, owner, 'office')).body.code).toBe('last_owner');
});

test('the last owner cannot be deactivated', async () => {
  const owner = await createOwner(server);

  const response = await owner.api.post(`/members/${owner.memberId}/deactivate`);

  expect(response.body.code).toBe('last_owner');
});

test('two owners who step down at once leave one owner', async () => {
  const first = await createOwner(server);
  const second = await createMember(server, first, 'owner');

  const responses = await Promise.all(
    [first, second].map(owner => putRole(owner, owner, 'office')),
  );

  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

test.each(['/sync', '/account'])("a deactivated member's token is refused at %s", async path => {
  const { member } = await prepareDeactivatedMember();

  const response = await member.api.get(path);

  expect([response.status, response.body]).toMatchObject([
    401,
    { code: 'member_deactivated', message: 'Your access to this company has ended.' },
  ]);
});

test('a deactivated user can start a company, which their old token cannot reach', async () => {
  const { member } = await prepareDeactivatedMember();
  const newPhone = await signInAgain(member);

  await newPhone.api.post('/company').send(newCompany).expect(201);

  expect((await newPhone.api.get('/company')).body.name).toBe('Own Wells');
  expect((await member.api.get('/sync')).body.code).toBe('member_deactivated');
});

test('a deactivated user can join another company', async () => {
  const { member } = await prepareDeactivatedMember();
  const otherOwner = await createOwner(server);
  const { code } = await sendInvite(server, otherOwner, member.email);

  const response = await acceptInvite(await signInAgain(member), code);

  expect(response.body.membership.companyId).toBe(otherOwner.companyId);
});

test('a deactivated member who is invited back keeps their member record', async () => {
  const { owner, member } = await prepareDeactivatedMember();
  const { code } = await sendInvite(server, owner, member.email);

  await acceptInvite(await signInAgain(member), code).expect(200);

  expect(await pullRecords(owner, 'member')).toMatchObject([{ active: true }, { active: true }]);
});

test('reactivation restores access for a new sign-in, and not for the old token', async () => {
  const { owner, member } = await prepareDeactivatedMember();

  await owner.api.post(`/members/${member.memberId}/reactivate`).expect(204);

  expect((await (await signInAgain(member)).api.get('/sync')).status).toBe(200);
  expect((await member.api.get('/sync')).body.code).toBe('unauthenticated');
});

test('reactivation needs a seat', async () => {
  const { owner, member } = await prepareDeactivatedMember();
  await setSeats(server, owner, 1);

  const response = await owner.api.post(`/members/${member.memberId}/reactivate`);

  expect(response.body.code).toBe('no_seats_left');
});

test('someone who now belongs to another company cannot be reactivated', async () => {
  const { owner, member } = await prepareDeactivatedMember();
  await (await signInAgain(member)).api.post('/company').send(newCompany).expect(201);

  const response = await owner.api.post(`/members/${member.memberId}/reactivate`);

  expect(response.body.code).toBe('member_left');
});
