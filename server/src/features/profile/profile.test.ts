import { expect, test } from 'vitest';
import { createMember, createOwner } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);

test("a member's new name and phone are visible to the owner", async () => {
  const tech = await createMember(server, owner, 'tech');
  const profile = { name: 'Luis Ortega', phone: '512-555-0188' };

  await tech.api.patch('/profile').send(profile).expect(200);

  expect((await owner.api.get(`/members/${tech.memberId}`)).body).toMatchObject(profile);
});

test('a profile edit renames the account and keeps its sign-in phone', async () => {
  const tech = await createMember(server, owner, 'tech');

  await tech.api.patch('/profile').send({ name: 'Luis Ortega', phone: '512-555-0188' });

  const user = await server.database
    .selectFrom('users')
    .select(['name', 'smsPhone'])
    .where('id', '=', tech.userId)
    .executeTakeFirst();
  expect(user).toEqual({ name: 'Luis Ortega', smsPhone: null });
});

test.each([{ role: 'owner' }, { name: ' ' }, { phone: '555' }])(
  'the profile edit %o is refused',
  async body => {
    const tech = await createMember(server, owner, 'tech');

    const response = await tech.api.patch('/profile').send(body);

    expect(response.body.fieldErrors).toMatchObject([{ field: Object.keys(body)[0] }]);
  },
);
