import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { BackgroundJob } from '../../jobs/job';
import type { Services } from '../../services';
import { sessionIdleTimeoutMs } from '../auth/sessions';
import { isFileReferenced } from './references';

/**
 * A file can arrive long before the mutation that refers to it: the phone went offline in between,
 * the mutation awaits a correction, or it has yet to be resent after a restore.
 */
const unreferencedRetentionMs = sessionIdleTimeoutMs;
const deleteBatchSize = 100;

async function markUnreferencedFiles(database: Database): Promise<void> {
  await database
    .updateTable('files')
    .set({ unreferencedSince: null })
    .where('unreferencedSince', 'is not', null)
    .where(isFileReferenced)
    .execute();
  await database
    .updateTable('files')
    .set({ unreferencedSince: new Date().toISOString() })
    .where('unreferencedSince', 'is', null)
    .where(sql<boolean>`not ${isFileReferenced}`)
    .execute();
}

/** Returns the number of files deleted. A storage error keeps the rows, for the next run to retry. */
function deleteExpiredBatch({ database, gateways }: Services, cutoff: string): Promise<number> {
  return database.transaction().execute(async transaction => {
    const expiredKeys = transaction
      .selectFrom('files')
      .select('storageKey')
      .where('unreferencedSince', '<', cutoff)
      .where(sql<boolean>`not ${isFileReferenced}`)
      .limit(deleteBatchSize);
    const files = await transaction
      .deleteFrom('files')
      .where('storageKey', 'in', expiredKeys)
      .returning('storageKey')
      .execute();
    for (const { storageKey } of files) {
      await gateways.files.deleteFile(storageKey);
    }
    return files.length;
  });
}

export const deleteUnreferencedFilesJob: BackgroundJob<unknown> = {
  name: 'delete_unreferenced_files',
  maxAttempts: 1,
  schedule: '23 8 * * *',
  async run(_payload, services) {
    await markUnreferencedFiles(services.database);
    const cutoff = new Date(Date.now() - unreferencedRetentionMs).toISOString();
    let deletedCount: number;
    do {
      deletedCount = await deleteExpiredBatch(services, cutoff);
    } while (deletedCount === deleteBatchSize);
  },
};
