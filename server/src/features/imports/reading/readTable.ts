import { DomainError } from '@domain/errors';
import type { ImportKind } from '@domain/imports/fields';
import { importLimits } from '@domain/imports/limits';
import type { ImportMessage } from '@domain/imports/messages';
import { cleanCell } from './cells';
import { matchColumns, type Column } from './columns';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import { maxLeadingRowCount, type Sheet, type SheetRow } from './sheet';

/** A sheet whose `rows` are those below the header. */
export interface Table extends Sheet {
  columns: Column[];
  headerRowNumber: number;
  /** What the user should know about the file as a whole. */
  notices: ImportMessage[];
}

interface HeaderCandidate {
  sheet: Sheet;
  row: SheetRow;
  columns: Column[];
}

const zipSignature = Buffer.from('PK\x03\x04');

async function readSheets(content: Buffer): Promise<Sheet[]> {
  if (content.length > importLimits.fileBytes) {
    throw new DomainError('import_file_too_large');
  }
  const isZip = content.subarray(0, zipSignature.length).equals(zipSignature);
  const sheets = isZip ? await readWorkbook(content) : [await readDelimitedText(content)];
  return sheets.filter(sheet => sheet.rows.length > 0);
}

function listHeaderCandidates(kind: ImportKind, sheet: Sheet): HeaderCandidate[] {
  return sheet.rows.slice(0, maxLeadingRowCount).map(row => {
    if (row.cells.slice(importLimits.columnCount).some(Boolean)) {
      throw new DomainError('import_too_many_columns');
    }
    const titles = row.cells.slice(0, importLimits.columnCount).map(cleanCell);
    return { sheet, row, columns: matchColumns(kind, titles) };
  });
}

/** The row with the most known titles, or else the first row that has more than one cell. */
function chooseHeader(candidates: HeaderCandidate[]): HeaderCandidate | undefined {
  const scoreHeader = ({ columns }: HeaderCandidate): number =>
    2 * new Set(columns.flatMap(column => column.field ?? [])).size +
    Number(columns.filter(column => column.title).length > 1);
  return candidates.toSorted((first, second) => scoreHeader(second) - scoreHeader(first))[0];
}

function listNotices({ sheet, row }: HeaderCandidate, sheets: Sheet[]): ImportMessage[] {
  const notices: ImportMessage[] = [];
  if (sheet.rows[0] !== row) {
    notices.push({ code: 'header_row', values: { rowNumber: String(row.number) } });
  }
  if (sheets.length > 1) {
    notices.push({ code: 'one_sheet', values: { sheetName: sheet.name } });
  }
  return notices;
}

export async function readTable(kind: ImportKind, content: Buffer): Promise<Table> {
  const sheets = await readSheets(content);
  const header = chooseHeader(sheets.flatMap(sheet => listHeaderCandidates(kind, sheet)));
  const rows = header?.sheet.rows.filter(row => row.number > header.row.number) ?? [];
  if (!header || rows.length === 0) {
    throw new DomainError('import_empty');
  }
  if (rows.length > importLimits.rowCount) {
    throw new DomainError('import_too_many_rows');
  }
  return {
    ...header.sheet,
    rows,
    columns: header.columns,
    headerRowNumber: header.row.number,
    notices: listNotices(header, sheets),
  };
}
