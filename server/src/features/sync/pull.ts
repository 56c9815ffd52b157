import { hasPermission, type Actor } from '@domain/permissions';
import { deleteRecord, putRecord, type RecordChange, type RecordType } from '@domain/records';
import { getReadPermission, redactRecord } from '@domain/visibility';
import type { Database } from '../../db/database';
import { loadRecordsByIds, type CompanyScope } from '../../records/recordQueries';
import { recordTables } from '../../records/recordTables';
import { decodeCursor, encodeCursor, isKnownCursor, type Cursor } from './cursor';

export const pullPageSize = 1000;

export interface PullPage {
  changes: RecordChange[];
  cursor: string;
  hasMore: boolean;
  reset: boolean;
}

interface VersionRow {
  recordType: RecordType;
  recordId: string;
  version: number;
}

function loadLatestCommit({ database, companyId }: CompanyScope): Promise<Cursor> {
  return database
    .selectFrom('companySync')
    .select(['commitId', 'version'])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
}

function loadVersionRows(scope: CompanyScope, actor: Actor, after: number): Promise<VersionRow[]> {
  const readableTypes = (Object.keys(recordTables) as RecordType[]).filter(type =>
    hasPermission(actor.role, getReadPermission(type)),
  );
  return scope.database
    .selectFrom('recordVersions')
    .select(['recordType', 'recordId', 'version'])
    .where('companyId', '=', scope.companyId)
    .where('version', '>', after)
    .where('recordType', 'in', readableTypes)
    .orderBy('version')
    .limit(pullPageSize)
    .$castTo<VersionRow>()
    .execute();
}

async function loadChanges(
  scope: CompanyScope,
  actor: Actor,
  rows: VersionRow[],
): Promise<RecordChange[]> {
  // A `null` entry is a record hidden from the actor. A missing entry is a deleted record.
  const changesByKey = new Map<string, RecordChange | null>();
  for (const type of new Set(rows.map(row => row.recordType))) {
    const ids = rows.filter(row => row.recordType === type).map(row => row.recordId);
    for (const record of await loadRecordsByIds(scope, type, ids)) {
      const visibleRecord = redactRecord(type, record, actor);
      changesByKey.set(`${type}:${record.id}`, visibleRecord && putRecord(type, visibleRecord));
    }
  }
  return rows.flatMap(({ recordType, recordId }) => {
    const change = changesByKey.get(`${recordType}:${recordId}`);
    return change === undefined ? deleteRecord(recordType, recordId) : (change ?? []);
  });
}

async function loadPage(scope: CompanyScope, actor: Actor, since?: string): Promise<PullPage> {
  const cursor = since ? decodeCursor(since, actor) : null;
  const reset = Boolean(since) && !(await isKnownCursor(scope, cursor));
  const latest = await loadLatestCommit(scope);
  const rows = await loadVersionRows(scope, actor, cursor && !reset ? cursor.version : 0);
  const version = rows[pullPageSize - 1]?.version ?? latest.version;
  return {
    changes: await loadChanges(scope, actor, rows),
    cursor: encodeCursor({ commitId: latest.commitId, version }, actor),
    hasMore: version < latest.version,
    reset,
  };
}

/** The cursor of a phone that has every change. */
export async function loadLatestCursor(database: Database, actor: Actor): Promise<string> {
  return encodeCursor(await loadLatestCommit({ database, companyId: actor.companyId }), actor);
}

/** Returns the next page after `since`. With `reset`, the page starts from the first record. */
export async function pullChanges(
  database: Database,
  actor: Actor,
  since?: string,
): Promise<PullPage> {
  const { companyId } = actor;
  const latestCursor = await loadLatestCursor(database, actor);
  if (since === latestCursor) {
    return { changes: [], cursor: latestCursor, hasMore: false, reset: false };
  }
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(snapshot => loadPage({ database: snapshot, companyId }, actor, since));
}
