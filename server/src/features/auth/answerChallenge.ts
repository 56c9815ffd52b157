import { checkAccessCode } from '@domain/auth/accessCode';
import { DomainError } from '@domain/errors';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import type { ChallengeRow } from './challenges';
import { decryptSecret, hashAccessCode, hashCode } from './secrets';
import { findTotpStep } from './totp';
import { mailSecurityNotice } from './users';

interface Answer {
  token: string;
  code: string;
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

async function claimRecoveryCode(
  database: Database,
  { userId, email }: ChallengeRow,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('recoveryCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await mailSecurityNotice(database, email, 'A recovery code was used to sign in to Wellhead');
  }
  return numDeletedRows > 0;
}

async function claimCode(
  database: Database,
  challenge: ChallengeRow,
  { token, code }: Answer,
  secretKey: string,
): Promise<boolean> {
  // An enrollment must prove the new method, which a recovery code does not.
  if (!challenge.isEnrollment && checkAccessCode(code) === null) {
    return claimRecoveryCode(database, challenge, hashAccessCode(code, secretKey));
  }
  if (challenge.encryptedTotpSecret === null) {
    return hashCode(code, token) === challenge.codeHash;
  }
  const step = findTotpStep(decryptSecret(challenge.encryptedTotpSecret, secretKey), code);
  return step !== null && claimTotpStep(database, challenge.userId, step);
}

/** Checks the code, then uses up code and challenge and runs `onAccepted` in one transaction. */
export async function answerChallenge(
  services: Services,
  challenge: ChallengeRow,
  answer: Answer,
  onAccepted: (transaction: Database) => Promise<void>,
): Promise<void> {
  await consumeAttempt(services, 'code', challenge.userId);
  await services.database.transaction().execute(async transaction => {
    if (!(await claimCode(transaction, challenge, answer, services.config.SECRET_KEY))) {
      throw new DomainError('wrong_code');
    }
    await transaction
      .deleteFrom('signInChallenges')
      .where('tokenHash', '=', challenge.tokenHash)
      .returning('tokenHash')
      .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
    await onAccepted(transaction);
  });
  await resetAttempts(services, 'code', challenge.userId);
}
