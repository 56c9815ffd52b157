import { expect, test } from 'vitest';
import {
  buildOrder,
  buildTruck,
  createInterval,
  createLoadList,
  createTruck,
  logMaintenance,
  setMechanicsAddOn,
} from '../../../test/mechanics';
import { createMember, createOwner } from '../../../test/members';
import { buildMutation, pullRecords, pushMutations } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

async function createShopOwner() {
  const owner = await createOwner(server);
  await setMechanicsAddOn(server, owner, true);
  return owner;
}

test('a company without the add-on cannot write through REST', async () => {
  const owner = await createOwner(server);

  const response = await owner.api.post('/trucks').send(buildTruck());

  expect([response.status, response.body.code]).toEqual([403, 'mechanics_add_on_required']);
  expect(await pullRecords(owner, 'truck')).toEqual([]);
});

test('a company without the add-on cannot write through sync', async () => {
  const owner = await createOwner(server);

  const [result] = await pushMutations(owner, [buildMutation('requestParts', buildOrder())]);

  expect(result).toMatchObject({ outcome: 'rejected', status: 403 });
});

test('records stay readable after the add-on is turned off', async () => {
  const owner = await createShopOwner();
  const truck = await createTruck(owner);

  await setMechanicsAddOn(server, owner, false);

  expect(await pullRecords(owner, 'truck')).toEqual([truck]);
});

test.each([
  ['mechanic', 18_450],
  ['tech', null],
])('the role %s receives a maintenance cost of %s', async (role, costCents) => {
  const owner = await createShopOwner();
  await logMaintenance(owner, { costCents: 18_450 });

  const member = await createMember(server, owner, role);

  expect(await pullRecords(member, 'maintenanceEntry')).toMatchObject([{ costCents }]);
});

test('deleting a service interval keeps its log entries', async () => {
  const owner = await createShopOwner();
  const { id, truckId } = await createInterval(owner);
  await logMaintenance(owner, { truckId, intervalId: id });

  await owner.api.delete(`/service-intervals/${id}`).expect(204);

  expect(await pullRecords(owner, 'maintenanceEntry')).toMatchObject([{ intervalId: null }]);
});

test('a load item is a copy of its job line with no price', async () => {
  const owner = await createShopOwner();

  const { jobId, itemId } = await createLoadList(owner);

  expect(await pullRecords(owner, 'loadItem')).toEqual([
    {
      id: itemId,
      jobId,
      desc: 'Drop pipe',
      qty: 200,
      unit: 'ft',
      order: expect.any(Number),
      loadedByMemberId: null,
    },
  ]);
});
