import type { Company, Member } from '@domain/company/records';
import type { Actor } from '@domain/permissions';
import { maxSeatCount } from '@domain/plans/plan';
import { listUsableBrands } from '@domain/pumps/unlocks';
import { requireRecord } from '@domain/rule';
import type { Database } from '../../../db/database';
import { runRuleSteps } from '../../../records/companyWrite';
import { selectRecords } from '../../../records/recordQueries';
import { listBrands } from '../../pumps/catalog';
import { countUsedSeats } from '../../team/seats';
import { formatPlanChange, type PlanChange } from '../history';

const historyPageSize = 50;

interface PlanPage {
  company: Company;
  usedSeatCount: number;
  maxSeatCount: number;
  brands: string[];
  members: (Member & { planBrand: string | undefined; subscribedBrands: string[] })[];
}

interface HistoryPage {
  company: Company;
  entries: { description: string; authorName: string; changedAtText: string }[];
  /** The `before` of the next page, or `undefined` on the last. */
  nextBefore: number | undefined;
}

export async function loadPlanPage(database: Database, { companyId }: Actor): Promise<PlanPage> {
  const scope = { database, companyId };
  const [company, usedSeatCount, brands, members, unlocks] = await Promise.all([
    runRuleSteps(scope, requireRecord('company', companyId)),
    countUsedSeats(scope),
    listBrands(database),
    selectRecords(scope, 'member').where('active', '=', true).orderBy('name').execute(),
    selectRecords(scope, 'brandUnlock').execute(),
  ]);
  function listMemberBrands(memberId: string, source: 'plan' | 'store'): string[] {
    const matches = unlocks.filter(item => item.memberId === memberId && item.source === source);
    return listUsableBrands(matches, new Date());
  }
  return {
    company,
    usedSeatCount,
    maxSeatCount,
    brands: brands.map(brand => brand.name),
    members: members.map(member => ({
      ...member,
      planBrand: listMemberBrands(member.id, 'plan')[0],
      subscribedBrands: listMemberBrands(member.id, 'store'),
    })),
  };
}

/** The newest changes whose ID is less than `before`. */
export async function loadHistoryPage(
  database: Database,
  { companyId }: Actor,
  before = Number.MAX_SAFE_INTEGER,
): Promise<HistoryPage> {
  const company = await runRuleSteps({ database, companyId }, requireRecord('company', companyId));
  const rows = await database
    .selectFrom('planChanges')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(historyPageSize + 1)
    .$narrowType<Pick<PlanChange, 'setting'>>()
    .execute();
  const pageRows = rows.slice(0, historyPageSize);
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: company.timeZone,
  });
  return {
    company,
    entries: pageRows.map(row => ({
      description: formatPlanChange(row),
      authorName: row.authorName,
      changedAtText: dateFormat.format(new Date(row.changedAt)),
    })),
    nextBefore: rows.length > historyPageSize ? pageRows.at(-1)?.id : undefined,
  };
}
