import { randomUUID } from 'node:crypto';
import { putRecord } from '../../domain/records';
import { selectIsOffline } from '../../store/sync/slice';
import { applyOnServer, listOnServer, openPhone, startApiServer } from '../../test/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = await startApiServer();
  phone = await openPhone(server);
});

function addCustomer(name = 'Dana') {
  const id = randomUUID();
  phone.submit('createCustomer', { id, name });
  return id;
}

test('a change is visible at once, and leaves the outbox when it is confirmed', async () => {
  addCustomer();
  const namesBeforeSync = phone.list('customer').map(customer => customer.name);

  await phone.waitUntilIdle();

  expect(namesBeforeSync).toEqual(['Dana']);
  expect(phone.list('customer')).toEqual(listOnServer(server, 'customer'));
  expect(phone.getState().replica.outbox).toEqual([]);
});

test('a change made offline survives a restart and is sent on reconnect', async () => {
  server.fault = 'unreachable';
  addCustomer();
  await phone.restart();
  const wasOffline = selectIsOffline(phone.getState());

  server.fault = null;
  phone.platform.setConnected(true);
  await phone.waitUntilIdle();

  expect(wasOffline).toBe(true);
  expect(listOnServer(server, 'customer')).toMatchObject([{ name: 'Dana' }]);
});

test('a change whose response is lost is applied once', async () => {
  server.fault = 'lostResponse';
  addCustomer();
  await phone.waitUntilIdle();

  server.fault = null;
  await phone.sync();

  expect(listOnServer(server, 'customer')).toHaveLength(1);
  expect(phone.getState().replica.outbox).toEqual([]);
});

test.each(['internal_error', 'too_many_attempts'])(
  'the server error %s discards nothing',
  async fault => {
    server.fault = fault;

    addCustomer();
    await phone.waitUntilIdle();

    expect(phone.getState().replica.outbox).toMatchObject([{ status: 'queued' }]);
  },
);

test("a teammate's edit to another field appears beside a pending edit", async () => {
  const id = addCustomer();
  await phone.waitUntilIdle();
  applyOnServer(server, 'updateCustomer', { id, notes: 'Text first' });

  phone.submit('updateCustomer', { id, phone: '512-555-0142' });
  await phone.waitUntilIdle();

  expect(phone.list('customer')).toMatchObject([{ notes: 'Text first', phone: '512-555-0142' }]);
});

test('a sync with nothing new is one request', async () => {
  server.requestLog.length = 0;

  await phone.sync();

  expect(server.requestLog).toEqual(['pullChanges']);
});

test('a pull of several pages delivers every record', async () => {
  server.company.pageSize = 2;
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    applyOnServer(server, 'createCustomer', { name });
  }

  await phone.sync();

  expect(phone.list('customer')).toHaveLength(5);
});

test('after a restored backup the phone resends its recent work before its new work', async () => {
  const restoreBackup = server.company.createBackup();
  const customerId = addCustomer();
  await phone.waitUntilIdle();
  restoreBackup();

  phone.submit('createSite', { id: randomUUID(), customerId, address: '1 Rd' });
  await phone.waitUntilIdle();

  expect(listOnServer(server, 'site')).toMatchObject([{ customerId }]);
  expect(phone.getState().replica.outbox).toEqual([]);
});

test('after a role change the phone loses the records that the new role may not read', async () => {
  applyOnServer(server, 'createPriceItem', {
    name: 'Labor',
    unit: 'hr',
    priceCents: 100,
    taxable: false,
  });
  await phone.sync();
  server.company.saveChanges([
    putRecord('member', { ...phone.list('member')[0], role: 'mechanic' }),
  ]);

  await phone.sync();

  expect(phone.list('priceItem')).toEqual([]);
});

test('a change that cannot be stored is refused and not shown', () => {
  phone.storage.isFull = true;

  expect(addCustomer).toThrow(/Cannot write/);
  expect(phone.list('customer')).toEqual([]);
});

test('storage from a newer app is not opened', async () => {
  phone.storage.set('formatVersion', '2');

  await expect(phone.restart()).rejects.toThrow(/formatVersion 2/);
});
