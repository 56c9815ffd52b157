import { ledgerRecordTypes, type LedgerRecordType } from '@domain/accounting/records';
import { putRecord, type RecordChange } from '@domain/records';
import type { AccountingGateway } from '../../gateways/accounting';
import { runCompanyWrite } from '../../records/companyWrite';
import { loadRecords, type CompanyScope } from '../../records/recordQueries';
import type { Services } from '../../services';
import { LedgerSender } from './ledgerSender';

const batchSize = 100;

interface BatchResult {
  linkChanges: RecordChange[];
  syncedVersion: number;
  outcome: 'hasMore' | 'finished' | 'interrupted';
}

function loadChanges(
  { database, companyId }: CompanyScope,
  afterVersion: number,
): Promise<{ recordType: LedgerRecordType; recordId: string; version: number }[]> {
  return database
    .selectFrom('recordVersions')
    .select(['recordType', 'recordId', 'version'])
    .where('companyId', '=', companyId)
    .where('version', '>', afterVersion)
    .where('recordType', 'in', ledgerRecordTypes)
    .orderBy('version')
    .limit(batchSize)
    .$narrowType<{ recordType: LedgerRecordType }>()
    .execute();
}

/** Sends the next changes and, after the last of them, retries the failed records. */
async function sendBatch(
  scope: CompanyScope,
  sender: LedgerSender,
  afterVersion: number,
): Promise<BatchResult> {
  const { linkChanges } = sender;
  const changes = await loadChanges(scope, afterVersion);
  let syncedVersion = afterVersion;
  for (const { recordType, recordId, version } of changes) {
    await sender.sendChange(recordType, recordId);
    syncedVersion = version;
    if (sender.isLedgerDown) {
      return { linkChanges, syncedVersion, outcome: 'interrupted' };
    }
  }
  if (changes.length === batchSize) {
    return { linkChanges, syncedVersion, outcome: 'hasMore' };
  }
  for (const { recordType, id } of await loadRecords(scope, 'accountingLink', 'status', 'failed')) {
    await sender.sendChange(recordType, id);
    if (sender.isLedgerDown) {
      return { linkChanges, syncedVersion, outcome: 'interrupted' };
    }
  }
  return { linkChanges, syncedVersion, outcome: 'finished' };
}

/** The links and the cursor commit together, so a crash only repeats idempotent requests. */
function saveBatch({ database, companyId }: CompanyScope, result: BatchResult): Promise<void> {
  const { linkChanges, syncedVersion, outcome } = result;
  return runCompanyWrite(database, companyId, async write => {
    const [connection] = await loadRecords(write, 'accountingConnection', 'id', companyId);
    // A scheduled sync that found nothing to do writes no change for phones to pull.
    if (connection && (connection.isSyncing || linkChanges.length > 0)) {
      await write.saveChanges([
        ...linkChanges,
        putRecord('accountingConnection', {
          ...connection,
          isSyncing: connection.isConnected && outcome === 'hasMore',
          lastSyncedAt: outcome === 'finished' ? new Date().toISOString() : connection.lastSyncedAt,
        }),
      ]);
    }
    await write.database
      .updateTable('accountingConnections')
      .set({ syncedVersion })
      .where('companyId', '=', companyId)
      .execute();
  });
}

/** Returns whether more changes wait. The ledger is called outside the company's write lock. */
export async function syncBatch(
  { database, logger }: Services,
  gateway: AccountingGateway,
  companyId: string,
): Promise<boolean> {
  const scope = { database, companyId };
  const connection = await database
    .selectFrom('accountingConnections')
    .select('syncedVersion')
    .where('companyId', '=', companyId)
    .where('isConnected', '=', true)
    .executeTakeFirst();
  if (!connection) {
    return false;
  }
  const sender = new LedgerSender(scope, gateway, logger);
  const result = await sendBatch(scope, sender, connection.syncedVersion);
  await saveBatch(scope, result);
  return result.outcome === 'hasMore';
}
