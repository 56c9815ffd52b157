import { randomUUID } from 'node:crypto';
import { hasPermission, roles } from '@domain/permissions';
import { describe, expect, test } from 'vitest';
import { operations } from '../src/operations';
import { startKiosk } from './kiosk';
import { createMember, createOwner, createUser } from './members';
import { buildMutation, pullPage, pushMutations } from './sync';
import { startTestServer } from './testServer';

// Each operation that needs a permission has an example in `examples/`: a function that prepares
// the owner's company and returns a valid request, as `{ params, query, body, file }`.
const examples = Object.assign(
  {},
  ...Object.values(import.meta.glob('./examples/*.ts', { eager: true, import: 'default' })),
);

const server = await startTestServer();
const owner = await createOwner(server);
const membersByRole = {};
for (const role of roles) {
  membersByRole[role] = await createMember(server, owner, role);
}
const kiosk = await startKiosk(server, await createOwner(server));
const deactivatedMember = await createMember(server, owner, 'owner');
await owner.api.post(`/members/${deactivatedMember.memberId}/deactivate`).expect(204);

const protectedOperations = operations.filter(operation => operation.access !== 'public');
const memberOperations = protectedOperations.filter(
  operation => !['signedIn', 'kiosk', 'deactivated'].includes(operation.access),
);

function sendRequest(api, operation, { params = {}, query = {}, body, file } = {}) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => params[name] ?? randomUUID());
  const request = api[operation.method](path).query(query);
  return file ? request.attach('file', file, 'upload') : request.send(body);
}

/** Prepares the example in one company, and a second company from which to send it. */
async function prepareCompanies(operation) {
  const victim = await createOwner(server);
  const example = await examples[operation.id](victim, server);
  const { changes, cursor } = await pullPage(victim);
  const files = await server.database
    .selectFrom('files')
    .select('id')
    .where('companyId', '=', victim.companyId)
    .execute();
  const { kiosks } = (await victim.api.get('/kiosks')).body;
  const victimIds = [...changes, ...files, ...kiosks].map(record => record.id);
  const namesVictimRecord = victimIds.some(id => JSON.stringify(example).includes(id));
  return {
    victim,
    outsider: await createOwner(server),
    example,
    cursor,
    victimIds,
    namesVictimRecord,
  };
}

test.each(protectedOperations)('$id answers 401 without a session', async operation => {
  const response = await sendRequest(server.createClient(), operation);

  expect(response.status).toBe(401);
});

describe.each([
  { caller: 'a kiosk', access: 'kiosk', api: kiosk.api },
  { caller: 'a deactivated member', access: 'deactivated', api: deactivatedMember.api },
])('the token of $caller', ({ access, api }) => {
  test.each(protectedOperations.filter(operation => operation.access !== access))(
    'is answered 401 by $id',
    async operation => {
      const response = await sendRequest(api, operation);

      expect(response.status).toBe(401);
    },
  );

  test.each(protectedOperations.filter(operation => operation.access === access))(
    "cannot be replaced by an owner's at $id",
    async operation => {
      const response = await sendRequest(owner.api, operation);

      expect(response.status).toBeOneOf([401, 403]);
    },
  );
});

describe.each(memberOperations)('$id', operation => {
  test('answers 403 to a user with no company', async () => {
    const user = await createUser(server);

    const response = await sendRequest(user.api, operation);

    expect([response.status, response.body.code]).toEqual([403, 'company_required']);
  });

  test.each(roles)('follows the permission table for the role %s', async role => {
    const response = await sendRequest(membersByRole[role].api, operation);

    expect(response.body.code === 'forbidden').toBe(!hasPermission(role, operation.access));
  });

  test('accepts its example from the owner', async () => {
    const exampleOwner = await createOwner(server);
    const example = await examples[operation.id](exampleOwner, server);

    const response = await sendRequest(exampleOwner.api, operation, example);

    expect(response.status, response.text).toBeLessThan(300);
  });

  test("neither reads nor changes another company's records", async () => {
    const { victim, outsider, example, cursor, victimIds, namesVictimRecord } =
      await prepareCompanies(operation);

    const response = await sendRequest(outsider.api, operation, example);

    expect(response.status === 404).toBe(namesVictimRecord);
    expect(victimIds.filter(id => response.text?.includes(id))).toEqual([]);
    expect((await pullPage(victim, cursor)).changes).toEqual([]);
  });
});

describe.each(operations.filter(operation => operation.mutation))('the mutation $id', operation => {
  test("does not change another company's records", async () => {
    const { victim, outsider, example, cursor, namesVictimRecord } =
      await prepareCompanies(operation);
    const mutation = buildMutation(operation.id, { ...example.body, ...example.params });

    const [result] = await pushMutations(outsider, [mutation]);

    expect(result.status === 404).toBe(namesVictimRecord);
    expect((await pullPage(victim, cursor)).changes).toEqual([]);
  });

  test.each(roles.filter(role => !hasPermission(role, operation.access)))(
    'is rejected with 403 for the role %s',
    async role => {
      const example = await examples[operation.id](owner, server);
      const mutation = buildMutation(operation.id, { ...example.body, ...example.params });

      const [result] = await pushMutations(membersByRole[role], [mutation]);

      expect(result).toMatchObject({ outcome: 'rejected', status: 403 });
    },
  );
});
