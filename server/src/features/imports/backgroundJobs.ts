import type { Actor } from '@domain/permissions';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { BackgroundJob } from '../../jobs/job';
import { runImport } from './runImport';

// It is not retried: a failed import is shown, and importing the file again adds only the rest.
export const runImportJob: BackgroundJob<{ actor: Actor; importId: string }> = {
  name: 'runImport',
  maxAttempts: 1,
  run: ({ actor, importId }, { database }) => runImport(database, actor, importId),
};

/** Deletes abandoned drafts, fails the runs whose process stopped, and drops their unsaved batches. */
export async function expireImports(database: Database): Promise<void> {
  await database
    .deleteFrom('imports')
    .where('status', '=', 'draft')
    .where('updatedAt', '<', sql<string>`now() - interval '1 day'`)
    .execute();
  await database
    .updateTable('imports')
    .set({ status: 'failed', content: null })
    .where('status', '=', 'running')
    .where('updatedAt', '<', sql<string>`now() - interval '5 minutes'`)
    .execute();
  await database
    .deleteFrom('importBatches')
    .using('imports')
    .whereRef('imports.companyId', '=', 'importBatches.companyId')
    .whereRef('imports.id', '=', 'importBatches.importId')
    .where('imports.status', '=', 'failed')
    .where('isSaved', '=', false)
    .execute();
}

const expireImportsJob: BackgroundJob<unknown> = {
  name: 'expireImports',
  maxAttempts: 1,
  schedule: '*/5 * * * *',
  run: (_payload, { database }) => expireImports(database),
};

export const importBackgroundJobs: BackgroundJob<unknown>[] = [runImportJob, expireImportsJob];
