import type { LookupField, RecordChange, RecordMap, RecordType } from '@domain/records';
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

export function loadRecordsByIds<T extends RecordType>(
  scope: CompanyScope,
  type: T,
  ids: string[],
): Promise<RecordMap[T][]> {
  return selectRecords(scope, type)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute() as Promise<RecordMap[T][]>;
}

/** Writes one row. Use `CompanyWrite.saveChanges`, which also gives the change a version. */
export async function writeChange(scope: CompanyScope, change: RecordChange): Promise<void> {
  const { companyId } = scope;
  const database = widenTables(scope.database);
  const tableName: string = recordTables[change.type].tableName;
  if (change.record === null) {
    await database
      .deleteFrom(tableName)
      .where('companyId', '=', companyId)
      .where('id', '=', change.id)
      .execute();
    return;
  }
  // Objects and arrays are stored in jsonb columns. pg would send an array as a PostgreSQL array.
  const columns = Object.fromEntries(
    Object.entries(change.record).map(([field, value]) => [
      field,
      value !== null && typeof value === 'object' ? JSON.stringify(value) : value,
    ]),
  );
  await database
    .insertInto(tableName)
    .values({ ...columns, companyId })
    .onConflict(conflict => conflict.columns(['companyId', 'id']).doUpdateSet(columns))
    .execute();
}
