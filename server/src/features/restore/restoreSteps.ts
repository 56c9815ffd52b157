import type { Delivery } from '@domain/billing/records';
import { findBillingSettings } from '@domain/billing/settingsRules';
import { DomainError } from '@domain/errors';
import { putRecord } from '@domain/records';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { selectRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { reconcileAccount } from '../payments/reconciliation';
import { enqueueRestoreNotices } from './restoreNotices';

export interface RestoreSummary {
  companyCount: number;
  /** The companies whose payments are left to the scheduled reconciliation. */
  unreconciledCompanyIds: string[];
}

/** A backup brings back the rows that were since revoked or used, and nothing tells them apart. */
const credentialTables = [
  'kiosks',
  'sessions',
  'signUps',
  'signInChallenges',
  'passwordResets',
  'inviteCodes',
  'homeownerSessions',
  'homeownerCodes',
] as const;

async function skipDocumentNumbers(write: CompanyWrite, skipCount: number): Promise<void> {
  const settings = await runRuleSteps(write, findBillingSettings(write.companyId));
  await write.saveChanges([
    putRecord('billingSettings', {
      ...settings,
      nextQuoteNumber: settings.nextQuoteNumber + skipCount,
      nextInvoiceNumber: settings.nextInvoiceNumber + skipCount,
    }),
  ]);
}

async function failQueuedDeliveries(write: CompanyWrite): Promise<void> {
  const deliveries = (await selectRecords(write, 'delivery')
    .where(sql.ref('status'), '=', 'queued')
    .execute()) as Delivery[];
  await write.saveChanges(
    deliveries.map(delivery =>
      putRecord('delivery', {
        ...delivery,
        status: 'failed',
        failureReason: 'interrupted',
      }),
    ),
  );
}

/** Returns `false` when the gateway is unreachable or not configured. */
async function tryReconcileAccount(services: Services, companyId: string): Promise<boolean> {
  try {
    await reconcileAccount(services, companyId);
    return true;
  } catch (error) {
    if (error instanceof DomainError) {
      return false;
    }
    throw error;
  }
}

async function discardQueuedJobs(database: Database): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_by is not null
  ))`.execute(database);
  await sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
  ))`.execute(database);
}

/** Prepares a restored backup for serving. No server may run on it yet. It is safe to repeat. */
export async function finishRestore(
  services: Services,
  skipCount: number,
): Promise<RestoreSummary> {
  const { database } = services;
  for (const table of credentialTables) {
    await database.deleteFrom(table).execute();
  }
  // Every cursor becomes unknown, so that a phone that pushed after the backup, and has not pulled
  // since, also resends its work.
  await database.deleteFrom('syncCommits').execute();
  const companies = await database.selectFrom('companies').select('id').execute();
  const unreconciledCompanyIds: string[] = [];
  for (const { id } of companies) {
    await runCompanyWrite(database, id, async write => {
      await skipDocumentNumbers(write, skipCount);
      await failQueuedDeliveries(write);
    });
    if (!(await tryReconcileAccount(services, id))) {
      unreconciledCompanyIds.push(id);
    }
  }
  // The lost database has sent the backup's queued messages, and the receipts that were just queued.
  await discardQueuedJobs(database);
  for (const { id } of companies) {
    await enqueueRestoreNotices({ database, companyId: id });
  }
  return { companyCount: companies.length, unreconciledCompanyIds };
}
