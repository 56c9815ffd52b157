import type { BackgroundJob } from '../../jobs/job';

export const billingBackgroundJobs: BackgroundJob<unknown>[] = [];
