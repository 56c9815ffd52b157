import { isDeepStrictEqual } from 'node:util';
import { DomainError } from '@domain/errors';
import { importedTypes } from '@domain/imports/fields';
import { deleteRecord, type RecordChange } from '@domain/records';
import { isRejectedData } from '../../db/database';
import type { CompanyWrite } from '../../records/companyWrite';
import { loadRecordsByIds } from '../../records/recordQueries';
import { loadImport } from './importQueries';
import { listBatchIndexes, loadBatch, replaceBatches } from './storedPlans';

/** Deletes what is left of one batch, children first. Throws if a record differs from `changes`. */
async function deleteBatch(write: CompanyWrite, changes: RecordChange[]): Promise<void> {
  for (const type of importedTypes.toReversed()) {
    const importedRecords = new Map(
      changes.filter(change => change.type === type).map(({ id, record }) => [id, record]),
    );
    const records = await loadRecordsByIds(write, type, [...importedRecords.keys()]);
    if (records.some(record => !isDeepStrictEqual(record, importedRecords.get(record.id)))) {
      throw new DomainError('import_records_in_use');
    }
    // A foreign key refuses the deletion of a record that a job, a payment or the like refers to.
    await write.saveChanges(records.map(record => deleteRecord(type, record.id))).catch(error => {
      throw isRejectedData(error) ? new DomainError('import_records_in_use') : error;
    });
  }
}

/** Deletes every record that the import added, or none. A repeated call changes nothing. */
export async function undoImport(write: CompanyWrite, id: string): Promise<void> {
  const { database, companyId } = write;
  const { status } = await loadImport(write, id);
  if (status === 'draft' || status === 'running') {
    throw new DomainError('import_not_finished');
  }
  const batchIndexes = await listBatchIndexes(write, id, { isSaved: true });
  for (const batchIndex of batchIndexes.toReversed()) {
    await deleteBatch(write, await loadBatch(write, id, batchIndex));
  }
  await replaceBatches(write, id, []);
  await database
    .updateTable('imports')
    .set({ status: 'undone' })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}
