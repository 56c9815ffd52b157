import { DomainError } from '@domain/errors';
import { requireRecord } from '@domain/rule';
import { calculateSeatUsage } from '@domain/team/seats';
import { runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { selectRecords, type CompanyScope } from '../../records/recordQueries';

/** Active members plus pending invites. Inside `runCompanyWrite` the count cannot change. */
export async function countUsedSeats(scope: CompanyScope): Promise<number> {
  const members = await selectRecords(scope, 'member').execute();
  const invites = await selectRecords(scope, 'invite').execute();
  return calculateSeatUsage(members, invites, new Date()).usedCount;
}

/** Call it after saving a change that takes a seat. Throwing rolls that change back. */
export async function assertWithinSeats(write: CompanyWrite): Promise<void> {
  const { plan } = await runRuleSteps(write, requireRecord('company', write.companyId));
  if ((await countUsedSeats(write)) > plan.seats) {
    throw new DomainError('no_seats_left');
  }
}
