import type { SecondStepMethod } from '@domain/auth/credentials';
import { DomainError } from '@domain/errors';
import { assertValid } from '@domain/validation';
import type { Selectable } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Database } from '../../db/database';
import type { SignInChallenges } from '../../db/schema';
import { enqueueJob } from '../../jobs/job';
import { sendSmsJob } from '../../jobs/messageJobs';
import type { Services } from '../../services';
import { consumeAttempt, resetAttempts } from './attemptLimits';
import type { Challenge, SecondStepChoice } from './schemas';
import {
  encryptSecret,
  generateCode,
  generateToken,
  hashAccessCode,
  hashCode,
  hashToken,
} from './secrets';
import { generateAuthenticatorSetup } from './totp';
import type { User } from './users';

export const codeLifetimeMinutes = 10;

export type ChallengeRow = Selectable<SignInChallenges> & Pick<User, 'email' | 'resetCodeHash'>;

export function calculateCodeExpiry(): string {
  return new Date(Date.now() + codeLifetimeMinutes * 60_000).toISOString();
}

export function loadChallenge(database: Database, token: string): Promise<ChallengeRow> {
  return database
    .selectFrom('signInChallenges')
    .innerJoin('users', 'users.id', 'signInChallenges.userId')
    .selectAll('signInChallenges')
    .select(['users.email', 'users.resetCodeHash'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirstOrThrow(() => new DomainError('challenge_expired'));
}

export function listAvailableMethods({ gateways }: Services): SecondStepMethod[] {
  return gateways.sms ? ['sms', 'authenticator'] : ['authenticator'];
}

function describeChallenge(
  services: Services,
  challengeToken: string,
  { method, smsPhone }: { method: string | null; smsPhone: string | null },
): Challenge {
  return {
    challengeToken,
    method: method as SecondStepMethod | null,
    availableMethods: listAvailableMethods(services),
    phoneLastDigits: smsPhone?.slice(-4) ?? null,
    authenticatorSetup: null,
  };
}

/** Texts a new code, which replaces the challenge's previous one. */
async function sendSmsCode(services: Services, token: string, smsPhone: string): Promise<void> {
  if (!services.gateways.sms) {
    throw new DomainError('sms_unavailable');
  }
  await consumeAttempt(services, 'message', smsPhone);
  const code = generateCode();
  await services.database.transaction().execute(async transaction => {
    await transaction
      .updateTable('signInChallenges')
      .set({
        method: 'sms',
        smsPhone,
        encryptedTotpSecret: null,
        codeHash: hashCode(code, token),
        expiresAt: calculateCodeExpiry(),
      })
      .where('tokenHash', '=', hashToken(token))
      .execute();
    const text = `${code} is your Wellhead sign-in code. It works for ${codeLifetimeMinutes} minutes.`;
    await enqueueJob(transaction, sendSmsJob, { to: smsPhone, text });
  });
}

/** Starts the second step for a `user` who has passed the first. `newPasswordHash` takes effect with it. */
export async function startChallenge(
  services: Services,
  user: User,
  newPasswordHash?: string,
): Promise<Challenge> {
  const token = generateToken();
  const { secondStepMethod: method, smsPhone, encryptedTotpSecret } = user;
  await services.database
    .insertInto('signInChallenges')
    .values({
      tokenHash: hashToken(token),
      userId: user.id,
      isEnrollment: method === null,
      method,
      encryptedTotpSecret,
      newPasswordHash,
      expiresAt: calculateCodeExpiry(),
    })
    .execute();
  // Without a gateway the challenge still starts, so that a recovery code can answer it.
  if (method === 'sms' && smsPhone && services.gateways.sms) {
    await sendSmsCode(services, token, smsPhone);
  }
  return {
    ...describeChallenge(services, token, { method, smsPhone }),
    needsResetCode: user.resetCodeHash !== null,
  };
}

export async function resendSmsCode(services: Services, token: string): Promise<void> {
  const { smsPhone } = await loadChallenge(services.database, token);
  if (!smsPhone) {
    throw new DomainError('challenge_expired');
  }
  await sendSmsCode(services, token, smsPhone);
}

/** Numbers without a country code are read as North American. */
export function parseSmsPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, 'US');
  if (!phoneNumber?.isPossible()) {
    throw new DomainError('invalid_input', [{ field: 'phone', code: 'invalid_phone' }]);
  }
  return phoneNumber.number;
}

/** After an owner's reset, this keeps a password alone from enrolling a new second step. */
async function assertResetCode(
  services: Services,
  challenge: ChallengeRow,
  resetCode: string,
): Promise<void> {
  await consumeAttempt(services, 'code', challenge.userId);
  const isMatch = hashAccessCode(resetCode, services.config.SECRET_KEY) === challenge.resetCodeHash;
  assertValid({ resetCode: isMatch ? null : { code: 'wrong_reset_code' } });
  await resetAttempts(services, 'code', challenge.userId);
}

/** Sets the method of an enrollment. The account keeps it only once a code from it is verified. */
export async function chooseSecondStep(
  services: Services,
  input: SecondStepChoice & { challengeToken: string; resetCode?: string },
): Promise<Challenge> {
  const { challengeToken: token, method } = input;
  const challenge = await loadChallenge(services.database, token);
  if (!challenge.isEnrollment) {
    throw new DomainError('forbidden');
  }
  if (challenge.resetCodeHash !== null) {
    await assertResetCode(services, challenge, input.resetCode ?? '');
  }
  if (method === 'sms') {
    const smsPhone = parseSmsPhone(input.phone ?? '');
    await consumeAttempt(services, 'message', challenge.userId);
    await sendSmsCode(services, token, smsPhone);
    return describeChallenge(services, token, { method, smsPhone });
  }
  const authenticatorSetup = generateAuthenticatorSetup(challenge.email);
  await services.database
    .updateTable('signInChallenges')
    .set({
      method,
      smsPhone: null,
      codeHash: null,
      encryptedTotpSecret: encryptSecret(authenticatorSetup.secret, services.config.SECRET_KEY),
    })
    .where('tokenHash', '=', challenge.tokenHash)
    .execute();
  return { ...describeChallenge(services, token, { method, smsPhone: null }), authenticatorSetup };
}
