import { randomUUID } from 'node:crypto';
import { DomainError } from '@domain/errors';
import type { ImportField } from '@domain/imports/fields';
import type { Actor } from '@domain/permissions';
import type { Database } from '../../db/database';
import { loadImport, loadImportSource } from './importQueries';
import { planCompanyImport } from './planCompanyImport';
import type { ImportSource } from './planning/planImport';
import type { ImportSummary } from './schemas';
import { buildPlanColumns, replaceBatches, replacePlan } from './storedPlans';

/** Stores the file with its plan. Adds no record. */
export async function createImport(
  database: Database,
  actor: Actor,
  { fileName, ...source }: ImportSource & { fileName: string },
): Promise<ImportSummary> {
  const { companyId } = actor;
  const plan = await planCompanyImport(database, actor, source);
  const id = randomUUID();
  await database.transaction().execute(async transaction => {
    const { kind, content } = source;
    await transaction
      .insertInto('imports')
      .values({
        companyId,
        id,
        fileName,
        kind,
        content,
        status: 'draft',
        ...buildPlanColumns(plan),
      })
      .execute();
    await replaceBatches({ database: transaction, companyId }, id, plan.additions);
  });
  return loadImport({ database, companyId }, id);
}

/** Gives the columns of a draft the meanings in `fields`, and previews it again. */
export async function mapImportColumns(
  database: Database,
  actor: Actor,
  { id, fields }: { id: string; fields: (ImportField | null)[] },
): Promise<ImportSummary> {
  const scope = { database, companyId: actor.companyId };
  const source = await loadImportSource(scope, id);
  if (fields.length !== source.fields?.length) {
    throw new DomainError('invalid_input', [{ field: 'fields', code: 'invalid' }]);
  }
  const plan = await planCompanyImport(database, actor, { ...source, fields });
  if (!(await replacePlan(scope, { id, status: 'draft' }, plan))) {
    throw new DomainError('import_already_started');
  }
  return loadImport(scope, id);
}
