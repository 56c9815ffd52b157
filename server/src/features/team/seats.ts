import { calculateSeatUsage } from '@domain/team/seats';
import { selectRecords, type CompanyScope } from '../../records/recordQueries';

/** Active members plus pending invites. Inside `runCompanyWrite` the count cannot change. */
export async function countUsedSeats(scope: CompanyScope): Promise<number> {
  const members = await selectRecords(scope, 'member').execute();
  const invites = await selectRecords(scope, 'invite').execute();
  return calculateSeatUsage(members, invites, new Date()).usedCount;
}
