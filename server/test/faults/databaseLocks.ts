import { waitUntil } from './deploymentAccounts';

/** Runs `statement` in a transaction that holds its locks until `release`. */
async function holdLock(deployment, statement, values = []) {
  const client = await deployment.connectDatabase();
  await client.query('begin');
  await client.query(statement, values);

  async function countWaiters() {
    // Without this, a transaction keeps seeing its first snapshot of pg_stat_activity.
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query not like '%graphile%'`,
    );
    return rowCount;
  }

  return {
    countWaiters,
    waitForWaiters: (count = 1) => waitUntil(async () => (await countWaiters()) >= count),
    release: () => client.query('rollback'),
  };
}

/** Stops the company's writers before they write. */
export function holdCompanyLock(deployment, { companyId }) {
  return holdLock(deployment, 'select from company_sync where company_id = $1 for update', [
    companyId,
  ]);
}

/** Stops every writer after it has written its records, and before it commits. */
export function holdCommitLock(deployment) {
  return holdLock(deployment, 'lock table sync_commits in share mode');
}
