import { DomainError } from '@domain/errors';
import type { RowFilter } from '@domain/imports/fields';
import { sql } from 'kysely';
import type { CompanyScope } from '../../records/recordQueries';
import type { ImportSource } from './planning/planImport';
import type { ImportSummary, RowResult } from './schemas';

const summaryColumns = [
  'id',
  'kind',
  'fileName',
  'status',
  'progress',
  'createdAt',
  'report',
] as const;
const maxListedImportCount = 20;
const rowPageSize = 50;

export async function loadImport(
  { database, companyId }: CompanyScope,
  id: string,
): Promise<ImportSummary> {
  return database
    .selectFrom('imports')
    .select(summaryColumns)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .$castTo<ImportSummary>()
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));
}

export function listStartedImports({
  database,
  companyId,
}: CompanyScope): Promise<ImportSummary[]> {
  return database
    .selectFrom('imports')
    .select(summaryColumns)
    .where('companyId', '=', companyId)
    .where('status', '<>', 'draft')
    .orderBy('createdAt', 'desc')
    .limit(maxListedImportCount)
    .$castTo<ImportSummary>()
    .execute();
}

/** The uploaded file with its current column mapping. Throws once the run has ended. */
export async function loadImportSource(scope: CompanyScope, id: string): Promise<ImportSource> {
  const { kind, report } = await loadImport(scope, id);
  const { content } = await scope.database
    .selectFrom('imports')
    .select('content')
    .where('companyId', '=', scope.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!content) {
    throw new DomainError('import_already_started');
  }
  return { kind, content, fields: report.columns.map(column => column.field) };
}

export async function listRowResults(
  scope: CompanyScope,
  id: string,
  { filter, offset }: { filter: RowFilter; offset: number },
): Promise<RowResult[]> {
  await loadImport(scope, id);
  const condition =
    filter === 'flagged'
      ? sql`result->>'outcome' <> 'skipped' and result->'messages' <> '[]'`
      : sql`result->>'outcome' = ${filter}`;
  const { rows } = await sql<{ result: RowResult }>`
    select result
    from imports, jsonb_array_elements(row_results) with ordinality as results (result, index)
    where company_id = ${scope.companyId} and id = ${id} and ${condition}
    order by index offset ${offset} limit ${rowPageSize}
  `.execute(scope.database);
  return rows.map(row => row.result);
}
