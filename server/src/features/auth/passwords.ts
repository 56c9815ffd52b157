import { checkNewPassword } from '@domain/auth/credentials';
import { assertValid } from '@domain/validation';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import { endSessions } from './devices';
import { hashPassword, verifyPassword } from './secrets';
import type { Session } from './sessions';
import { loadUser, mailSecurityNotice, type User } from './users';

/** Guards a sensitive change. Guesses count towards the same limit as those at sign-in. */
export async function confirmPassword(
  services: Services,
  userId: string,
  password: string,
): Promise<User> {
  const user = await loadUser(services.database, userId);
  await consumeAttempt(services, 'password', user.email);
  const isMatch = await verifyPassword(password, user.passwordHash);
  assertValid({ password: isMatch ? null : { code: 'wrong_password' } });
  await resetAttempts(services, 'password', user.email);
  return user;
}

export async function replacePassword(
  transaction: Database,
  user: Pick<User, 'id' | 'email'>,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  await transaction.deleteFrom('passwordResets').where('email', '=', user.email).execute();
  await endSessions(transaction, user.id, keptSessionId);
  await mailSecurityNotice(transaction, user.email, 'Your Wellhead password was changed');
}

export async function changePassword(
  services: Services,
  session: Session,
  { password, newPassword }: { password: string; newPassword: string },
): Promise<void> {
  assertValid({ newPassword: checkNewPassword(newPassword) });
  const user = await confirmPassword(services, session.userId, password);
  const passwordHash = await hashPassword(newPassword);
  await services.database
    .transaction()
    .execute(transaction => replacePassword(transaction, user, passwordHash, session.id));
}
