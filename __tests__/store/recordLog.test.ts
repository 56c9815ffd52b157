import { putRecord } from '../../domain/records';
import { listRecords } from '../../store/records/queries';
import { compactLog, loadTables, readCursor, storePage } from '../../store/records/recordLog';
import { createMemoryStorage } from '../../test/memoryPlatform';

function buildPage(cursor, ids, options = {}) {
  return {
    cursor,
    changes: ids.map(id => putRecord('customer', { id, name: cursor })),
    hasMore: false,
    reset: false,
    ...options,
  };
}

function loadIds(storage) {
  return listRecords(loadTables(storage), 'customer').map(customer => customer.id);
}

test('an unfinished first download has a cursor and no tables', () => {
  const storage = createMemoryStorage();

  storePage(storage, buildPage('1', ['a'], { hasMore: true }));

  expect([readCursor(storage), loadTables(storage)]).toEqual(['1', null]);
});

test('a reset keeps the old records until its last page', () => {
  const storage = createMemoryStorage();
  storePage(storage, buildPage('1', ['old']));

  storePage(storage, buildPage('2', ['a'], { reset: true, hasMore: true }));
  const idsDuringReset = loadIds(storage);
  storePage(storage, buildPage('3', ['b']));

  expect([idsDuringReset, loadIds(storage)]).toEqual([['old'], ['a', 'b']]);
});

test('a finished reset leaves no old record in storage', () => {
  const storage = createMemoryStorage();
  storePage(storage, buildPage('1', ['secret']));

  storePage(storage, buildPage('2', ['a'], { reset: true }));

  expect(storage.getAllKeys().map(storage.getString).join()).not.toContain('secret');
});

test('compaction keeps the latest records and the cursor in one chunk', () => {
  const storage = createMemoryStorage();
  for (let version = 0; version <= 1100; version++) {
    storePage(storage, buildPage(String(version), ['a']));
  }

  compactLog(storage, loadTables(storage));

  expect(listRecords(loadTables(storage), 'customer')).toEqual([{ id: 'a', name: '1100' }]);
  expect([readCursor(storage), storage.getAllKeys().length]).toEqual(['1100', 2]);
});
