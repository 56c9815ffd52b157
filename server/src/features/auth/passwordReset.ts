import { checkNewPassword } from '@domain/auth/credentials';
import { DomainError } from '@domain/errors';
import { assertValid, checkEmail } from '@domain/validation';
import type { MailMessage } from '../../gateways/mail';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/messageJobs';
import type { Services } from '../../services';
import { renderMail } from '../../views';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import { calculateCodeExpiry, codeLifetimeMinutes, startChallenge } from './challenges';
import type { Challenge } from './schemas';
import { generateCode, generateToken, hashCode, hashPassword, hashToken } from './secrets';

function renderResetMail(to: string, code: string | undefined): MailMessage {
  const instruction = code
    ? `Enter the code below in the app. It works for ${codeLifetimeMinutes} minutes.`
    : 'This address has no Wellhead account. Try the address that you signed up with.';
  return renderMail({
    to,
    subject: 'Reset your Wellhead password',
    paragraphs: [instruction, 'If you did not ask for a new password, ignore this message.'],
    code,
  });
}

/** Responds identically for a registered and an unknown address. Only the mail differs. */
export async function startPasswordReset(services: Services, email: string): Promise<string> {
  assertValid({ email: checkEmail(email, { required: true }) });
  await consumeAttempt(services, 'message', email);
  const token = generateToken();
  await services.database.transaction().execute(async transaction => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    const code = user && generateCode();
    await transaction
      .insertInto('passwordResets')
      .values({
        tokenHash: hashToken(token),
        email,
        codeHash: hashCode(code ?? generateToken(), token),
        expiresAt: calculateCodeExpiry(),
      })
      .execute();
    await enqueueJob(transaction, sendMailJob, renderResetMail(email, code));
  });
  return token;
}

/** The mailed code replaces only the first step. The password changes when the second succeeds. */
export async function confirmPasswordReset(
  services: Services,
  { resetToken, code, newPassword }: { resetToken: string; code: string; newPassword: string },
): Promise<Challenge> {
  const { database } = services;
  assertValid({ newPassword: checkNewPassword(newPassword) });
  const { tokenHash, email, codeHash } = await database
    .selectFrom('passwordResets')
    .selectAll()
    .where('tokenHash', '=', hashToken(resetToken))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
  await consumeAttempt(services, 'code', email);
  if (hashCode(code, resetToken) !== codeHash) {
    throw new DomainError('wrong_code');
  }
  await resetAttempts(services, 'code', email);
  const user = await database
    .deleteFrom('passwordResets')
    .using('users')
    .whereRef('users.email', '=', 'passwordResets.email')
    .where('tokenHash', '=', tokenHash)
    .returningAll('users')
    .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
  return startChallenge(services, user, await hashPassword(newPassword));
}
