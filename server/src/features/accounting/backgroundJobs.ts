import type { BackgroundJob } from '../../jobs/job';

export const accountingBackgroundJobs: BackgroundJob<unknown>[] = [];
