import { buildSortedList, updateSortedList } from '../../store/records/sortedList';

const compareNumbers = (first, second) => first - second;
const evenNumbers = Array.from({ length: 1000 }, (_, index) => index * 2);

test.each([
  ['before the first item', [], [-1]],
  ['after the last item', [], [5000]],
  ['between two blocks', [], [511]],
  ['that empties a block', evenNumbers.slice(200, 600), [801]],
  ['that replaces every item', evenNumbers, [3, 1, 2]],
])('a change %s keeps the list sorted', (_name, removed, added) => {
  const list = buildSortedList(evenNumbers, compareNumbers);

  const { items } = updateSortedList(list, { removed, added });

  expect(items).toEqual(
    [...evenNumbers.filter(item => !removed.includes(item)), ...added].sort(compareNumbers),
  );
});

test('an update leaves the earlier list usable', () => {
  const list = buildSortedList([1, 3], compareNumbers);

  updateSortedList(list, { removed: [1], added: [2] });

  expect(updateSortedList(list, { removed: [], added: [4] }).items).toEqual([1, 3, 4]);
});
