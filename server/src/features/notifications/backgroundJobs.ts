import type { BackgroundJob } from '../../jobs/job';

export const notificationBackgroundJobs: BackgroundJob<unknown>[] = [];
