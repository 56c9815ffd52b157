import { randomUUID } from 'node:crypto';
import { buildNewCompany } from '@domain/company/rules';
import { DomainError } from '@domain/errors';
import type { Actor, Role } from '@domain/permissions';
import { putRecord } from '@domain/records';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import type { Database } from '../../db/database';
import { runCompanyWrite, type CompanyWrite } from '../../records/companyWrite';
import { loadMembership } from '../auth/sessions';

/** Formats an E.164 number as people write it, such as (512) 555-0142. */
function formatPhone(smsPhone: string): string {
  const phoneNumber = parsePhoneNumberWithError(smsPhone);
  return phoneNumber.format(phoneNumber.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL');
}

/** Gives the member to the user, and to each of the user's sessions that has no company. */
export async function linkUserToMember(
  { database, companyId }: CompanyWrite,
  userId: string,
  memberId: string,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ companyId, memberId })
    .where('id', '=', userId)
    .execute();
  // Sessions from before a deactivation stay ended. Their phones sign in again.
  await database
    .deleteFrom('sessions')
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .execute();
  await database
    .updateTable('sessions')
    .set({ companyId, memberId })
    .where('userId', '=', userId)
    .where('memberId', 'is', null)
    .execute();
}

/** A user who returns to the company that deactivated them gets their member record back. */
export async function addMember(write: CompanyWrite, userId: string, role: Role): Promise<Actor> {
  const { database, companyId } = write;
  const user = await database
    .selectFrom('users')
    .select(['name', 'email', 'smsPhone', 'companyId', 'memberId'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (await loadMembership(database, userId)) {
    throw new DomainError('already_in_company');
  }
  const formerMemberId = user.companyId === companyId ? user.memberId : null;
  const memberId = formerMemberId ?? randomUUID();
  await write.saveChanges([
    putRecord('member', {
      id: memberId,
      name: user.name,
      email: user.email,
      phone: user.smsPhone ? formatPhone(user.smsPhone) : '',
      role,
      active: true,
      crewId: null,
    }),
  ]);
  await linkUserToMember(write, userId, memberId);
  return { companyId, memberId, role };
}

/** Creates an empty company whose owner is the user `userId`. */
export function createCompany(
  database: Database,
  userId: string,
  input: { name: string; timeZone: string },
): Promise<Actor> {
  const company = buildNewCompany({ id: randomUUID(), ...input });
  return runCompanyWrite(database, company.id, async write => {
    await write.saveChanges([putRecord('company', company)]);
    return addMember(write, userId, 'owner');
  });
}
