import { fieldErrorMessages } from '@domain/fieldErrors';
import { parseNumberInput } from '@domain/numberInput';
import { checkCurve, listCurvePoints } from '@domain/pumps/curveValidation';
import { listFieldErrors, type FieldError } from '@domain/validation';
import { parse } from 'csv-parse/sync';
import type { CatalogModel } from './schemas';

/** The CSV column of each field that every row of one model repeats. */
const modelColumns = {
  brand: 'brand',
  series: 'series',
  model: 'model',
  hp: 'hp',
  diameterIn: 'diameter_in',
  minGpm: 'min_gpm',
  maxGpm: 'max_gpm',
  source: 'source_id',
} as const;
const columnsByField = { ...modelColumns, gpm: 'flow_gpm', headFt: 'head_ft' } as const;
const requiredColumns = Object.values(columnsByField);

type Column = (typeof requiredColumns)[number];

interface Row {
  line: number;
  cells: Record<Column, string>;
}

type ModelRows = [Row, ...Row[]];

/** Its message has one line for each problem in the file. */
export class CurveFileError extends Error {
  constructor(problems: string[]) {
    super(problems.join('\n'));
  }
}

function parseHeader(header: string[]): string[] {
  const columns = header.map(name => name.trim().toLowerCase());
  const wrongColumns = requiredColumns.filter(
    column => columns.filter(name => name === column).length !== 1,
  );
  if (wrongColumns.length > 0) {
    throw new Error(
      `The first row must name each of these columns once, separated by commas: ${wrongColumns.join(', ')}`,
    );
  }
  return columns;
}

function readRows(content: Uint8Array): Row[] {
  try {
    return parse<Row, Record<string, string>>(
      new TextDecoder('utf-8', { fatal: true }).decode(content),
      {
        columns: parseHeader,
        record_delimiter: ['\r\n', '\n', '\r'],
        trim: true,
        skip_empty_lines: true,
        skip_records_with_empty_values: true,
        on_record: (cells, { lines }) => ({ line: lines, cells: cells as Row['cells'] }),
      },
    );
  } catch (error) {
    throw new CurveFileError([`The file is not a valid curve CSV. ${(error as Error).message}`]);
  }
}

function groupRowsByModel(rows: Row[]): Map<string, ModelRows> {
  const rowsById = new Map<string, ModelRows>();
  for (const row of rows) {
    const id = `${row.cells.brand}:${row.cells.model}`;
    rowsById.set(id, [...(rowsById.get(id) ?? []), row] as ModelRows);
  }
  return rowsById;
}

/** Blank and malformed numbers become `NaN`, which `checkCurve` reports. */
function buildModel(id: string, rows: ModelRows): CatalogModel {
  const parseNumber = (text: string): number => parseNumberInput(text) ?? NaN;
  const { cells } = rows[0];
  return {
    id,
    brand: cells.brand,
    series: cells.series,
    model: cells.model,
    hp: parseNumber(cells.hp),
    diameterIn: parseNumber(cells.diameter_in),
    minGpm: parseNumber(cells.min_gpm),
    maxGpm: parseNumber(cells.max_gpm),
    curve: rows.map(row => ({
      gpm: parseNumber(row.cells.flow_gpm),
      headFt: parseNumber(row.cells.head_ft),
    })),
    source: cells.source_id,
  };
}

function describeCell({ line, cells }: Row, column: Column, message: string): string {
  return `Line ${line}, ${column} ${JSON.stringify(cells[column])}: ${message}`;
}

function describeFieldError(rows: ModelRows, { field, code, limit }: FieldError): string {
  const [modelField, pointIndex, pointField] = field.split('.');
  const column =
    columnsByField[(pointField ?? modelField) as keyof typeof columnsByField] ?? 'model';
  const message = fieldErrorMessages[code].replace('{{limit}}', String(limit));
  const hint = code === 'too_few_points' ? ' Its rows must spell the brand and model alike.' : '';
  return describeCell(rows[Number(pointIndex)] ?? rows[0], column, message + hint);
}

function listProblems(model: CatalogModel, rows: ModelRows): string[] {
  const [firstRow] = rows;
  const fieldErrors = listFieldErrors({
    ...checkCurve(model),
    ...(model.source === '' && { source: { code: 'required' } }),
  });
  const conflicts = rows.flatMap(row =>
    Object.values(modelColumns)
      .filter(column => row.cells[column] !== firstRow.cells[column])
      .map(column =>
        describeCell(row, column, `Differs from line ${firstRow.line} of the same model.`),
      ),
  );
  return [...fieldErrors.map(error => describeFieldError(rows, error)), ...conflicts];
}

/** Parses a CSV file with one row per curve point. Throws a `CurveFileError` for any bad row. */
export function parseCurveFile(content: Uint8Array): CatalogModel[] {
  const entries = [...groupRowsByModel(readRows(content))].map(([id, rows]) => ({
    rows,
    model: buildModel(id, rows),
  }));
  if (entries.length === 0) {
    throw new CurveFileError(['The file has no curve rows.']);
  }
  const problems = entries.flatMap(({ model, rows }) => listProblems(model, rows));
  if (problems.length > 0) {
    throw new CurveFileError(problems);
  }
  return entries.map(({ model }) => ({ ...model, curve: listCurvePoints(model.curve) }));
}
