import { expect, test } from 'vitest';
import { createOwner } from '../../../test/members';
import { startTestServer } from '../../../test/testServer';
import { createMeasurement, createReading, startFlowTest } from '../../../test/wellTests';

const server = await startTestServer();

test('a reading reads back with the values that were saved', async () => {
  const owner = await createOwner(server);
  const reading = await createReading(owner, { amps: 8.4, insulationMegohms: 0.5 });

  const response = await owner.api.get(`/well-readings?wellId=${reading.wellId}`);

  expect(response.body.items).toEqual([reading]);
});

test('the newest reading sets the levels of the stored well', async () => {
  const owner = await createOwner(server);

  const { wellId } = await createReading(owner, { pumpingLevelFt: 120 });

  expect((await owner.api.get(`/wells/${wellId}`)).body).toMatchObject({
    staticLevelFt: 62,
    pumpingLevelFt: 120,
  });
});

test('deleting a flow test deletes its measurements', async () => {
  const owner = await createOwner(server);
  const { flowTestId } = await createMeasurement(owner);

  await owner.api.delete(`/flow-tests/${flowTestId}`).expect(204);

  expect((await owner.api.get('/flow-measurements')).body.items).toEqual([]);
});

test('PostgreSQL refuses a finished test whose pump never stopped', async () => {
  const { id } = await startFlowTest(await createOwner(server));

  const update = server.database
    .updateTable('flowTests')
    .set({ finishedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();

  await expect(update).rejects.toThrow(/check constraint/);
});
