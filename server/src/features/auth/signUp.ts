import { validateSignUp, type SignUpInput } from '@domain/auth/credentials';
import { DomainError } from '@domain/errors';
import type { MailMessage } from '../../gateways/mail';
import { enqueueJob } from '../../jobs/job';
import { sendMailJob } from '../../jobs/messageJobs';
import type { Services } from '../../services';
import { renderMail } from '../../views';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import { calculateCodeExpiry, codeLifetimeMinutes, startChallenge } from './challenges';
import type { Challenge } from './schemas';
import { generateCode, generateToken, hashCode, hashPassword, hashToken } from './secrets';

function renderConfirmationMail(to: string, code: string): MailMessage {
  return renderMail({
    to,
    subject: 'Confirm your email for Wellhead',
    paragraphs: [
      `Enter the code below in the app. It works for ${codeLifetimeMinutes} minutes.`,
      'If you did not create a Wellhead account, ignore this message.',
    ],
    code,
  });
}

function renderExistingAccountMail(to: string): MailMessage {
  return renderMail({
    to,
    subject: 'You already have a Wellhead account',
    paragraphs: [
      'Someone tried to create an account with this address. If it was you, sign in instead. ' +
        'If it was not, you can ignore this message.',
    ],
  });
}

/** Responds identically for a new and a registered address. Only the mail differs. */
export async function startSignUp(services: Services, input: SignUpInput): Promise<string> {
  validateSignUp(input);
  const { name, email } = input;
  await consumeAttempt(services, 'message', email);
  const passwordHash = await hashPassword(input.password);
  const token = generateToken();
  const code = generateCode();
  await services.database.transaction().execute(async transaction => {
    const existingUser = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    await transaction
      .insertInto('signUps')
      .values({
        tokenHash: hashToken(token),
        email,
        name,
        passwordHash,
        // For a registered address no six-digit code matches, so a guess cannot reveal the account.
        codeHash: hashCode(existingUser ? generateToken() : code, token),
        expiresAt: calculateCodeExpiry(),
      })
      .execute();
    const mail = existingUser
      ? renderExistingAccountMail(email)
      : renderConfirmationMail(email, code);
    await enqueueJob(transaction, sendMailJob, mail);
  });
  return token;
}

/** Creates the account, and returns the challenge in which its second step is chosen. */
export async function confirmSignUp(
  services: Services,
  token: string,
  code: string,
): Promise<Challenge> {
  const { database } = services;
  const { email, name, passwordHash, codeHash } = await database
    .selectFrom('signUps')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
  await consumeAttempt(services, 'code', email);
  if (hashCode(code, token) !== codeHash) {
    throw new DomainError('wrong_code');
  }
  await resetAttempts(services, 'code', email);
  const user = await database
    .insertInto('users')
    .values({ email, name, passwordHash })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
  await database.deleteFrom('signUps').where('email', '=', email).execute();
  return startChallenge(services, user);
}
