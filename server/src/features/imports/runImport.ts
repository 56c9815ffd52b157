import { DomainError } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import type { RecordChange } from '@domain/records';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/database';
import type { Imports } from '../../db/schema';
import { analyzeGrownTables } from '../../db/statistics';
import { runCompanyWrite } from '../../records/companyWrite';
import type { CompanyScope } from '../../records/recordQueries';
import { loadImport, loadImportSource } from './importQueries';
import { isPlanStale, planCompanyImport } from './planCompanyImport';
import { listBatchIndexes, loadBatch, replacePlan } from './storedPlans';

/** Marks a draft as running. Returns false when it has been started before. */
export async function claimImport(scope: CompanyScope, id: string): Promise<boolean> {
  if ((await loadImport(scope, id)).status !== 'draft') {
    return false;
  }
  const { database, companyId } = scope;
  const runningImport = await database
    .selectFrom('imports')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', '=', 'running')
    .executeTakeFirst();
  if (runningImport) {
    throw new DomainError('import_running');
  }
  await database
    .updateTable('imports')
    .set({ status: 'running', updatedAt: new Date().toISOString() })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  return true;
}

/** Returns false when the import is no longer running, as after `expireImports`. */
async function updateRunningImport(
  { database, companyId }: CompanyScope,
  id: string,
  values: Updateable<Imports>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('imports')
    .set({ ...values, updatedAt: new Date().toISOString() })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .where('status', '=', 'running')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

interface Batch {
  batchIndex: number;
  changes: RecordChange[];
  /** The share of the import that is saved once this batch is. */
  progress: number;
}

async function saveBatch(
  { database, companyId }: CompanyScope,
  importId: string,
  { batchIndex, changes, progress }: Batch,
): Promise<void> {
  await runCompanyWrite(database, companyId, async write => {
    if (!(await updateRunningImport(write, importId, { progress }))) {
      throw new Error(`Import ${importId} expired while it was running`);
    }
    await write.saveChanges(changes);
    await write.database
      .updateTable('importBatches')
      .set({ isSaved: true })
      .where('companyId', '=', companyId)
      .where('importId', '=', importId)
      .where('batchIndex', '=', batchIndex)
      .execute();
  });
  await analyzeGrownTables(database);
}

/** Loads each batch while PostgreSQL is saving the previous one. */
async function saveBatches(scope: CompanyScope, importId: string): Promise<void> {
  const batchIndexes = await listBatchIndexes(scope, importId, { isSaved: false });
  let previousSave = Promise.resolve();
  for (const batchIndex of batchIndexes) {
    const [changes] = await Promise.all([loadBatch(scope, importId, batchIndex), previousSave]);
    const progress = (batchIndex + 1) / batchIndexes.length;
    previousSave = saveBatch(scope, importId, { batchIndex, changes, progress });
  }
  await previousSave;
}

async function refreshPlan(scope: CompanyScope, actor: Actor, id: string): Promise<void> {
  const plan = await planCompanyImport(scope.database, actor, await loadImportSource(scope, id));
  await replacePlan(scope, { id, status: 'running' }, plan);
}

/** Saves the plan of a claimed import. It plans again first if records changed since the preview. */
export async function runImport(database: Database, actor: Actor, id: string): Promise<void> {
  const scope = { database, companyId: actor.companyId };
  try {
    if (await isPlanStale(scope, id)) {
      await refreshPlan(scope, actor, id);
    }
    await saveBatches(scope, id);
    await updateRunningImport(scope, id, { status: 'done', progress: 1, content: null });
  } catch (error) {
    await updateRunningImport(scope, id, { status: 'failed', content: null });
    throw error;
  }
}
