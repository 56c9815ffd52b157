import type { AnyRecord, RecordChange, RecordType } from '@domain/records';
import { sql } from 'kysely';
import type { CompanyScope } from './recordQueries';
import { recordTables } from './recordTables';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

async function upsertRecords(
  scope: CompanyScope,
  type: RecordType,
  records: AnyRecord[],
): Promise<void> {
  const { tableName, schema } = recordTables[type];
  const table = toSnakeCase(tableName);
  const columns = Object.keys(schema.shape).map(field => ({
    field: field as keyof AnyRecord,
    name: toSnakeCase(field),
  }));
  const rows = records.map(record => {
    const row: Record<string, unknown> = {};
    // An omitted key is read as null, and is less JSON for PostgreSQL to parse.
    columns.forEach(({ field, name }) => (row[name] = record[field] ?? undefined));
    return row;
  });
  // The identifiers come from `recordTables`. The rows travel as one JSON parameter.
  const columnList = sql.raw(columns.map(({ name }) => `"${name}"`).join());
  const assignments = sql.raw(columns.map(({ name }) => `"${name}" = excluded."${name}"`).join());
  await sql`
    insert into ${sql.raw(table)} (company_id, ${columnList})
    select ${scope.companyId}, ${columnList}
    from json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(rows)})
    on conflict (company_id, id) do update set ${assignments}
  `.execute(scope.database);
}

async function deleteRecords(scope: CompanyScope, type: RecordType, ids: string[]): Promise<void> {
  await sql`
    delete from ${sql.table(recordTables[type].tableName)}
    where company_id = ${scope.companyId} and id = any(${ids}::uuid[])
  `.execute(scope.database);
}

interface ChangeRun {
  type: RecordType;
  isDeletion: boolean;
  recordsById: Map<string, AnyRecord | null>;
}

/** Groups neighbors of the same type and kind, which keeps the order that foreign keys need. */
function groupIntoRuns(changes: RecordChange[]): ChangeRun[] {
  const runs: ChangeRun[] = [];
  for (const { type, id, record } of changes) {
    const isDeletion = record === null;
    const run = runs.at(-1);
    if (run?.type === type && run.isDeletion === isDeletion && !run.recordsById.has(id)) {
      run.recordsById.set(id, record);
    } else {
      runs.push({ type, isDeletion, recordsById: new Map([[id, record]]) });
    }
  }
  return runs;
}

/** Writes rows only. Use `CompanyWrite.saveChanges`, which also gives each change a version. */
export async function writeChanges(scope: CompanyScope, changes: RecordChange[]): Promise<void> {
  for (const { type, isDeletion, recordsById } of groupIntoRuns(changes)) {
    if (isDeletion) {
      await deleteRecords(scope, type, [...recordsById.keys()]);
    } else {
      await upsertRecords(scope, type, [...recordsById.values()] as AnyRecord[]);
    }
  }
}
