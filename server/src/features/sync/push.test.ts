import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMember, createOwner } from '../../../test/members';
import { createCustomer, createWell } from '../../../test/records';
import { buildMutation, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

function buildCreateCustomer(name = 'Dana Whitfield') {
  return buildMutation('createCustomer', { id: randomUUID(), name });
}

test('a mutation can depend on an earlier one in the same push', async () => {
  const owner = await createOwner(server);
  const customer = buildCreateCustomer();
  const site = buildMutation('createSite', {
    id: randomUUID(),
    customerId: customer.input.id,
    address: '1 Rd',
  });

  const results = await pushMutations(owner, [customer, site]);

  expect(results.map(result => result.outcome)).toEqual(['applied', 'applied']);
});

test('a repeated mutation returns its stored result and is not applied again', async () => {
  const owner = await createOwner(server);
  const { id } = await createCustomer(owner);
  const rename = buildMutation('updateCustomer', { id, name: 'First' });
  await pushMutations(owner, [rename, buildMutation('updateCustomer', { id, name: 'Second' })]);

  const results = await pushMutations(owner, [rename]);

  expect(results).toEqual([{ id: rename.id, outcome: 'applied' }]);
  expect(await pullRecords(owner, 'customer')).toMatchObject([{ name: 'Second' }]);
});

test('a mutation repeated inside one push is applied once', async () => {
  const owner = await createOwner(server);
  const mutation = buildCreateCustomer();

  const results = await pushMutations(owner, [mutation, mutation]);

  expect(results.map(result => result.outcome)).toEqual(['applied', 'applied']);
});

test('a rejection carries the status and error of the REST route', async () => {
  const owner = await createOwner(server);
  const mutation = buildCreateCustomer('');
  const restResponse = await owner.api.post('/customers').send(mutation.input);

  const [result] = await pushMutations(owner, [mutation]);

  expect(result).toEqual({
    id: mutation.id,
    outcome: 'rejected',
    status: restResponse.status,
    error: restResponse.body,
  });
});

test.each([
  ['an invalid value', buildCreateCustomer('')],
  ['an unknown type', buildMutation('constructor', {})],
  ['an input that is not an object', buildMutation('createCustomer', 7)],
  ['a NUL in a field name', buildMutation('createCustomer', { 'a\u0000': 1 })],
])('a mutation with %s does not block the next', async (_description, badMutation) => {
  const owner = await createOwner(server);

  const results = await pushMutations(owner, [badMutation, buildCreateCustomer()]);

  expect(results.map(result => result.outcome)).toEqual(['rejected', 'applied']);
});

test('a mutation that PostgreSQL refuses does not block the next', async () => {
  const owner = await createOwner(server);
  const yearZeroMutation = { ...buildCreateCustomer(), occurredAt: '0000-01-01T00:00:00.000Z' };

  const results = await pushMutations(owner, [yearZeroMutation, buildCreateCustomer()]);

  expect(results.map(result => result.outcome)).toEqual(['rejected', 'applied']);
});

test('edits to different fields of one record both apply', async () => {
  const owner = await createOwner(server);
  const tech = await createMember(server, owner, 'tech');
  const { id } = await createCustomer(owner);

  await pushMutations(owner, [buildMutation('updateCustomer', { id, phone: '512-555-0142' })]);
  await pushMutations(tech, [buildMutation('updateCustomer', { id, notes: 'Text first' })]);

  expect(await pullRecords(owner, 'customer')).toMatchObject([
    { phone: '512-555-0142', notes: 'Text first' },
  ]);
});

test('a record keeps the time at which it was made on the phone', async () => {
  const owner = await createOwner(server);
  const occurredAt = '2027-01-05T13:30:00.000Z';

  await pushMutations(owner, [{ ...buildCreateCustomer(), occurredAt }]);

  expect(await pullRecords(owner, 'customer')).toMatchObject([{ createdAt: occurredAt }]);
});

test('a push with a cursor from after a restored backup applies nothing', async () => {
  const owner = await createOwner(server);

  const response = await owner.api
    .post('/sync')
    .send({ cursor: `${randomUUID()}_1_owner`, mutations: [buildCreateCustomer()] });

  expect(response.body).toEqual({ results: [], reset: true });
  expect(await pullRecords(owner, 'customer')).toEqual([]);
});

test('more than 500 mutations are refused', async () => {
  const owner = await createOwner(server);
  const mutations = Array.from({ length: 501 }, () => buildCreateCustomer());

  const response = await owner.api.post('/sync').send({ mutations });

  expect(response.status).toBe(400);
});

test('a mutation sees the earlier edits of the same push', async () => {
  const owner = await createOwner(server);
  const { id } = await createWell(owner, { depthFt: 400 });

  const results = await pushMutations(owner, [
    buildMutation('updateWell', { id, depthFt: 240 }),
    buildMutation('updateWell', { id, staticLevelFt: 300 }),
  ]);

  expect(results.map(result => result.outcome)).toEqual(['applied', 'rejected']);
});

test('a lookup by field sees a record that the same push added', async () => {
  const owner = await createOwner(server);
  const pump = { wellId: (await createWell(owner)).id, type: 'pump', serial: 'K1' };

  const results = await pushMutations(
    owner,
    [1, 2].map(() => buildMutation('installEquipment', { ...pump, id: randomUUID() })),
  );

  expect(results[1].error.message).toBe('This serial is already installed in this well.');
});
