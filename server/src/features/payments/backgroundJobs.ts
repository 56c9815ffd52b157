import type { BackgroundJob } from '../../jobs/job';

export const paymentBackgroundJobs: BackgroundJob<unknown>[] = [];
