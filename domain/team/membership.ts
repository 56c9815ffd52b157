import type { Member } from '../company/records';
import { assertValid, checkEmail, type Violation } from '../validation';
import type { Invite } from './records';

export const inviteLifetimeDays = 14;

function listOtherActiveMembers(members: readonly Member[], memberId: string): Member[] {
  return members.filter(member => member.active && member.id !== memberId);
}

/** The last owner can be neither demoted nor deactivated. */
export function isLastOwner(members: readonly Member[], member: Member): boolean {
  const hasOtherOwner = listOtherActiveMembers(members, member.id).some(
    other => other.role === 'owner',
  );
  return member.active && member.role === 'owner' && !hasOtherOwner;
}

export type DeletionOutcome = 'leavesCompany' | 'closesCompany' | 'needsAnotherOwner';

/** What deleting the account of `member` means for the company. */
export function getDeletionOutcome(members: readonly Member[], member: Member): DeletionOutcome {
  if (!isLastOwner(members, member)) {
    return 'leavesCompany';
  }
  return listOtherActiveMembers(members, member.id).length > 0
    ? 'needsAnotherOwner'
    : 'closesCompany';
}

function checkUnusedEmail(
  email: string,
  members: readonly Member[],
  invites: readonly Invite[],
): Violation | null {
  if (members.some(member => member.active && member.email === email)) {
    return { code: 'already_member' };
  }
  return invites.some(invite => invite.email === email) ? { code: 'already_invited' } : null;
}

/** `email` is trimmed and in lower case. */
export function validateInviteEmail(
  email: string,
  members: readonly Member[],
  invites: readonly Invite[],
): void {
  assertValid({
    email: checkEmail(email, { required: true }) ?? checkUnusedEmail(email, members, invites),
  });
}
