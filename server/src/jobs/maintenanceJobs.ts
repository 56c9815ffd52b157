import { sql } from 'kysely';
import { sessionIdleTimeoutMs } from '../features/auth/sessions';
import type { BackgroundJob } from './job';

/** Twice a session's life, so that a phone at the end of it finds its cursor and its results. */
const syncHistoryRetentionMs = 2 * sessionIdleTimeoutMs;

export const pruneSyncHistoryJob: BackgroundJob<unknown> = {
  name: 'prune_sync_history',
  maxAttempts: 1,
  schedule: '7 8 * * *',
  async run(_payload, { database }) {
    const cutoff = new Date(Date.now() - syncHistoryRetentionMs).toISOString();
    await database.deleteFrom('mutationResults').where('createdAt', '<', cutoff).execute();
    // A company's last commit before the cutoff stays, because later cursors can still name it.
    await sql`
      delete from sync_commits using (
        select company_id, max(created_at) as created_at
        from sync_commits where created_at < ${cutoff} group by company_id
      ) as oldest_kept
      where sync_commits.company_id = oldest_kept.company_id
        and sync_commits.created_at < oldest_kept.created_at
    `.execute(database);
  },
};

/** graphile-worker itself waits four hours before it releases the jobs of a killed process. */
export const unlockAbandonedJobsJob: BackgroundJob<unknown> = {
  name: 'unlock_abandoned_jobs',
  maxAttempts: 1,
  schedule: '*/5 * * * *',
  async run(_payload, { database }) {
    await sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '10 minutes'
    ))`.execute(database);
  },
};

/** graphile-worker keeps a job after its last attempt, with the message in its payload. */
export const deleteFailedJobsJob: BackgroundJob<unknown> = {
  name: 'delete_failed_jobs',
  maxAttempts: 1,
  schedule: '13 8 * * *',
  async run(_payload, { database }) {
    await sql`select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - interval '7 days'
    ))`.execute(database);
  },
};

export const maintenanceJobs = [pruneSyncHistoryJob, unlockAbandonedJobsJob, deleteFailedJobsJob];
