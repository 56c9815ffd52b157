import { enqueueJob, type BackgroundJob } from '../../jobs/job';
import { reconcileAccount } from './reconciliation';

// Neither job is retried, because the next scheduled run does the same work.
const reconcileAccountJob: BackgroundJob<{ companyId: string }> = {
  name: 'reconcile_payment_account',
  maxAttempts: 1,
  run: ({ companyId }, services) => reconcileAccount(services, companyId),
};

export const reconcilePaymentsJob: BackgroundJob<unknown> = {
  name: 'reconcile_payments',
  maxAttempts: 1,
  schedule: '*/10 * * * *',
  async run(_payload, { database, gateways }) {
    if (!gateways.payments) {
      return;
    }
    const accounts = await database.selectFrom('paymentAccounts').select('companyId').execute();
    for (const account of accounts) {
      await enqueueJob(database, reconcileAccountJob, account);
    }
  },
};

export const paymentBackgroundJobs: BackgroundJob<unknown>[] = [
  reconcileAccountJob,
  reconcilePaymentsJob,
];
