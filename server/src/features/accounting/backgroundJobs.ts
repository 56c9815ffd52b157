import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { enqueueJob, type BackgroundJob } from '../../jobs/job';
import { syncBatch } from './syncBatch';

/**
 * Runs `work` unless another sync of the company is running, whose older request could otherwise
 * overwrite a newer one. Returns whether it ran. PostgreSQL frees the lock if the process dies.
 */
function runExclusively(
  database: Database,
  companyId: string,
  work: () => Promise<void>,
): Promise<boolean> {
  const lockKey = sql`hashtextextended(${`accounting:${companyId}`}, 0)`;
  return database.transaction().execute(async transaction => {
    const { isLocked } = await transaction
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(${lockKey})`.as('isLocked'))
      .executeTakeFirstOrThrow();
    if (isLocked) {
      await work();
    }
    return isLocked;
  });
}

// Neither job is retried, because the next scheduled run does the same work.
export const syncCompanyLedgerJob: BackgroundJob<{ companyId: string }> = {
  name: 'sync_company_ledger',
  maxAttempts: 1,
  async run({ companyId }, services) {
    const {
      database,
      gateways: { accounting },
    } = services;
    if (!accounting) {
      return;
    }
    let hasMore = false;
    const didRun = await runExclusively(database, companyId, async () => {
      hasMore = await syncBatch(services, accounting, companyId);
    });
    // One batch a job lets other work, such as sign-in codes, run between batches.
    if (hasMore || !didRun) {
      await enqueueJob(
        database,
        syncCompanyLedgerJob,
        { companyId },
        { delayMinutes: didRun ? 0 : 1 },
      );
    }
  },
};

export const syncLedgersJob: BackgroundJob<unknown> = {
  name: 'sync_ledgers',
  maxAttempts: 1,
  schedule: '*/5 * * * *',
  async run(_payload, { database }) {
    const connections = await database
      .selectFrom('accountingConnections')
      .select('companyId')
      .where('isConnected', '=', true)
      .execute();
    for (const connection of connections) {
      await enqueueJob(database, syncCompanyLedgerJob, connection);
    }
  },
};

export const accountingBackgroundJobs: BackgroundJob<unknown>[] = [
  syncCompanyLedgerJob,
  syncLedgersJob,
];
