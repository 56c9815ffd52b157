import { DomainError } from '@domain/errors';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { answerChallenge } from './answerChallenge';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import { loadChallenge, startChallenge, type ChallengeRow } from './challenges';
import { replacePassword } from './passwords';
import type { Challenge } from './schemas';
import { verifyPassword } from './secrets';

/** The first step. An unknown address and a wrong password give the same error. */
export async function startSignIn(
  services: Services,
  { email, password }: { email: string; password: string },
): Promise<Challenge> {
  await consumeAttempt(services, 'password', email);
  const user = await services.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect) {
    throw new DomainError('wrong_credentials');
  }
  await resetAttempts(services, 'password', email);
  return startChallenge(services, user);
}

async function completeEnrollment(database: Database, challenge: ChallengeRow): Promise<void> {
  const { userId, method, smsPhone, encryptedTotpSecret } = challenge;
  // The condition stops an older enrollment from replacing a method chosen since.
  await database
    .updateTable('users')
    .set({ secondStepMethod: method, smsPhone, encryptedTotpSecret, resetCodeHash: null })
    .where('id', '=', userId)
    .where('secondStepMethod', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
}

/**
 * The second step. `code` is a six-digit code or a recovery code. Uses up the challenge, and
 * returns the ID of the user who is now authenticated.
 */
export async function verifySecondStep(
  services: Services,
  token: string,
  code: string,
): Promise<string> {
  const challenge = await loadChallenge(services.database, token);
  const { userId, email, newPasswordHash } = challenge;
  if (challenge.sessionId !== null) {
    throw new DomainError('challenge_expired');
  }
  await answerChallenge(services, challenge, { token, code }, async transaction => {
    if (challenge.isEnrollment) {
      await completeEnrollment(transaction, challenge);
    }
    if (newPasswordHash !== null) {
      await replacePassword(transaction, { id: userId, email }, newPasswordHash);
    }
  });
  await resetAttempts(services, 'password', email);
  return userId;
}
