import { createSelector } from '@reduxjs/toolkit';
import type { Company } from '../../domain/company/records';
import type { Actor } from '../../domain/permissions';
import { getRecord } from '../records/queries';
import type { RootState } from '../types';

export type AppStage = 'kiosk' | 'signedOut' | 'needsCompany' | 'downloading' | 'ready';

export function selectAppStage({ session, replica }: RootState): AppStage {
  if (session.kioskCompanyId) {
    return 'kiosk';
  }
  if (!session.account) {
    return 'signedOut';
  }
  if (!session.account.membership) {
    return 'needsCompany';
  }
  return replica.isComplete ? 'ready' : 'downloading';
}

function selectMembership(state: RootState): Actor {
  const membership = state.session.account?.membership;
  if (!membership) {
    throw new Error('The session has no membership');
  }
  return membership;
}

/** The synced member record has the current role. The session has the role at sign-in. */
export const selectActor = createSelector(
  [
    selectMembership,
    state => getRecord(state.replica.tables, 'member', selectMembership(state).memberId)?.role,
  ],
  (membership, role): Actor => ({ ...membership, role: role ?? membership.role }),
);

/** Available in the `ready` stage. */
export function selectCompany(state: RootState): Company {
  const company = getRecord(state.replica.tables, 'company', selectMembership(state).companyId);
  if (!company) {
    throw new Error('The company record has not been downloaded');
  }
  return company;
}
