import { DomainError } from '@domain/errors';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from '../../services';
import { hashToken } from './secrets';

const windowSeconds = 15 * 60;

/** The attempts allowed in one window, for one email address, account, recipient, company or IP address. */
const maxAttemptsByKind = {
  password: 9,
  code: 5,
  message: 10,
  invite: 50,
  inviteCode: 10,
  serviceRequest: 5,
  ipAddress: 300,
  hostedPage: 300,
};

type AttemptKind = keyof typeof maxAttemptsByKind;

function createLimiter({ pool }: Services, kind: AttemptKind): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: kind,
    points: maxAttemptsByKind[kind],
    duration: windowSeconds,
  });
}

/** Call it before checking a secret, so that parallel guesses all count, and outside a transaction. */
export async function consumeAttempt(
  services: Services,
  kind: AttemptKind,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(services, kind).consume(hashToken(subject));
  } catch (error) {
    throw error instanceof RateLimiterRes ? new DomainError('too_many_attempts') : error;
  }
}

export async function resetAttempts(
  services: Services,
  kind: AttemptKind,
  subject: string,
): Promise<void> {
  await createLimiter(services, kind).delete(hashToken(subject));
}
