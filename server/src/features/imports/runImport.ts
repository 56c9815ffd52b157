import { DomainError } from '@domain/errors';
import { importedTypes } from '@domain/imports/fields';
import type { Actor } from '@domain/permissions';
import type { RecordChange } from '@domain/records';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/database';
import type { Imports } from '../../db/schema';
import { analyzeGrownTables } from '../../db/statistics';
import { runCompanyWrite } from '../../records/companyWrite';
import type { CompanyScope } from '../../records/recordQueries';
import { loadImport, loadImportSource } from './importQueries';
import { planCompanyImport } from './planCompanyImport';

/** The records of one transaction. The company's other writers wait for at most one batch. */
const batchSize = 1000;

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

/** Neighbors of one type are written in one statement. */
function groupByType(changes: RecordChange[]): RecordChange[] {
  return importedTypes.flatMap(type => changes.filter(change => change.type === type));
}

async function saveAdditions(
  { database, companyId }: CompanyScope,
  importId: string,
  additions: RecordChange[],
): Promise<void> {
  for (let offset = 0; offset < additions.length; offset += batchSize) {
    const changes = groupByType(additions.slice(offset, offset + batchSize));
    await runCompanyWrite(database, companyId, async write => {
      const progress = (offset + changes.length) / additions.length;
      if (!(await updateRunningImport(write, importId, { progress }))) {
        throw new Error(`Import ${importId} expired while it was running`);
      }
      await write.saveChanges(changes);
      await write.database
        .insertInto('importBatches')
        .values({
          companyId,
          importId,
          batchIndex: offset / batchSize,
          changes: JSON.stringify(changes),
        })
        .execute();
    });
    await analyzeGrownTables(database);
  }
}

/** Plans a claimed import again, because records can have changed since its preview, and saves it. */
export async function runImport(database: Database, actor: Actor, id: string): Promise<void> {
  const scope = { database, companyId: actor.companyId };
  try {
    const { report, rowResults, additions } = await planCompanyImport(
      database,
      actor,
      await loadImportSource(scope, id),
    );
    await updateRunningImport(scope, id, {
      report: JSON.stringify(report),
      rowResults: JSON.stringify(rowResults),
    });
    await saveAdditions(scope, id, additions);
    await updateRunningImport(scope, id, { status: 'done', progress: 1, content: null });
  } catch (error) {
    await updateRunningImport(scope, id, { status: 'failed', content: null });
    throw error;
  }
}
