import { DomainError } from '@domain/errors';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import { loadChallenge, startChallenge, type ChallengeRow } from './challenges';
import type { Challenge } from './schemas';
import { decryptSecret, hashCode, verifyPassword } from './secrets';
import { findTotpStep } from './totp';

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
  const isPasswordRight = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordRight) {
    throw new DomainError('wrong_credentials');
  }
  await resetAttempts(services, 'password', email);
  return startChallenge(services, user);
}

/** Accepts each time step once, so that an observed code cannot be replayed. */
async function claimTotpStep(database: Database, userId: string, step: number): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ lastTotpStep: step })
    .where('id', '=', userId)
    .where('lastTotpStep', '<', step)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function isCodeAccepted(
  { database, config }: Services,
  challenge: ChallengeRow,
  { token, code }: { token: string; code: string },
): Promise<boolean> {
  if (challenge.encryptedTotpSecret === null) {
    return hashCode(code, token) === challenge.codeHash;
  }
  const step = findTotpStep(decryptSecret(challenge.encryptedTotpSecret, config.SECRET_KEY), code);
  return step !== null && claimTotpStep(database, challenge.userId, step);
}

async function consumeChallenge(database: Database, challenge: ChallengeRow): Promise<void> {
  const { tokenHash, userId, method, smsPhone, encryptedTotpSecret } = challenge;
  await database.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('signInChallenges')
      .where('tokenHash', '=', tokenHash)
      .returning('tokenHash')
      .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
    if (challenge.isEnrollment) {
      // The condition stops an older enrollment from replacing a method chosen since.
      await transaction
        .updateTable('users')
        .set({ secondStepMethod: method, smsPhone, encryptedTotpSecret })
        .where('id', '=', userId)
        .where('secondStepMethod', 'is', null)
        .returning('id')
        .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
    }
  });
}

/** The second step. Uses up the challenge, and returns the ID of the user who is now proved. */
export async function verifySecondStep(
  services: Services,
  token: string,
  code: string,
): Promise<string> {
  const challenge = await loadChallenge(services.database, token);
  await consumeAttempt(services, 'code', challenge.userId);
  if (!(await isCodeAccepted(services, challenge, { token, code }))) {
    throw new DomainError('wrong_code');
  }
  await consumeChallenge(services.database, challenge);
  await resetAttempts(services, 'code', challenge.userId);
  return challenge.userId;
}
