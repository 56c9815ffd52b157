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
  // The name stays, because the company's money and time records refer to it.
  await write.saveChanges([
    putRecord('member', { ...member, active: false, crewId: null, email: '', phone: '' }),
  ]);
  await deleteKioskPin(write, memberId);
  return [];
}

/** `companyName` confirms the closing of a company whose only active member is this user. */
export async function deleteAccount(
  services: Services,
  userId: string,
  { password, companyName = '' }: { password: string; companyName?: string },
): Promise<void> {
  const { companyId, memberId } = await confirmPassword(services, userId, password);
  if (companyId === null || memberId === null) {
    return deleteUser(services.database, userId);
  }
  const fileKeys = await runCompanyWrite(services.database, companyId, async write => {
    await deleteUser(write.database, userId);
    return removeMember(write, memberId, companyName);
  });
  for (const fileKey of fileKeys) {
    await services.gateways.files.deleteFile(fileKey);
  }
}
