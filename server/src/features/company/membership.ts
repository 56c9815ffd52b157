import { randomUUID } from 'node:crypto';
import { buildNewCompany } from '@domain/company/rules';
import { DomainError } from '@domain/errors';
import type { Actor, Role } from '@domain/permissions';
import { putRecord } from '@domain/records';
import type { Database } from '../../db/database';
import { runCompanyWrite, type CompanyWrite } from '../../records/companyWrite';

export async function addMember(write: CompanyWrite, userId: string, role: Role): Promise<Actor> {
  const { database, companyId } = write;
  const user = await database
    .selectFrom('users')
    .select(['name', 'email', 'smsPhone', 'memberId'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (user.memberId !== null) {
    throw new DomainError('already_in_company');
  }
  const memberId = randomUUID();
  await write.saveChanges([
    putRecord('member', {
      id: memberId,
      name: user.name,
      email: user.email,
      phone: user.smsPhone ?? '',
      role,
      active: true,
      crewId: null,
    }),
  ]);
  await database
    .updateTable('users')
    .set({ companyId, memberId })
    .where('id', '=', userId)
    .execute();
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
