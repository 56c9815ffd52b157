import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { installPump } from '../../../test/equipment';
import { createOwner } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

test('an item reads back with the values that were saved', async () => {
  const owner = await createOwner(server);
  const pump = await installPump(owner, { hp: 0.75, volts: 230, phase: 'single' });
  await installPump(owner);

  const response = await owner.api.get(`/equipment?wellId=${pump.wellId}`);

  expect(response.body.items).toEqual([pump]);
});

test('a duplicate serial answers 409 with its message', async () => {
  const owner = await createOwner(server);
  const { wellId } = await installPump(owner);

  const response = await owner.api
    .post('/equipment')
    .send({ id: randomUUID(), wellId, type: 'tank', serial: ' a100' });

  expect([response.status, response.body.message]).toEqual([
    409,
    'This serial is already installed in this well.',
  ]);
});

test('PostgreSQL refuses a duplicate serial that bypasses the rule', async () => {
  const owner = await createOwner(server);
  const pump = await installPump(owner);

  const insertion = server.database
    .insertInto('equipment')
    .values({ ...pump, id: randomUUID(), companyId: owner.companyId })
    .execute();

  await expect(insertion).rejects.toMatchObject({ constraint: 'equipment_installed_serial' });
});

test('a refused replacement leaves the old item installed', async () => {
  const owner = await createOwner(server);
  const pump = await installPump(owner);

  await owner.api
    .post('/equipment/replacements')
    .send({ id: randomUUID(), replacedId: pump.id, jobId: pump.installJobId, type: 'pump' })
    .expect(400);

  expect((await owner.api.get(`/equipment/${pump.id}`)).body).toEqual(pump);
});

test('a pull without a job answers 400', async () => {
  const owner = await createOwner(server);
  const pump = await installPump(owner);

  const response = await owner.api.post(`/equipment/${pump.id}/pull`).send({});

  expect([response.status, response.body.fieldErrors[0].field]).toEqual([400, 'jobId']);
});
