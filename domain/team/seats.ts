import type { Member } from '../company/records';
import type { Invite } from './records';

export function isInvitePending(invite: Invite, now: Date): boolean {
  return Date.parse(invite.expiresAt) > now.getTime();
}

export interface SeatUsage {
  memberCount: number;
  inviteCount: number;
  usedCount: number;
}

/** An active member and a pending invite each hold one seat. */
export function calculateSeatUsage(
  members: readonly Member[],
  invites: readonly Invite[],
  now: Date,
): SeatUsage {
  const memberCount = members.filter(member => member.active).length;
  const inviteCount = invites.filter(invite => isInvitePending(invite, now)).length;
  return { memberCount, inviteCount, usedCount: memberCount + inviteCount };
}
