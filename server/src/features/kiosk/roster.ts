import type { KioskRoster } from '@domain/kiosk/roster';
import { requireRecord } from '@domain/rule';
import { runRuleSteps } from '../../records/companyWrite';
import type { CompanyScope } from '../../records/recordQueries';

export async function loadRoster(scope: CompanyScope): Promise<KioskRoster> {
  const { database, companyId } = scope;
  const company = await runRuleSteps(scope, requireRecord('company', companyId));
  const rows = await database
    .selectFrom('members')
    .leftJoin('kioskPins', join =>
      join
        .onRef('kioskPins.companyId', '=', 'members.companyId')
        .onRef('kioskPins.memberId', '=', 'members.id'),
    )
    .leftJoin('shifts', join =>
      join
        .onRef('shifts.companyId', '=', 'members.companyId')
        .onRef('shifts.memberId', '=', 'members.id')
        .on('shifts.outAt', 'is', null),
    )
    .select(['members.id', 'members.name', 'members.role', 'kioskPins.salt', 'kioskPins.hash'])
    .select(['shifts.id as shiftId', 'shifts.inAt'])
    .where('members.companyId', '=', companyId)
    .where('members.active', '=', true)
    .orderBy('members.name')
    .execute();
  return {
    companyName: company.name,
    timeZone: company.timeZone,
    members: rows.map(({ id, name, role, salt, hash, shiftId, inAt }) => ({
      id,
      name,
      isOwner: role === 'owner',
      pin: salt && hash ? { salt, hash } : null,
      openShift: shiftId && inAt ? { id: shiftId, inAt } : null,
    })),
  };
}
