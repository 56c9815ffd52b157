import type { Actor } from '@domain/permissions';
import { toDesignModel } from '@domain/pumps/companyCurves';
import type { DesignModel, SizingRun } from '@domain/pumps/records';
import { findRecords, requireRecord, type RuleSteps } from '@domain/rule';
import { redactRecord } from '@domain/visibility';
import type { Database } from '../../../db/database';
import { idSchema } from '../../../http/schemas';
import type { LabeledValue } from '../../../pdf/blocks';
import { loadRecords } from '../../../records/recordQueries';
import { loadUsableBrands } from '../../pumps/unlocks';

export type ReportedSizing = Omit<SizingRun, 'id'>;

/** `undefined` for a curve that is deleted, or that `actor` may not see, such as a locked brand's. */
export async function loadUsableModel(
  database: Database,
  actor: Actor,
  modelId: string,
): Promise<DesignModel | undefined> {
  if (idSchema.safeParse(modelId).success) {
    const scope = { database, companyId: actor.companyId };
    const [curve] = await loadRecords(scope, 'companyCurve', 'id', modelId);
    return curve && redactRecord('companyCurve', curve, actor) ? toDesignModel(curve) : undefined;
  }
  const model = await database
    .selectFrom('pumpModels')
    .selectAll()
    .where('id', '=', modelId)
    .$castTo<DesignModel>()
    .executeTakeFirst();
  const usableBrands = await loadUsableBrands(database, actor);
  return model && usableBrands.includes(model.brand) ? model : undefined;
}

/** Whose well the sizing is for, and who made it. */
export function* findSubjectEntries({
  wellId,
  memberId,
}: ReportedSizing): RuleSteps<LabeledValue[]> {
  const [author] = yield* findRecords('member', 'id', memberId);
  const authorEntry = { label: 'Prepared by', value: author?.name ?? '' };
  if (wellId === null) {
    return [authorEntry];
  }
  const well = yield* requireRecord('well', wellId);
  const site = yield* requireRecord('site', well.siteId);
  const customer = yield* requireRecord('customer', site.customerId);
  return [
    { label: 'Prepared for', value: customer.name },
    { label: 'Site', value: site.address },
    { label: 'Well', value: well.name },
    authorEntry,
  ];
}
