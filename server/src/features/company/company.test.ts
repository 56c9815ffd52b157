import { expect, test } from 'vitest';
import { createOwner, createUser } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const newCompany = { name: 'Ridgeline', timeZone: 'America/Denver' };

test('a new company has 3 seats, Connect on and Mechanics off', async () => {
  const user = await createUser(server);

  await user.api.post('/company').send(newCompany).expect(201);

  expect((await user.api.get('/company')).body.plan).toEqual({
    seats: 3,
    connect: true,
    mechanics: false,
  });
});

test('two simultaneous requests create one company', async () => {
  const user = await createUser(server);

  const responses = await Promise.all([1, 2].map(() => user.api.post('/company').send(newCompany)));

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('an unknown time zone is a field error', async () => {
  const user = await createUser(server);

  const response = await user.api.post('/company').send({ ...newCompany, timeZone: 'Texas' });

  expect(response.body.fieldErrors).toMatchObject([
    { field: 'timeZone', code: 'invalid_time_zone' },
  ]);
});

test('a tax rate keeps its three decimals', async () => {
  const owner = await createOwner(server);

  await owner.api.patch('/company/quote-defaults').send({ taxRate: 9.975 }).expect(200);

  expect((await owner.api.get('/company')).body.taxRate).toBe(9.975);
});
