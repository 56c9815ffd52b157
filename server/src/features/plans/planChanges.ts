import { randomUUID } from 'node:crypto';
import type { Actor } from '@domain/permissions';
import { setPlanSeats, type AddOn } from '@domain/plans/plan';
import { deleteRecord, putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { runCompanyWrite, runRuleSteps } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { assertBrandExists } from '../pumps/unlocks';
import { countUsedSeats } from '../team/seats';
import { noBrandValue, recordPlanChange } from './history';

// A change applies at once. Stating the current value again changes and records nothing.

export function changeSeats(
  { database, config }: Services,
  actor: Actor,
  seats: number,
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    const company = await runRuleSteps(write, requireRecord('company', actor.companyId));
    if (company.plan.seats === seats) {
      return;
    }
    const plan = setPlanSeats(company.plan, seats, await countUsedSeats(write));
    await write.saveChanges([putRecord('company', { ...company, plan })]);
    await recordPlanChange(
      write,
      { config, actor },
      {
        setting: 'seats',
        memberName: null,
        previousValue: String(company.plan.seats),
        newValue: String(seats),
      },
    );
  });
}

export function changeAddOn(
  { database, config }: Services,
  actor: Actor,
  { addOn, isEnabled }: { addOn: AddOn; isEnabled: boolean },
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    const company = await runRuleSteps(write, requireRecord('company', actor.companyId));
    if (company.plan[addOn] === isEnabled) {
      return;
    }
    const plan = { ...company.plan, [addOn]: isEnabled };
    await write.saveChanges([putRecord('company', { ...company, plan })]);
    await recordPlanChange(
      write,
      { config, actor },
      {
        setting: addOn,
        memberName: null,
        previousValue: isEnabled ? 'off' : 'on',
        newValue: isEnabled ? 'on' : 'off',
      },
    );
  });
}

/** Replaces the member's plan brand. With a `brand` of `null` the member chooses again in the app. */
export function assignPlanBrand(
  { database, config }: Services,
  actor: Actor,
  { memberId, brand }: { memberId: string; brand: string | null },
): Promise<void> {
  return runCompanyWrite(database, actor.companyId, async write => {
    const member = await runRuleSteps(write, requireRecord('member', memberId));
    const unlocks = await loadRecords(write, 'brandUnlock', 'memberId', memberId);
    const current = unlocks.find(unlock => unlock.source === 'plan');
    if ((current?.brand ?? null) === brand) {
      return;
    }
    const id = current?.id ?? randomUUID();
    if (brand === null) {
      await write.saveChanges([deleteRecord('brandUnlock', id)]);
    } else {
      await assertBrandExists(write.database, brand);
      await write.saveChanges([
        putRecord('brandUnlock', { id, memberId, brand, source: 'plan', expiresAt: null }),
      ]);
    }
    await recordPlanChange(
      write,
      { config, actor },
      {
        setting: 'brand',
        memberName: member.name,
        previousValue: current?.brand ?? noBrandValue,
        newValue: brand ?? noBrandValue,
      },
    );
  });
}
