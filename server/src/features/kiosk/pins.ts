import { pbkdf2, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { DomainError } from '@domain/errors';
import { isValidPin, pinHashIterationCount } from '@domain/pin';
import { requireRecord } from '@domain/rule';
import { assertValid } from '@domain/validation';
import { runCompanyWrite, runRuleSteps } from '../../records/companyWrite';
import type { CompanyScope } from '../../records/recordQueries';

const hashByteCount = 32;

/** PBKDF2 and not Argon2, because an offline kiosk must compute the same hash in JavaScript. */
async function hashPin(pin: string, salt: string): Promise<string> {
  const hash = await promisify(pbkdf2)(pin, salt, pinHashIterationCount, hashByteCount, 'sha256');
  return hash.toString('base64');
}

export async function setKioskPin(
  { database, companyId }: CompanyScope,
  memberId: string,
  pin: string,
): Promise<void> {
  assertValid({ pin: isValidPin(pin) ? null : { code: 'invalid_pin' } });
  const salt = randomUUID();
  const hash = await hashPin(pin, salt);
  await runCompanyWrite(database, companyId, async write => {
    const member = await runRuleSteps(write, requireRecord('member', memberId));
    if (!member.active) {
      throw new DomainError('not_found');
    }
    await write.database
      .insertInto('kioskPins')
      .values({ companyId, memberId, salt, hash })
      .onConflict(conflict =>
        conflict.columns(['companyId', 'memberId']).doUpdateSet({ salt, hash }),
      )
      .execute();
  });
}

export async function deleteKioskPin(
  { database, companyId }: CompanyScope,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('kioskPins')
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .execute();
}
