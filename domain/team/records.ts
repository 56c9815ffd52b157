import type { Role } from '../permissions';
import type { VisibilityTable } from '../visibility';

/** Exists until it is accepted or revoked. Its code is only in the mail. */
export interface Invite {
  id: string;
  email: string;
  role: Role;
  sentAt: string;
  expiresAt: string;
}

export interface TeamRecords {
  invite: Invite;
}

export const teamVisibility: VisibilityTable<TeamRecords> = {
  invite: { permission: 'team.read' },
};
