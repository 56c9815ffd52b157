import { stringify } from 'csv-stringify/sync';

/** `{ cents }` is written in dollars with two decimals. */
export type Cell = string | number | boolean | null | { cents: number };

/** Excel needs it to read a file as UTF-8. */
export const byteOrderMark = '\uFEFF';

/** Options for one cell are slow to apply, so only a negative number gets them. */
function castNumberText(value: string): string | { value: string; escape_formulas: false } {
  return value.startsWith('-') ? { value, escape_formulas: false } : value;
}

/**
 * Only text is formula-escaped, so that a negative amount stays a number. Pass `isEscaped` for
 * rows whose text is escaped already.
 */
export function renderCsvRows(rows: Cell[][], { isEscaped = false } = {}): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: !isEscaped,
    cast: {
      number: value => castNumberText(String(value)),
      boolean: value => (value ? 'Yes' : 'No'),
      object: ({ cents }) => castNumberText((Number(cents) / 100).toFixed(2)),
    },
  });
}

export function renderCsvFile(rows: Cell[][]): Buffer {
  return Buffer.from(byteOrderMark + renderCsvRows(rows));
}
