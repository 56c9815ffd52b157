import { setImmediate } from 'node:timers/promises';
import {
  importedTypes,
  type ImportedType,
  type ImportField,
  type ImportKind,
} from '@domain/imports/fields';
import type { ImportMessage } from '@domain/imports/messages';
import type { RecordChange } from '@domain/records';
import type { RuleContext } from '@domain/rule';
import { cleanCell } from '../reading/cells';
import { readTable, type Table } from '../reading/readTable';
import { isWellheadLayout } from '../reading/readWellheadRow';
import { RowError } from '../reading/rowError';
import { assertDataRow } from '../reading/rowShape';
import type { SheetRow } from '../reading/sheet';
import type { ImportReport, RowResult } from '../schemas';
import { createRowPlanner, type RowPlanner } from './rowPlanners';
import { Workspace } from './workspace';

export interface ImportSource {
  kind: ImportKind;
  content: Buffer;
  /** The meaning of each column, in place of the one that its title suggests. */
  fields?: (ImportField | null)[];
}

export interface ImportPlan {
  report: ImportReport;
  rowResults: RowResult[];
  additions: RecordChange[];
}

const maxSliceMs = 10;
const maxLabelLength = 80;
const exampleRowCount = 200;
const nameFields: ImportField[] = [
  'name',
  'companyName',
  'firstName',
  'lastName',
  'itemName',
  'description',
];

/** Yields to the event loop every `maxSliceMs`, so that other requests are served meanwhile. */
async function forEachInSlices<Item>(items: Item[], visit: (item: Item) => void): Promise<void> {
  let sliceStart = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - sliceStart > maxSliceMs) {
      await setImmediate();
      sliceStart = performance.now();
    }
  }
}

function shortenText(text: string): string {
  return cleanCell(text.slice(0, maxLabelLength)).replace(/\s+/g, ' ');
}

function buildRowLabel({ cells }: SheetRow, { columns }: Table): string {
  const getText = (field: ImportField): string =>
    shortenText(cells[columns.findIndex(column => column.field === field)] ?? '');
  return (
    getText('name') ||
    getText('itemName') ||
    getText('companyName') ||
    `${getText('firstName')} ${getText('lastName')}`.trim() ||
    getText('description')
  );
}

function planRow(
  row: SheetRow,
  table: Table,
  planner: RowPlanner,
  workspace: Workspace,
): RowResult {
  const label = buildRowLabel(row, table);
  try {
    assertDataRow(row, table.columns);
    const messages = planner.planRow(row);
    const addedTypes = workspace.commitRow().map(change => change.type as ImportedType);
    return {
      rowNumber: row.number,
      label,
      outcome: addedTypes.length > 0 ? 'added' : 'matched',
      addedTypes,
      messages,
    };
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    workspace.discardRow();
    return {
      rowNumber: row.number,
      label,
      outcome: 'skipped',
      addedTypes: [],
      messages: [error.reason],
    };
  }
}

function describeColumns({ columns, rows }: Table): ImportReport['columns'] {
  const exampleRows = rows.slice(0, exampleRowCount);
  return columns.map(({ title, field }, index) => ({
    title: shortenText(title),
    field,
    example: shortenText(exampleRows.find(row => row.cells[index]?.trim())?.cells[index] ?? ''),
  }));
}

function buildReport(
  table: Table,
  notices: ImportMessage[],
  rowResults: RowResult[],
  additions: RecordChange[],
): ImportReport {
  const countRows = (outcome: RowResult['outcome']): number =>
    rowResults.filter(result => result.outcome === outcome).length;
  return {
    headerRowNumber: table.headerRowNumber,
    columns: describeColumns(table),
    isWellheadExport: isWellheadLayout(table.columns),
    hasNameColumn: table.columns.some(({ field }) => field && nameFields.includes(field)),
    notices,
    rowCounts: {
      added: countRows('added'),
      matched: countRows('matched'),
      skipped: countRows('skipped'),
      flagged: rowResults.filter(
        ({ outcome, messages }) => outcome !== 'skipped' && messages.length > 0,
      ).length,
    },
    recordCounts: Object.fromEntries(
      importedTypes.map(type => [type, additions.filter(change => change.type === type).length]),
    ) as ImportReport['recordCounts'],
    openingBalanceCents: additions.reduce(
      (sum, { type, record }) => sum + (type === 'invoice' && record ? record.total : 0),
      0,
    ),
  };
}

/** Calculates what `source` adds to `existingRecords`, which include the company. Writes nothing. */
export async function planImport(
  { kind, content, fields }: ImportSource,
  existingRecords: RecordChange[],
  context: RuleContext,
): Promise<ImportPlan> {
  const table = await readTable(kind, content);
  if (fields) {
    table.columns = table.columns.map((column, index) => ({
      ...column,
      field: fields[index] ?? null,
    }));
  }
  const workspace = new Workspace(context);
  const planner = createRowPlanner(kind, workspace, table);
  await forEachInSlices(existingRecords, change => workspace.loadRecord(change));
  await forEachInSlices(existingRecords, change => planner.indexRecord(change));
  const rowResults: RowResult[] = [];
  await forEachInSlices(table.rows, row =>
    rowResults.push(planRow(row, table, planner, workspace)),
  );
  const additions = workspace.listAdditions();
  const report = buildReport(table, [...table.notices, ...planner.notices], rowResults, additions);
  return { report, rowResults, additions };
}
