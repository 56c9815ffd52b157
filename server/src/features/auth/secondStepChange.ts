import { DomainError } from '@domain/errors';
import type { Services } from '../../services';
import { answerChallenge } from './answerChallenge';
import { calculateCodeExpiry, chooseSecondStep, loadChallenge } from './challenges';
import { endSessions } from './devices';
import { confirmPassword } from './passwords';
import type { Challenge, SecondStepChoice } from './schemas';
import { generateToken, hashToken } from './secrets';
import type { Session } from './sessions';
import { mailSecurityNotice } from './users';

/** The current method stays in force until a code from the new one is confirmed. */
export async function startSecondStepChange(
  services: Services,
  session: Session,
  { password, ...choice }: SecondStepChoice & { password: string },
): Promise<Challenge> {
  await confirmPassword(services, session.userId, password);
  const challengeToken = generateToken();
  await services.database
    .insertInto('signInChallenges')
    .values({
      tokenHash: hashToken(challengeToken),
      userId: session.userId,
      sessionId: session.id,
      isEnrollment: true,
      expiresAt: calculateCodeExpiry(),
    })
    .execute();
  return chooseSecondStep(services, { challengeToken, ...choice });
}

export async function confirmSecondStepChange(
  services: Services,
  session: Session,
  { challengeToken: token, code }: { challengeToken: string; code: string },
): Promise<void> {
  const challenge = await loadChallenge(services.database, token);
  const { userId, email, method, smsPhone, encryptedTotpSecret } = challenge;
  if (challenge.sessionId !== session.id) {
    throw new DomainError('challenge_expired');
  }
  await answerChallenge(services, challenge, { token, code }, async transaction => {
    await transaction
      .updateTable('users')
      .set({ secondStepMethod: method, smsPhone, encryptedTotpSecret })
      .where('id', '=', userId)
      .execute();
    await endSessions(transaction, userId, session.id);
    await mailSecurityNotice(transaction, email, 'Your Wellhead two-step sign-in was changed');
  });
}
