import type { Member } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { getDeletionOutcome } from '@domain/team/membership';
import { assertValid } from '@domain/validation';
import type { Database } from '../../db/database';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { selectRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { deleteKioskPin } from '../kiosk/pins';
import { deleteCompanyRows } from '../team/companyDeletion';
import { confirmPassword } from './passwords';

async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

/** The name stays, because the company's money and time records refer to it. */
function clearMemberContact(member: Member): Member {
  return { ...member, active: false, crewId: null, email: '', phone: '' };
}

/** Returns the storage keys of the company's files, to delete once the transaction has committed. */
async function closeCompany(write: CompanyWrite, typedName: string): Promise<string[]> {
  const { database, companyId } = write;
  const { name } = await runRuleSteps(write, requireRecord('company', companyId));
  const isMatch = typedName.toLowerCase() === name.toLowerCase();
  assertValid({ companyName: isMatch ? null : { code: 'wrong_company_name' } });
  const files = await database
    .selectFrom('files')
    .select('storageKey')
    .where('companyId', '=', companyId)
    .execute();
  await deleteCompanyRows(write);
  return files.map(file => file.storageKey);
}

/** Returns the storage keys of the files that are no longer needed. */
async function removeMember(
  write: CompanyWrite,
  memberId: string,
  companyName: string,
): Promise<string[]> {
  const member = await runRuleSteps(write, requireRecord('member', memberId));
  const outcome = getDeletionOutcome(await selectRecords(write, 'member').execute(), member);
  if (outcome === 'needsAnotherOwner') {
    throw new DomainError('last_owner');
  }
  if (outcome === 'closesCompany') {
    return closeCompany(write, companyName);
  }
  await write.saveChanges([putRecord('member', clearMemberContact(member))]);
  await deleteKioskPin(write, memberId);
  return [];
}

/** Covers the companies that the user left for another, which `users` no longer refers to. */
async function clearFormerMemberContacts(database: Database, email: string): Promise<void> {
  const rows = await database
    .selectFrom('members')
    .select(['companyId', 'id'])
    .where('email', '=', email)
    .where('active', '=', false)
    .execute();
  for (const { companyId, id } of rows) {
    await runCompanyWrite(database, companyId, async write => {
      const member = await runRuleSteps(write, requireRecord('member', id));
      await write.saveChanges([putRecord('member', clearMemberContact(member))]);
    });
  }
}

/** `companyName` confirms the closing of a company whose only active member is this user. */
export async function deleteAccount(
  services: Services,
  userId: string,
  { password, companyName = '' }: { password: string; companyName?: string },
): Promise<void> {
  const { database, gateways } = services;
  const { companyId, memberId, email } = await confirmPassword(services, userId, password);
  if (companyId === null || memberId === null) {
    await deleteUser(database, userId);
  } else {
    const fileKeys = await runCompanyWrite(database, companyId, async write => {
      await deleteUser(write.database, userId);
      return removeMember(write, memberId, companyName);
    });
    for (const fileKey of fileKeys) {
      await gateways.files.deleteFile(fileKey);
    }
  }
  await clearFormerMemberContacts(database, email);
}
