import type { BackgroundJob } from '../../jobs/job';

export const documentBackgroundJobs: BackgroundJob<unknown>[] = [];
