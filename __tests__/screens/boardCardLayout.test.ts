import { putRecord } from '../../domain/records';
import { i18n } from '../../i18n';
import { selectCardLayoutGetter } from '../../screens/board/cardLayout';
import { countLines } from '../../screens/board/lineCount';
import { buildTables } from '../../store/records/tables';

const tables = buildTables([
  [
    putRecord('customer', { id: 'customer', name: 'Dana Whitfield' }),
    putRecord('site', { id: 'site', address: '4182 Quarry Ridge Rd' }),
  ],
]);
const job = {
  customerId: 'customer',
  siteId: 'site',
  title: 'Replace pressure tank',
  status: 'scheduled',
  date: '2027-05-10',
  arrivalStart: null,
};

function getLayout(jobFields = {}, fontScale = 1) {
  const context = { columnWidth: 322, fontScale, canEdit: true, t: i18n.t };
  return selectCardLayoutGetter({ replica: { tables } }, context)({ ...job, ...jobFields });
}

test.each([
  [[40, 50], 1],
  [[40, 51], 2],
  [[250, 40], 3],
])('items of widths %j wrap onto %i lines of 100 with gaps of 10', (widths, expectedCount) => {
  expect(countLines(widths, 10, 100)).toBe(expectedCount);
});

test('a title that fits takes one line', () => {
  expect(getLayout().titleLineCount).toBe(1);
});

test('a longer title adds its second line to the height', () => {
  const layout = getLayout({ title: 'Flow test for the sale of the house and both cabins' });

  expect(layout.height - getLayout().height).toBe(21);
});

test('text at 200% gets more lines', () => {
  expect(getLayout({}, 2)).toMatchObject({ titleLineCount: 2, locationLineCount: 2 });
});

test('a title is limited to 6 lines', () => {
  expect(getLayout({ title: 'No water '.repeat(22) }, 2).titleLineCount).toBe(6);
});
