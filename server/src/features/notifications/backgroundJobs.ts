import type { BackgroundJob } from '../../jobs/job';

const notificationLifetimeMs = 12 * 60 * 60 * 1000;

const deleteExpiredNotificationsJob: BackgroundJob<unknown> = {
  name: 'delete_expired_notifications',
  maxAttempts: 1,
  schedule: '41 * * * *',
  async run(_payload, { database }) {
    const cutoff = new Date(Date.now() - notificationLifetimeMs).toISOString();
    await database.deleteFrom('notifications').where('createdAt', '<', cutoff).execute();
  },
};

export const notificationBackgroundJobs: BackgroundJob<unknown>[] = [deleteExpiredNotificationsJob];
