import { stringify } from 'csv-stringify/sync';

/** `{ cents }` is written in dollars with two decimals. */
export type Cell = string | number | boolean | null | { cents: number };

/** Excel needs it to read a file as UTF-8. */
export const byteOrderMark = '\uFEFF';

/**
 * Only text is formula-escaped, so that a negative amount stays a number. Pass `isEscaped` for
 * rows whose text is escaped already.
 */
export function renderCsvRows(rows: Cell[][], { isEscaped = false } = {}): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: {
      string: value => ({ value, escape_formulas: !isEscaped }),
      boolean: value => (value ? 'Yes' : 'No'),
      object: ({ cents }) => (Number(cents) / 100).toFixed(2),
    },
  });
}

export function renderCsvFile(rows: Cell[][]): Buffer {
  return Buffer.from(byteOrderMark + renderCsvRows(rows));
}
