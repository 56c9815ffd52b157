import type { ImportKind } from '@domain/imports/fields';
import type { Actor } from '@domain/permissions';
import { putRecord, type RecordChange, type RecordType } from '@domain/records';
import type { Database } from '../../db/database';
import { selectRecords, type CompanyScope } from '../../records/recordQueries';
import { planImport, type ImportPlan, type ImportSource } from './planning/planImport';

export interface CompanyImportPlan extends ImportPlan {
  /** The company's sync version when its records were read. */
  plannedVersion: number;
}

const pageSize = 2000;

const existingTypesByKind: Record<ImportKind, RecordType[]> = {
  customers: ['company', 'billingSettings', 'customer', 'site', 'well', 'equipment', 'invoice'],
  items: ['priceItem'],
};

/** Reads in pages, because mapping one large result would block the event loop. */
async function loadExistingRecords(scope: CompanyScope, type: RecordType): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  let query = selectRecords(scope, type).orderBy('id').limit(pageSize);
  if (type === 'invoice') {
    query = query.where('kind', '=', 'openingBalance');
  }
  let page;
  do {
    const lastId = changes.at(-1)?.id;
    page = await (lastId ? query.where('id', '>', lastId) : query).execute();
    changes.push(...page.map(record => putRecord(type, record)));
  } while (page.length === pageSize);
  return changes;
}

/** Plans `source` against the current records of the company of `actor`. */
export async function planCompanyImport(
  database: Database,
  actor: Actor,
  source: ImportSource,
): Promise<CompanyImportPlan> {
  const scope = { database, companyId: actor.companyId };
  // It is read first, so that a change during the reads below has a higher version.
  const { version: plannedVersion } = await database
    .selectFrom('companySync')
    .select('version')
    .where('companyId', '=', scope.companyId)
    .executeTakeFirstOrThrow();
  let existingRecords: RecordChange[] = [];
  for (const type of existingTypesByKind[source.kind]) {
    existingRecords = existingRecords.concat(await loadExistingRecords(scope, type));
  }
  const context = { ...actor, occurredAt: new Date().toISOString() };
  return { ...(await planImport(source, existingRecords, context)), plannedVersion };
}

/** True when a record of a type that planning reads has changed since the import was planned. */
export async function isPlanStale(
  { database, companyId }: CompanyScope,
  importId: string,
): Promise<boolean> {
  const { kind, plannedVersion } = await database
    .selectFrom('imports')
    .select(['kind', 'plannedVersion'])
    .where('companyId', '=', companyId)
    .where('id', '=', importId)
    .executeTakeFirstOrThrow();
  const change = await database
    .selectFrom('recordVersions')
    .select('version')
    .where('companyId', '=', companyId)
    .where('version', '>', plannedVersion)
    .where('recordType', 'in', existingTypesByKind[kind as ImportKind])
    .limit(1)
    .executeTakeFirst();
  return change !== undefined;
}
