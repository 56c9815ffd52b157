import { DomainError } from '@domain/errors';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { Users } from '../../db/schema';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/messageJobs';
import { renderMail } from '../../views';

export type User = Selectable<Users>;

export function loadUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated'));
}

/** Tells the user of a change to their sign-in, so that one made by someone else is noticed. */
export function mailSecurityNotice(database: Database, to: string, subject: string): Promise<void> {
  const paragraphs = [
    'If that was you, there is nothing more to do.',
    'If it was not, choose “Forgot password?” in the app at once, and tell an owner of your company.',
  ];
  return enqueueJob(database, sendMailJob, renderMail({ to, subject, paragraphs }));
}
