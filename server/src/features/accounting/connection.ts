import type { AccountingConnection } from '@domain/accounting/records';
import { DomainError } from '@domain/errors';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import type { AccountingGateway } from '../../gateways/accounting';
import { enqueueJob } from '../../jobs/job';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { loadRecords, type CompanyScope } from '../../records/recordQueries';
import type { Services } from '../../services';
import { syncCompanyLedgerJob } from './backgroundJobs';

function requireGateway({ gateways }: Services): AccountingGateway {
  if (!gateways.accounting) {
    throw new DomainError('accounting_not_available');
  }
  return gateways.accounting;
}

async function loadConnection(scope: CompanyScope): Promise<AccountingConnection> {
  const id = scope.companyId;
  const [connection] = await loadRecords(scope, 'accountingConnection', 'id', id);
  return connection ?? { id, isConnected: false, isSyncing: false, lastSyncedAt: null };
}

async function enqueueSync(write: CompanyWrite, connection: AccountingConnection): Promise<void> {
  await write.saveChanges([putRecord('accountingConnection', { ...connection, isSyncing: true })]);
  await enqueueJob(write.database, syncCompanyLedgerJob, { companyId: write.companyId });
}

export async function connectLedger(services: Services, companyId: string): Promise<void> {
  const { database, logger } = services;
  const gateway = requireGateway(services);
  const { name } = await runRuleSteps({ database, companyId }, requireRecord('company', companyId));
  await gateway.openBook(companyId, name).catch(error => {
    logger.warn({ reason: String(error) }, 'Accounting service call failed');
    throw new DomainError('accounting_service_failed');
  });
  await runCompanyWrite(database, companyId, async write =>
    enqueueSync(write, { ...(await loadConnection(write)), isConnected: true }),
  );
}

/** Keeps the links and the cursor, so that a later connection continues where this one ended. */
export function disconnectLedger({ database }: Services, companyId: string): Promise<void> {
  return runCompanyWrite(database, companyId, async write => {
    const connection = { ...(await loadConnection(write)), isConnected: false, isSyncing: false };
    await write.saveChanges([putRecord('accountingConnection', connection)]);
  });
}

export async function requestSync(services: Services, companyId: string): Promise<void> {
  requireGateway(services);
  await runCompanyWrite(services.database, companyId, async write => {
    const connection = await loadConnection(write);
    if (!connection.isConnected) {
      throw new DomainError('accounting_not_connected');
    }
    await enqueueSync(write, connection);
  });
}
