import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from '../services';

/** Background work that is retried with exponential backoff until `maxAttempts`. */
export interface BackgroundJob<Payload> {
  name: string;
  maxAttempts: number;
  /** A crontab schedule, for a job that runs periodically. */
  schedule?: string;
  run(payload: Payload, services: Services): Promise<void>;
}

/** Pass the business transaction as `database`, so that the job exists only if it commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: BackgroundJob<Payload>,
  payload: Payload,
  { delayMinutes = 0 } = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts}::int,
    run_at => now() + make_interval(mins => ${delayMinutes}::int)
  )`.execute(database);
}
