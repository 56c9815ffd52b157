import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import type { BrandUnlock } from '@domain/pumps/records';
import { hasPlanBrand, listUsableBrands } from '@domain/pumps/unlocks';
import { putRecord } from '@domain/records';
import type { Database } from '../../db/database';
import { runCompanyWrite } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';

function loadUnlocks(database: Database, { companyId, memberId }: Actor): Promise<BrandUnlock[]> {
  return loadRecords({ database, companyId }, 'brandUnlock', 'memberId', memberId);
}

export async function loadUsableBrands(database: Database, actor: Actor): Promise<string[]> {
  return listUsableBrands(await loadUnlocks(database, actor), new Date());
}

export async function assertBrandExists(database: Database, brand: string): Promise<void> {
  await database
    .selectFrom('pumpBrands')
    .select('name')
    .where('name', '=', brand)
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));
}

/** Unlocks the one brand that the plan includes for `actor`. Repeating the choice is harmless. */
export function choosePlanBrand(
  database: Database,
  actor: Actor,
  brand: string,
): Promise<BrandUnlock> {
  return runCompanyWrite(database, actor.companyId, async write => {
    await assertBrandExists(write.database, brand);
    const unlocks = await loadUnlocks(write.database, actor);
    const sameChoice = unlocks.find(unlock => unlock.source === 'plan' && unlock.brand === brand);
    if (sameChoice) {
      return sameChoice;
    }
    if (hasPlanBrand(unlocks)) {
      throw new DomainError('plan_brand_chosen');
    }
    const unlock: BrandUnlock = {
      id: randomUUID(),
      memberId: actor.memberId,
      brand,
      source: 'plan',
      expiresAt: null,
    };
    await write.saveChanges([putRecord('brandUnlock', unlock)]);
    return unlock;
  });
}
