import type { BackgroundJob } from '../../jobs/job';
import { deleteExpiredWebSessions } from '../plans/web/webSessions';
import { sessionIdleTimeoutMs } from './sessions';

export const deleteExpiredCredentialsJob: BackgroundJob<unknown> = {
  name: 'delete_expired_credentials',
  maxAttempts: 1,
  schedule: '17 * * * *',
  async run(_payload, { database }) {
    const now = new Date().toISOString();
    const idleCutoff = new Date(Date.now() - sessionIdleTimeoutMs).toISOString();
    await database.deleteFrom('signUps').where('expiresAt', '<', now).execute();
    await database.deleteFrom('signInChallenges').where('expiresAt', '<', now).execute();
    await database.deleteFrom('passwordResets').where('expiresAt', '<', now).execute();
    await database.deleteFrom('sessions').where('lastUsedAt', '<', idleCutoff).execute();
    await deleteExpiredWebSessions(database);
    await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
  },
};
