import { checkExportRange } from '../../domain/accounting/books';
import { getPeriodRange } from '../../domain/accounting/exportPeriods';

test.each([
  ['thisMonth', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2028-01-01', '2028-01-31'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['thisYear', '2028-01-01', '2028-12-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
] as const)('on February 10, 2028, %s is from %s to %s', (period, from, to) => {
  expect(getPeriodRange(period, '2028-02-10')).toEqual({ from, to });
});

test('an export covers at most one year', () => {
  expect(checkExportRange({ from: '2028-01-01', to: '2028-12-31' })).toBeNull();
  expect(checkExportRange({ from: '2028-01-01', to: '2029-01-01' })).toEqual({
    code: 'export_range_too_long',
  });
});
