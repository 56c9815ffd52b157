import { deleteRecord, putRecord } from '../../domain/records';
import { getRecord, listRecords, listRecordsBy } from '../../store/records/queries';
import {
  addConfirmedChanges,
  addPendingChanges,
  buildTables,
  clearPendingChanges,
  getTable,
} from '../../store/records/tables';

const site = { id: 'site', customerId: 'dana', address: '1 Rd' };
const tables = buildTables([[putRecord('site', site)]]);

test('a pending change is read in front of the confirmed record', () => {
  const edited = addPendingChanges(tables, [putRecord('site', { ...site, address: '2 Rd' })]);

  expect(getRecord(edited, 'site', 'site').address).toBe('2 Rd');
  expect(getRecord(clearPendingChanges(edited), 'site', 'site').address).toBe('1 Rd');
});

test('a deletion hides the record of a lower layer', () => {
  expect(listRecords(addConfirmedChanges(tables, [deleteRecord('site', 'site')]), 'site')).toEqual(
    [],
  );
});

test('a lookup follows a change to the field that it uses', () => {
  const moved = addPendingChanges(tables, [putRecord('site', { ...site, customerId: 'tom' })]);

  expect(listRecordsBy(moved, 'site', 'customerId', 'dana')).toEqual([]);
  expect(listRecordsBy(moved, 'site', 'customerId', 'tom')).toHaveLength(1);
});

test('a small change does not copy the snapshot', () => {
  const changed = addConfirmedChanges(tables, [putRecord('site', { ...site, id: 'other' })]);

  expect(getTable(changed, 'site').snapshot).toBe(getTable(tables, 'site').snapshot);
});

test('a large change is merged into the snapshot', () => {
  const changes = Array.from({ length: 2001 }, (_item, index) =>
    putRecord('site', { ...site, id: `site-${index}` }),
  );

  const { snapshot, recent } = getTable(addConfirmedChanges(tables, changes), 'site');

  expect([snapshot.size, recent.size]).toEqual([2002, 0]);
});
