import type { Member } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import type { Actor, Role } from '@domain/permissions';
import { deleteRecord, putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { isLastOwner } from '@domain/team/membership';
import type { Database } from '../../db/database';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { loadRecords, selectRecords, type CompanyScope } from '../../records/recordQueries';
import type { User } from '../auth/users';
import { linkUserToMember } from '../company/membership';
import { deleteKioskPin } from '../kiosk/pins';
import { assertWithinSeats } from './seats';

/** Locks the user, so that they cannot join another company during the transaction. */
export function lockMemberUser(
  { database, companyId }: CompanyScope,
  memberId: string,
): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('member_left'));
}

async function assertNotLastOwner(write: CompanyWrite, member: Member): Promise<void> {
  if (isLastOwner(await selectRecords(write, 'member').execute(), member)) {
    throw new DomainError('last_owner');
  }
}

export function changeMemberRole(
  database: Database,
  actor: Actor,
  memberId: string,
  role: Role,
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    const member = await runRuleSteps(write, requireRecord('member', memberId));
    if (role !== 'owner') {
      await assertNotLastOwner(write, member);
    }
    await write.saveChanges([putRecord('member', { ...member, role })]);
  });
}

/** Takes effect at the member's next request, which reads `active` with the session. */
export function deactivateMember(
  database: Database,
  actor: Actor,
  memberId: string,
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    const member = await runRuleSteps(write, requireRecord('member', memberId));
    await assertNotLastOwner(write, member);
    await write.saveChanges([putRecord('member', { ...member, active: false, crewId: null })]);
    await deleteKioskPin(write, memberId);
  });
}

export function reactivateMember(
  database: Database,
  actor: Actor,
  memberId: string,
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    const member = await runRuleSteps(write, requireRecord('member', memberId));
    if (member.active) {
      return;
    }
    const user = await lockMemberUser(write, memberId);
    const invites = await loadRecords(write, 'invite', 'email', user.email);
    await write.saveChanges([
      putRecord('member', { ...member, active: true }),
      ...invites.map(invite => deleteRecord('invite', invite.id)),
    ]);
    await assertWithinSeats(write);
    await linkUserToMember(write, user.id, memberId);
  });
}
