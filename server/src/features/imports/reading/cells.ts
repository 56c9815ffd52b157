import type { ImportField } from '@domain/imports/fields';
import type { ImportMessage, ImportMessageCode } from '@domain/imports/messages';
import { unescapeFormula } from '../wellheadLayout';
import type { Column } from './columns';
import { quoteValue, RowError } from './rowError';
import type { SheetRow } from './sheet';

export interface Cell {
  title: string;
  text: string;
}

/** The filled cells of one row, by the meaning of their columns. */
export interface RowCells {
  list(field: ImportField, siteNumber?: number): Cell[];
  /** Throws a `RowError` when two columns hold different values for `field`. */
  find(field: ImportField, siteNumber?: number): Cell | undefined;
  getText(field: ImportField, siteNumber?: number): string;
}

/** Printable ASCII that starts with a letter or a digit. Most cells are, and need only trimming. */
const plainTextPattern = /^(\w[ -~]*)?$/;
const placeholderPattern = /^(n\/a|#n\/a|none|null|unknown|unk|tbd|[-–—?]+)$/i;

/** Removes padding, invisible characters, and the `="007"` or `'007` that keeps a cell as text. */
export function cleanCell(rawText: string): string {
  if (plainTextPattern.test(rawText)) {
    return rawText.trim();
  }
  const text = rawText
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/(?![\n\t])\p{Cc}|[\u200b\u200e\u200f\u00ad\ufeff]/gu, '')
    .replace(/[０-９]/g, digit => digit.normalize('NFKC'))
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=\d+$)/, '');
  return unescapeFormula(text).normalize().toWellFormed();
}

export function buildCellError(
  { title, text }: Cell,
  code: ImportMessageCode,
  values?: ImportMessage['values'],
): RowError {
  return new RowError({ code, values: { title, text: quoteValue(text), ...values } });
}

export function readRowCells(row: SheetRow, columns: Column[]): RowCells {
  const cellsByField = new Map<ImportField, (Cell & { siteNumber: number })[]>();
  columns.forEach(({ field, title, siteNumber }, index) => {
    const text = field ? cleanCell(row.cells[index] ?? '') : '';
    if (field && text !== '' && !placeholderPattern.test(text)) {
      cellsByField.set(field, [...(cellsByField.get(field) ?? []), { title, text, siteNumber }]);
    }
  });

  function list(field: ImportField, siteNumber?: number): Cell[] {
    const cells = cellsByField.get(field) ?? [];
    return siteNumber === undefined ? cells : cells.filter(cell => cell.siteNumber === siteNumber);
  }

  function find(field: ImportField, siteNumber?: number): Cell | undefined {
    const cells = list(field, siteNumber);
    const first = cells[0];
    const conflictingCell = cells.find(cell => cell.text !== first?.text);
    if (first && conflictingCell) {
      throw buildCellError(conflictingCell, 'conflicting_columns', { otherTitle: first.title });
    }
    return first;
  }

  return { list, find, getText: (field, siteNumber) => find(field, siteNumber)?.text ?? '' };
}

export function readBoolean(cell: Cell | undefined): boolean | null {
  if (!cell) {
    return null;
  }
  if (/^(y|yes|t|true|1|x|tax|taxable)$/i.test(cell.text)) {
    return true;
  }
  if (/^(n|no|f|false|0|non|non-?taxable|exempt)$/i.test(cell.text)) {
    return false;
  }
  throw buildCellError(cell, 'not_boolean');
}

/** Reads a serial, a phone number or the like, which a spreadsheet may have treated as a quantity. */
export function readIdentifier(cell: Cell | undefined): string {
  if (cell && /^\d([.,]\d+)?e\+\d+$/i.test(cell.text)) {
    throw buildCellError(cell, 'shortened_number');
  }
  const text = cell?.text ?? '';
  return /^(\d+|\d{1,3}(,\d{3})+)(\.0)?$/.test(text) ? text.replace(/,|\.0$/g, '') : text;
}
