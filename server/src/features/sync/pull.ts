import { hasPermission, type Actor } from '@domain/permissions';
import {
  deleteRecord,
  putRecord,
  type AnyRecord,
  type RecordChange,
  type RecordType,
} from '@domain/records';
import { getReadPermission, redactRecord } from '@domain/visibility';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { DB } from '../../db/schema';
import { loadRecordsByIds, type CompanyScope } from '../../records/recordQueries';
import { recordTables } from '../../records/recordTables';
import { decodeCursor, encodeCursor, isKnownCursor, type Cursor } from './cursor';

const pullPageSize = 1000;
const laterCursorCount = 2;

export interface PullPage {
  changes: RecordChange[];
  cursor: string;
  laterCursors: string[];
  hasMore: boolean;
  reset: boolean;
}

interface VersionRow {
  type: RecordType;
  id: string;
  version: number;
}

function loadLatestCommit({ database, companyId }: CompanyScope): Promise<Cursor> {
  return database
    .selectFrom('companySync')
    .select(['commitId', 'version'])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
}

function selectVersions(
  { database, companyId }: CompanyScope,
  { role }: Actor,
  after: number,
): SelectQueryBuilder<DB, 'recordVersions', object> {
  const readableTypes = (Object.keys(recordTables) as RecordType[]).filter(type =>
    hasPermission(role, getReadPermission(type)),
  );
  return database
    .selectFrom('recordVersions')
    .where('companyId', '=', companyId)
    .where('version', '>', after)
    .where(sql<boolean>`record_type = any(${readableTypes})`)
    .orderBy('version');
}

function loadVersionRows(scope: CompanyScope, actor: Actor, after: number): Promise<VersionRow[]> {
  return selectVersions(scope, actor, after)
    .select(['recordType as type', 'recordId as id', 'version'])
    .limit(pullPageSize)
    .$castTo<VersionRow>()
    .execute();
}

/** The cursors at the ends of the full pages that follow `cursor`. */
async function loadLaterCursors(
  scope: CompanyScope,
  actor: Actor,
  { commitId, version }: Cursor,
): Promise<string[]> {
  const versions = selectVersions(scope, actor, version)
    .select(['version', sql<number>`row_number() over (order by version)`.as('position')])
    .limit(laterCursorCount * pullPageSize);
  const pageEnds = await scope.database
    .selectFrom(versions.as('versions'))
    .select('version')
    .where(sql<boolean>`position % ${pullPageSize} = 0`)
    .orderBy('version')
    .execute();
  return pageEnds.map(pageEnd => encodeCursor({ commitId, version: pageEnd.version }, actor));
}

async function loadChanges(
  scope: CompanyScope,
  actor: Actor,
  rows: VersionRow[],
): Promise<RecordChange[]> {
  const recordsByType = new Map<RecordType, Map<string, AnyRecord>>();
  for (const type of new Set(rows.map(row => row.type))) {
    const ids = rows.filter(row => row.type === type).map(row => row.id);
    const records = await loadRecordsByIds(scope, type, ids);
    recordsByType.set(type, new Map(records.map(record => [record.id, record])));
  }
  return rows.flatMap(({ type, id }) => {
    const record = recordsByType.get(type)?.get(id);
    if (!record) {
      return deleteRecord(type, id);
    }
    const visibleRecord = redactRecord(type, record, actor);
    return visibleRecord ? putRecord(type, visibleRecord) : [];
  });
}

async function loadPage(scope: CompanyScope, actor: Actor, since?: string): Promise<PullPage> {
  const cursor = since ? decodeCursor(since, actor) : null;
  const reset = Boolean(since) && !(await isKnownCursor(scope, cursor));
  const latest = await loadLatestCommit(scope);
  const rows = await loadVersionRows(scope, actor, cursor && !reset ? cursor.version : 0);
  const nextCursor = { ...latest, version: rows[pullPageSize - 1]?.version ?? latest.version };
  const hasMore = nextCursor.version < latest.version;
  return {
    changes: await loadChanges(scope, actor, rows),
    cursor: encodeCursor(nextCursor, actor),
    laterCursors: hasMore ? await loadLaterCursors(scope, actor, nextCursor) : [],
    hasMore,
    reset,
  };
}

/** The cursor of a phone that has every change. */
export async function loadLatestCursor(database: Database, actor: Actor): Promise<string> {
  return encodeCursor(await loadLatestCommit({ database, companyId: actor.companyId }), actor);
}

/** Returns the next page after `since`. With `reset`, the page starts from the first record. */
export function pullChanges(database: Database, actor: Actor, since?: string): Promise<PullPage> {
  const { companyId } = actor;
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(snapshot => loadPage({ database: snapshot, companyId }, actor, since));
}
