import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  runOnce,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Pool } from 'pg';
import { waitForDatabase } from '../db/outage';
import { accountingBackgroundJobs } from '../features/accounting/backgroundJobs';
import { deleteExpiredCredentialsJob } from '../features/auth/cleanupJob';
import { documentBackgroundJobs } from '../features/documents/backgroundJobs';
import { deleteUnreferencedFilesJob } from '../features/files/cleanupJob';
import { homeownerBackgroundJobs } from '../features/homeowners/backgroundJobs';
import { importBackgroundJobs } from '../features/imports/backgroundJobs';
import { notificationBackgroundJobs } from '../features/notifications/backgroundJobs';
import { paymentBackgroundJobs } from '../features/payments/backgroundJobs';
import type { Services } from '../services';
import type { BackgroundJob } from './job';
import { maintenanceJobs } from './maintenanceJobs';
import { sendMailJob, sendSmsJob } from './messageJobs';

const backgroundJobs: BackgroundJob<unknown>[] = [
  sendMailJob,
  sendSmsJob,
  deleteExpiredCredentialsJob,
  deleteUnreferencedFilesJob,
  ...maintenanceJobs,
  ...notificationBackgroundJobs,
  ...paymentBackgroundJobs,
  ...documentBackgroundJobs,
  ...homeownerBackgroundJobs,
  ...importBackgroundJobs,
  ...accountingBackgroundJobs,
];

async function runJob(
  job: BackgroundJob<unknown>,
  payload: unknown,
  services: Services,
): Promise<void> {
  try {
    await job.run(payload, { ...services, logger: services.logger.child({ job: job.name }) });
  } finally {
    // graphile-worker tries once to store the outcome. If that failed, the job would run again.
    await waitForDatabase(services.pool);
  }
}

function buildRunnerOptions(services: Services): RunnerOptions {
  return {
    pgPool: services.pool,
    concurrency: 4,
    noHandleSignals: true,
    // The metadata argument is dropped because it holds the payload, which can be a sign-in code.
    logger: new Logger(() => (level, message) => {
      services.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      backgroundJobs.map(job => [job.name, (payload: unknown) => runJob(job, payload, services)]),
    ),
  };
}

export function migrateJobQueue(pool: Pool): Promise<void> {
  return runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
}

export function startJobRunner(services: Services): Promise<Runner> {
  const cronItems = backgroundJobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
  );
  return run({ ...buildRunnerOptions(services), parsedCronItems: parseCronItems(cronItems) });
}

/** Runs the jobs that are due, then returns. */
export function runDueJobs(services: Services): Promise<void> {
  return runOnce({ ...buildRunnerOptions(services), concurrency: 1 });
}
