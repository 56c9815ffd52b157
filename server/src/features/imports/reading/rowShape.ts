import { cleanCell } from './cells';
import type { Column } from './columns';
import { quoteValue, RowError } from './rowError';
import type { SheetRow } from './sheet';

const totalPattern = /^((grand |sub)?totals?|sum)( for .*)?:?$/i;
const footnotePattern =
  /^#|^(exported|generated|printed|report|page \d|source:|notes?:|totals?:|end of|\d+ (rows|records))|\d:\d\d|\d+[/-]\d+[/-]\d+/i;

/** Throws a `RowError` for a row that holds no record, or whose cells are not under their titles. */
export function assertDataRow({ cells }: SheetRow, columns: Column[]): void {
  const [firstText = '', ...otherTexts] = cells.map(cell => cell.trim()).filter(Boolean);
  if (columns.every((column, index) => column.title === cleanCell(cells[index] ?? ''))) {
    throw new RowError({ code: 'repeated_titles' });
  }
  if (
    totalPattern.test(firstText) ||
    (otherTexts.length === 0 && footnotePattern.test(firstText))
  ) {
    throw new RowError({ code: 'total_row', values: { text: quoteValue(firstText) } });
  }
  const extraText = cells.slice(columns.length).find(cell => cell.trim() !== '');
  if (extraText) {
    throw new RowError({ code: 'extra_cell', values: { text: quoteValue(extraText) } });
  }
  if (cells.length < columns.length && cells.some(cell => cell.includes('\n'))) {
    throw new RowError({ code: 'joined_rows' });
  }
}
