import type { RecordChange } from '@domain/records';
import type { RuleSteps } from '@domain/rule';
import AsyncLock from 'async-lock';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { commitChannel } from '../features/sync/commitListener';
import { loadRecords, type CompanyScope } from './recordQueries';
import { writeChanges } from './recordWrites';

/** A transaction that holds its company's sync lock. */
export interface CompanyWrite extends CompanyScope {
  saveChanges(changes: RecordChange[]): Promise<void>;
}

export const maxQueuedWriters = 1000;

// Writers of one company queue here, so that each process gives them at most one connection.
const companyLocks = new AsyncLock({ maxPending: maxQueuedWriters });

// A host that loses power closes no connection, and its lock would last until TCP notices.
const limitIdleTime = sql`set_config('idle_in_transaction_session_timeout', '60s', true)`;

async function recordCommit(scope: CompanyScope, changes: RecordChange[]): Promise<void> {
  const { database, companyId } = scope;
  const distinctChanges = [
    ...new Map(changes.map(change => [`${change.type}:${change.id}`, change])).values(),
  ];
  await sql`
    with versions as (
      insert into record_versions (company_id, record_type, record_id, version)
      select ${companyId}, record_type, record_id, nextval('record_version_sequence')
      from unnest(
        ${distinctChanges.map(change => change.type)}::text[],
        ${distinctChanges.map(change => change.id)}::uuid[]
      ) as changed (record_type, record_id)
      on conflict (company_id, record_type, record_id) do update set version = excluded.version
      returning version
    ), latest as (
      update company_sync
      set commit_id = gen_random_uuid(), version = (select max(version) from versions)
      where company_id = ${companyId}
      returning company_id, commit_id
    )
    insert into sync_commits (company_id, id) select company_id, commit_id from latest
  `.execute(database);
  // PostgreSQL delivers the notification at commit, and drops it on rollback.
  await sql`select pg_notify(${commitChannel}, ${companyId})`.execute(database);
}

async function runLockedTransaction<Result>(
  database: Database,
  companyId: string,
  work: (write: CompanyWrite) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    // The upsert takes the row lock, and creates the row in a new company's first transaction.
    await transaction
      .insertInto('companySync')
      .values({ companyId })
      .onConflict(conflict => conflict.column('companyId').doUpdateSet({ companyId }))
      .returning(limitIdleTime.as('idleTimeout'))
      .execute();
    const scope = { database: transaction, companyId };
    const savedChanges: RecordChange[] = [];
    const result = await work({
      ...scope,
      async saveChanges(changes) {
        await writeChanges(scope, changes);
        changes.forEach(change => savedChanges.push(change));
      },
    });
    if (savedChanges.length > 0) {
      await recordCommit(scope, savedChanges);
    }
    return result;
  });
}

/**
 * Runs `work` in the one transaction of a request. Every change to a synced record goes through
 * here. Keep mail, rendering and password hashing outside it, because it blocks the company's
 * other writers.
 */
export function runCompanyWrite<Result>(
  database: Database,
  companyId: string,
  work: (write: CompanyWrite) => Promise<Result>,
): Promise<Result> {
  return companyLocks.acquire(companyId, () => runLockedTransaction(database, companyId, work));
}

/** True when `runCompanyWrite` refused a writer because `maxQueuedWriters` were waiting. */
export function isWriteQueueFull(error: Error): boolean {
  return error.name === 'AsyncLockMaxPendingError';
}

/** Runs the steps of a domain rule, answering each of its queries from PostgreSQL. */
export async function runRuleSteps<Result>(
  scope: CompanyScope,
  steps: RuleSteps<Result>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    const { type, field, value } = step.value;
    step = steps.next(await loadRecords(scope, type, field as 'id', value));
  }
  return step.value;
}
