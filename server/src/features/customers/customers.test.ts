import { expect, test } from 'vitest';
import { createOwner } from '../../../test/members';
import { createCustomer, createSite, createWell } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

test('a well reads back with the values that were saved', async () => {
  const owner = await createOwner(server);
  const { id } = await createWell(owner, {
    depthFt: 240,
    casingIn: 6.625,
    notes: "O'Neil; drop table",
  });

  const response = await owner.api.get(`/wells/${id}`);

  expect(response.body).toMatchObject({
    depthFt: 240,
    casingIn: 6.625,
    yieldGpm: null,
    notes: "O'Neil; drop table",
  });
});

test('a create with a used ID answers 409 and keeps the record', async () => {
  const owner = await createOwner(server);
  const customer = await createCustomer(owner);

  const response = await owner.api.post('/customers').send({ id: customer.id, name: 'Other' });

  expect(response.status).toBe(409);
  expect((await owner.api.get(`/customers/${customer.id}`)).body).toEqual(customer);
});

test("a create with another company's ID leaves that company's record unchanged", async () => {
  const [owner, outsider] = [await createOwner(server), await createOwner(server)];
  const customer = await createCustomer(owner);

  await createCustomer(outsider, { id: customer.id, name: 'Other' });

  expect((await owner.api.get(`/customers/${customer.id}`)).body).toEqual(customer);
});

test('DELETE archives a customer and keeps the record', async () => {
  const owner = await createOwner(server);
  const { id } = await createCustomer(owner);

  await owner.api.delete(`/customers/${id}`).expect(200);

  expect((await owner.api.get(`/customers/${id}`)).body.archived).toBe(true);
});

test('a list continues from nextAfter', async () => {
  const owner = await createOwner(server);
  const customers = await Promise.all([1, 2, 3].map(() => createCustomer(owner)));

  const firstPage = (await owner.api.get('/customers?limit=2')).body;
  const secondPage = (await owner.api.get(`/customers?limit=2&after=${firstPage.nextAfter}`)).body;

  const listedIds = [...firstPage.items, ...secondPage.items].map(customer => customer.id);
  expect(listedIds).toEqual(customers.map(customer => customer.id).sort());
  expect(secondPage.nextAfter).toBeNull();
});

test('sites can be listed by customer', async () => {
  const owner = await createOwner(server);
  const site = await createSite(owner);
  await createSite(owner);

  const response = await owner.api.get(`/sites?customerId=${site.customerId}`);

  expect(response.body.items).toEqual([site]);
});
