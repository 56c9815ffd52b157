import type { BackgroundJob } from '../../jobs/job';
import { sendCheckupReminders } from './reminders';
import { sendHomeownerCodeJob } from './sessions';

const sendCheckupRemindersJob: BackgroundJob<unknown> = {
  name: 'send_checkup_reminders',
  maxAttempts: 1,
  schedule: '23 * * * *',
  run: (_payload, services) => sendCheckupReminders(services, new Date().toISOString()),
};

const deleteExpiredHomeownerCredentialsJob: BackgroundJob<unknown> = {
  name: 'delete_expired_homeowner_credentials',
  maxAttempts: 1,
  schedule: '47 3 * * *',
  async run(_payload, { database }) {
    const now = new Date().toISOString();
    await database.deleteFrom('homeownerCodes').where('expiresAt', '<', now).execute();
    await database.deleteFrom('homeownerSessions').where('expiresAt', '<', now).execute();
  },
};

export const homeownerBackgroundJobs: BackgroundJob<unknown>[] = [
  sendHomeownerCodeJob,
  sendCheckupRemindersJob,
  deleteExpiredHomeownerCredentialsJob,
];
