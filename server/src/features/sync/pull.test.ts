import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { seedDemoCompany } from '../../../dev/demo/demoCompany';
import { demoLogins } from '../../../dev/demo/logins';
import { createMember, createOwner } from '../../../test/members';
import { createCustomer, postRecord, priceItemFields } from '../../../test/records';
import { buildMutation, pullPage, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { runCompanyWrite } from '../../records/companyWrite';
import { createSession } from '../auth/sessions';
import { pullPageSchema } from './schemas';

const server = await startTestServer();

async function createOwnerWithCustomers(customerCount) {
  const owner = await createOwner(server);
  for (let createdCount = 0; createdCount < customerCount; createdCount += 500) {
    const mutations = Array.from({ length: 500 }, () =>
      buildMutation('createCustomer', { id: randomUUID(), name: 'Dana' }),
    );
    await pushMutations(owner, mutations);
  }
  return owner;
}

test('a new company holds only itself and its owner', async () => {
  const owner = await createOwner(server);

  const { changes } = await pullPage(owner);

  expect(changes.map(change => change.type)).toEqual(['company', 'member']);
});

test('a pull returns only what changed after its cursor', async () => {
  const owner = await createOwner(server);
  const { cursor } = await pullPage(owner);
  const customer = await createCustomer(owner);

  const { changes } = await pullPage(owner, cursor);

  expect(changes).toEqual([{ type: 'customer', id: customer.id, record: customer }]);
});

test('a deleted record arrives as a tombstone', async () => {
  const owner = await createOwner(server);
  const { id } = await postRecord(owner, '/price-items', priceItemFields);
  const { cursor } = await pullPage(owner);
  await owner.api.delete(`/price-items/${id}`).expect(204);

  const { changes } = await pullPage(owner, cursor);

  expect(changes).toEqual([{ type: 'priceItem', id, record: null }]);
});

test('the records of a pull have exactly their declared fields', async () => {
  await seedDemoCompany(server.services);
  const { id } = await server.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', demoLogins.owner.email)
    .executeTakeFirstOrThrow();
  const api = server.createClient(await createSession(server.database, id, 'Test phone'));

  const page = await pullPage({ api });

  expect(page.hasMore).toBe(false);
  expect(page).toEqual(pullPageSchema.parse(page));
});

test('a page names the cursors that the following full pages return', async () => {
  const owner = await createOwnerWithCustomers(3000);

  const firstPage = await pullPage(owner);
  const secondPage = await pullPage(owner, firstPage.cursor);
  const thirdPage = await pullPage(owner, secondPage.cursor);

  expect(firstPage.laterCursors).toEqual([secondPage.cursor, thirdPage.cursor]);
});

test('after a commit, a page no longer returns the cursor that was named for it', async () => {
  const owner = await createOwnerWithCustomers(2000);
  const firstPage = await pullPage(owner);
  await createCustomer(owner);

  const secondPage = await pullPage(owner, firstPage.cursor);

  expect(firstPage.laterCursors).toHaveLength(1);
  expect(firstPage.laterCursors).not.toContain(secondPage.cursor);
});

test('a first sync arrives in pages of 1,000 records', async () => {
  const owner = await createOwnerWithCustomers(1000);

  const firstPage = await pullPage(owner);
  const secondPage = await pullPage(owner, firstPage.cursor);

  expect([firstPage.changes.length, firstPage.hasMore]).toEqual([1000, true]);
  expect([secondPage.changes.length, secondPage.hasMore]).toEqual([2, false]);
});

test('a reader misses no record while 32 writers commit', async () => {
  const owner = await createOwner(server);
  const receivedIds = new Set();
  let cursor;
  async function pullOnce() {
    const page = await pullPage(owner, cursor);
    page.changes.forEach(change => receivedIds.add(change.id));
    cursor = page.cursor;
  }

  const writes = Promise.all(Array.from({ length: 32 }, () => createCustomer(owner)));
  for (let pullIndex = 0; pullIndex < 20; pullIndex++) {
    await pullOnce();
  }
  const customers = await writes;
  await pullOnce();

  expect(customers.filter(customer => !receivedIds.has(customer.id))).toEqual([]);
});

test("writers waiting on one company's lock leave connections for another company", async () => {
  const [blockedOwner, otherOwner] = [await createOwner(server), await createOwner(server)];
  let releaseLock;
  const lockReleased = new Promise(resolve => (releaseLock = resolve));
  const blockedWrites = Array.from({ length: 50 }, () =>
    runCompanyWrite(server.database, blockedOwner.companyId, () => lockReleased),
  );

  const customer = await createCustomer(otherOwner);
  releaseLock();
  await Promise.all(blockedWrites);

  expect(customer.name).toBe('Dana Whitfield');
});

test('a cursor whose commit is unknown answers reset with the first page', async () => {
  const owner = await createOwner(server);

  const page = await pullPage(owner, `${randomUUID()}_999999_owner`);

  expect([page.reset, page.changes.length]).toEqual([true, 2]);
});

test('a role change answers reset', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, 'office');
  const { cursor } = await pullPage(member);
  await server.database
    .updateTable('members')
    .set({ role: 'tech' })
    .where('id', '=', member.memberId)
    .execute();

  const page = await pullPage(member, cursor);

  expect(page.reset).toBe(true);
});

test('a mechanic receives no price book', async () => {
  const owner = await createOwner(server);
  await postRecord(owner, '/price-items', priceItemFields);

  const mechanic = await createMember(server, owner, 'mechanic');

  expect(await pullRecords(mechanic, 'priceItem')).toEqual([]);
});

test('only an owner receives the tax ID', async () => {
  const owner = await createOwner(server);
  const office = await createMember(server, owner, 'office');

  await owner.api.patch('/company').send({ taxId: '12-3456789' }).expect(200);

  expect(await pullRecords(owner, 'company')).toMatchObject([{ taxId: '12-3456789' }]);
  expect(await pullRecords(office, 'company')).toMatchObject([{ taxId: '' }]);
});

test("a technician receives a teammate's name without contact details", async () => {
  const owner = await createOwner(server);
  const tech = await createMember(server, owner, 'tech');

  const members = await pullRecords(tech, 'member');

  expect(members.find(member => member.id === owner.memberId)).toMatchObject({
    name: 'Sam Tester',
    email: '',
  });
});
