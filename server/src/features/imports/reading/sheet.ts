import { importLimits } from '@domain/imports/limits';

export interface SheetRow {
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  number: number;
  cells: string[];
}

/** The non-empty rows of a text file, or of one sheet of a workbook. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** The columns with a cell that a workbook stores as a number, and so without leading zeros. */
  numericColumnIndexes: Set<number>;
}

/** The header is searched for among this many rows. */
export const maxLeadingRowCount = 30;

export const maxSheetRowCount = maxLeadingRowCount + importLimits.rowCount;
