import { putRecord } from '../../domain/records';
import { searchSerials } from '../../store/equipment/serialSearch';
import { buildTables } from '../../store/records/tables';

function searchKeys(serialKeys, query, maxCount = 5) {
  const { equipment } = buildTables([
    serialKeys.map((serialKey, index) => putRecord('equipment', { id: String(index), serialKey })),
  ]);
  return searchSerials(equipment, query, maxCount).map(item => item.serialKey);
}

test('exact matches come before serials that contain the query', () => {
  expect(searchKeys(['AB1000', '', 'AB100', 'AB100', 'XAB100'], 'AB100')).toEqual([
    'AB100',
    'AB100',
    'AB1000',
    'XAB100',
  ]);
});

test('an exact match is found behind more partial matches than the limit', () => {
  expect(searchKeys(['1001', '1002', '1003', '100'], '100', 2)).toEqual(['100', '1001']);
});

test('a match does not span two serials', () => {
  expect(searchKeys(['AB1', '00C'], 'AB100')).toEqual([]);
});
