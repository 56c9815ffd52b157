import type { BackgroundJob } from '../../jobs/job';

export const importBackgroundJobs: BackgroundJob<unknown>[] = [];
