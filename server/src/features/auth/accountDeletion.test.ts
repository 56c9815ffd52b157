import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { demoLogins, demoPassword } from '../../../dev/demo/logins';
import { seedDemoCompany } from '../../../dev/demo/demoCompany';
import { password, postAuth } from '../../../test/accounts';
import { createMember, createOwner, createUser } from '../../../test/members';
import { uploadImage } from '../../../test/records';
import { pullRecords } from '../../../test/sync';
import { setPassword } from '../../../test/team';
import { startTestServer } from '../../../test/testServer';
import { createCompany } from '../company/membership';
import { createSession } from './sessions';

const server = await startTestServer();

async function postDeletion(user, companyName?) {
  await setPassword(server, user);
  return user.api.post('/account/delete').send({ password, companyName });
}

test('a deleted account can neither use its token nor sign in', async () => {
  const user = await createUser(server);

  await postDeletion(user);

  expect((await user.api.get('/account')).status).toBe(401);
  expect((await postAuth(server, 'login', { email: user.email, password })).status).toBe(401);
});

test("the company keeps a deleted member's name, and not their email", async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, 'tech');

  await postDeletion(member);

  expect(await pullRecords(owner, 'member')).toContainEqual(
    expect.objectContaining({ id: member.memberId, name: 'Sam Tester', email: '', active: false }),
  );
});

test("a former company also loses the deleted member's email", async () => {
  const formerOwner = await createOwner(server);
  const member = await createMember(server, formerOwner, 'tech');
  await formerOwner.api.post(`/members/${member.memberId}/deactivate`).expect(204);
  await createCompany(server.database, member.userId, { name: 'New Wells', timeZone: 'UTC' });
  const api = server.createClient(await createSession(server.database, member.userId, 'Phone'));

  await postDeletion({ ...member, api }, 'New Wells');

  expect(await pullRecords(formerOwner, 'member')).toContainEqual(
    expect.objectContaining({ id: member.memberId, name: 'Sam Tester', email: '' }),
  );
});

test('the last owner cannot leave while others are active', async () => {
  const owner = await createOwner(server);
  await createMember(server, owner, 'tech');

  const response = await postDeletion(owner, 'Test Wells');

  expect(response.body.code).toBe('last_owner');
  expect((await owner.api.get('/sync')).status).toBe(200);
});

test("closing a company needs the company's name", async () => {
  const response = await postDeletion(await createOwner(server), 'Other Wells');

  expect(response.body.fieldErrors).toMatchObject([{ field: 'companyName' }]);
});

test('closing a company deletes its files', async () => {
  const owner = await createOwner(server);
  await uploadImage(owner);

  await postDeletion(owner, 'Test Wells');

  expect(await readdir(path.join(server.services.config.FILES_DIRECTORY, owner.companyId))).toEqual(
    [],
  );
});

test('closing a company with records of every kind deletes it and no other', async () => {
  const { database } = server;
  const otherOwner = await createOwner(server);
  await seedDemoCompany(server.services);
  const { id, companyId, memberId } = await database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', demoLogins.owner.email)
    .executeTakeFirstOrThrow();
  const api = server.createClient(await createSession(database, id, 'Test phone'));
  const members = (await api.get('/members')).body.items;
  for (const member of members.filter(each => each.id !== memberId)) {
    await api.post(`/members/${member.id}/deactivate`).expect(204);
  }

  await api
    .post('/account/delete')
    .send({ password: demoPassword, companyName: 'Ridgeline Pump & Well' })
    .expect(204);

  expect(
    await database.selectFrom('companies').selectAll().where('id', '=', companyId).execute(),
  ).toEqual([]);
  expect((await otherOwner.api.get('/company')).status).toBe(200);
});
