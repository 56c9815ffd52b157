import type { LookupField, RecordMap, RecordType } from '@domain/records';
import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import { recordTables } from './recordTables';

// The table is chosen at run time here. `recordTables` ties each record type to its columns.
type AnyTables = Record<string, Record<string, unknown>>;

/** A transaction or connection, with the one company whose records it may touch. */
export interface CompanyScope {
  database: Database;
  companyId: string;
}

function widenTables(database: Database): Kysely<AnyTables> {
  return database as unknown as Kysely<AnyTables>;
}

export function selectRecords<T extends RecordType>(
  { database, companyId }: CompanyScope,
  type: T,
): SelectQueryBuilder<AnyTables, string, RecordMap[T]> {
  const { tableName, schema } = recordTables[type];
  return widenTables(database)
    .selectFrom(tableName as string)
    .select(Object.keys(schema.shape))
    .where('companyId', '=', companyId)
    .$castTo<RecordMap[T]>();
}

export function loadRecords<T extends RecordType>(
  scope: CompanyScope,
  type: T,
  field: LookupField<T> | 'id',
  value: string,
): Promise<RecordMap[T][]> {
  return selectRecords(scope, type)
    .where(sql.ref(field), '=', value)
    .$castTo()
    .execute() as Promise<RecordMap[T][]>;
}

/** PostgreSQL names the fields, because renaming them in each row would slow a first sync. */
export async function loadRecordsByIds<T extends RecordType>(
  scope: CompanyScope,
  type: T,
  ids: string[],
): Promise<RecordMap[T][]> {
  const fields = Object.keys(recordTables[type].schema.shape);
  const query = selectRecords(scope, type)
    .clearSelect()
    .select(fields.map(field => sql.ref(field).as(sql.raw(`"${field}"`))))
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .compile();
  const { rows } = await scope.database.withoutPlugins().executeQuery(query);
  return rows as unknown as RecordMap[T][];
}
