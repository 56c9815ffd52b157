import type { BackgroundJob } from '../../jobs/job';

export const homeownerBackgroundJobs: BackgroundJob<unknown>[] = [];
