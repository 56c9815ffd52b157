import { openStore } from '../../store/openStore';
import { listRecords } from '../../store/records/queries';
import { createMemoryPlatform } from '../../test/memoryPlatform';
import format1Storages from '../../test/storageFormat1.json';
import { startApiServer } from '../../test/testPhone';

// The fixture is what an app of format 1 stored. Never rewrite it: phones still hold such data.
let store;
beforeEach(async () => {
  const server = await startApiServer();
  server.fault = 'unreachable';
  const platform = createMemoryPlatform(server.url);
  await platform.keychain.setSecret('session-token', 'token');
  for (const [name, valuesByKey] of Object.entries(format1Storages)) {
    for (const [key, value] of Object.entries(valuesByKey)) {
      platform.getStorage(name).set(key, JSON.stringify(value));
    }
  }
  store = await openStore(platform, () => undefined);
});

afterEach(() => store.close());

const listStored = type => listRecords(store.getState().replica.tables, type);

test('the records of format 1 open with no signal', () => {
  expect(listStored('customer')).toMatchObject([{ name: 'Dana Whitfield' }]);
  expect(listStored('well')).toMatchObject([{ depthFt: 240 }]);
  expect(listStored('invoice')).toMatchObject([{ total: 10_000 }]);
});

test('the outbox of format 1 stays queued', () => {
  expect(store.getState().replica.outbox).toMatchObject(
    ['startJob', 'installEquipment', 'createQuote', 'clockIn'].map(type => ({
      type,
      status: 'queued',
    })),
  );
});

test('the queued changes of format 1 show their results', () => {
  expect(listStored('job')).toMatchObject([{ status: 'in_progress' }]);
  expect(listStored('equipment')).toMatchObject([{ serial: 'K2719044' }]);
  expect(listStored('quote')).toMatchObject([{ total: 25_000 }]);
  expect(listStored('shift')).toMatchObject([{ outAt: null }]);
});
