import { importedTypes } from '@domain/imports/fields';
import type { RecordChange } from '@domain/records';
import type { CompanyScope } from '../../records/recordQueries';
import type { CompanyImportPlan } from './planCompanyImport';

/** The records of one transaction. The company's other writers wait for at most one batch. */
const batchSize = 2000;

/** Consecutive changes of one type are written in one statement. */
function groupByType(changes: RecordChange[]): RecordChange[] {
  return importedTypes.flatMap(type => changes.filter(change => change.type === type));
}

/** The columns of `imports` that describe `plan`. */
export function buildPlanColumns({ report, rowResults, plannedVersion }: CompanyImportPlan): {
  report: string;
  rowResults: string;
  plannedVersion: number;
} {
  return { report: JSON.stringify(report), rowResults: JSON.stringify(rowResults), plannedVersion };
}

/** Call it in the transaction that writes the row of the import, so that the two agree. */
export async function replaceBatches(
  { database, companyId }: CompanyScope,
  importId: string,
  additions: RecordChange[],
): Promise<void> {
  await database
    .deleteFrom('importBatches')
    .where('companyId', '=', companyId)
    .where('importId', '=', importId)
    .execute();
  for (let offset = 0; offset < additions.length; offset += batchSize) {
    const changes = JSON.stringify(groupByType(additions.slice(offset, offset + batchSize)));
    await database
      .insertInto('importBatches')
      .values({ companyId, importId, batchIndex: offset / batchSize, changes })
      .execute();
  }
}

/** In the order of saving. */
export async function listBatchIndexes(
  { database, companyId }: CompanyScope,
  importId: string,
  { isSaved }: { isSaved: boolean },
): Promise<number[]> {
  const batches = await database
    .selectFrom('importBatches')
    .select('batchIndex')
    .where('companyId', '=', companyId)
    .where('importId', '=', importId)
    .where('isSaved', '=', isSaved)
    .orderBy('batchIndex')
    .execute();
  return batches.map(batch => batch.batchIndex);
}

export async function loadBatch(
  { database, companyId }: CompanyScope,
  importId: string,
  batchIndex: number,
): Promise<RecordChange[]> {
  const { changes } = await database
    .selectFrom('importBatches')
    .select('changes')
    .where('companyId', '=', companyId)
    .where('importId', '=', importId)
    .where('batchIndex', '=', batchIndex)
    .$castTo<{ changes: RecordChange[] }>()
    .executeTakeFirstOrThrow();
  return changes;
}

/** Replaces the plan of an import. Returns false, and changes nothing, unless it has `status`. */
export function replacePlan(
  { database, companyId }: CompanyScope,
  { id, status }: { id: string; status: 'draft' | 'running' },
  plan: CompanyImportPlan,
): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('imports')
      .set({ ...buildPlanColumns(plan), updatedAt: new Date().toISOString() })
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .where('status', '=', status)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await replaceBatches({ database: transaction, companyId }, id, plan.additions);
    }
    return numUpdatedRows > 0;
  });
}
