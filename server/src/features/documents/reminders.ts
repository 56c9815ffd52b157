import { randomUUID } from 'node:crypto';
import { findReminderDestination, isReminderDue, reminderLimits } from '@domain/billing/reminders';
import { addDays, toCalendarDate } from '@domain/calendar';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import type { Database } from '../../db/database';
import { enqueueJob, type BackgroundJob } from '../../jobs/job';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import { deliverDocumentJob } from './deliveries';

/** In the company's time zone, so that no text arrives at night. */
const sendingHours = { first: 9, last: 16 };

function isSendingHour(now: string, timeZone: string): boolean {
  const hour = Number(
    new Date(now).toLocaleTimeString('en-US', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
  );
  return hour >= sendingHours.first && hour <= sendingHours.last;
}

async function queueReminderIfDue(
  write: CompanyWrite,
  invoiceId: string,
  { now, timeZone }: { now: string; timeZone: string },
): Promise<void> {
  const { database, companyId } = write;
  const today = toCalendarDate(now, timeZone);
  const invoice = await runRuleSteps(write, requireRecord('invoice', invoiceId));
  const customer = await runRuleSteps(write, requireRecord('customer', invoice.customerId));
  const deliveries = await loadRecords(write, 'delivery', 'invoiceId', invoiceId);
  const reminders = await database
    .selectFrom('overdueReminders')
    .select('date')
    .where('companyId', '=', companyId)
    .where('invoiceId', '=', invoiceId)
    .execute();
  const lastSentAt = deliveries.reduce(
    (latest, { createdAt }) => (createdAt > latest ? createdAt : latest),
    invoice.sentAt ?? now,
  );
  const history = {
    reminderCount: reminders.length,
    lastSentDate: toCalendarDate(lastSentAt, timeZone),
  };
  const destination = findReminderDestination(deliveries, customer);
  if (!destination || !isReminderDue(invoice, history, today)) {
    return;
  }

  const deliveryId = randomUUID();
  await database
    .insertInto('overdueReminders')
    .values({ companyId, invoiceId, date: today })
    .execute();
  await write.saveChanges([
    putRecord('delivery', {
      ...destination,
      id: deliveryId,
      quoteId: null,
      invoiceId,
      status: 'queued',
      failureReason: '',
      createdAt: now,
    }),
  ]);
  await enqueueJob(database, deliverDocumentJob, {
    companyId,
    deliveryId,
    // A technician may have chosen the destination.
    hasPaymentDetails: false,
    isReminder: true,
  });
}

/** A superset of the invoices for which `isReminderDue` holds, found without a company's lock. */
async function listCandidateIds(
  database: Database,
  companyId: string,
  today: string,
): Promise<string[]> {
  const invoices = await database
    .selectFrom('invoices')
    .select('id')
    .where('companyId', '=', companyId)
    .where('status', 'in', ['sent', 'partial'])
    .where('dueDate', '<', today)
    .where('dueDate', '>=', addDays(today, -reminderLimits.maxOverdueDays))
    .execute();
  return invoices.map(({ id }) => id);
}

export async function queueOverdueReminders(database: Database, now: string): Promise<void> {
  const companies = await database
    .selectFrom('billingSettings')
    .innerJoin('companies', 'companies.companyId', 'billingSettings.companyId')
    .select(['companies.companyId', 'timeZone'])
    .where('hasOverdueReminders', '=', true)
    .where('paymentStatus', '=', 'ready')
    .execute();
  for (const { companyId, timeZone } of companies.filter(company =>
    isSendingHour(now, company.timeZone),
  )) {
    const today = toCalendarDate(now, timeZone);
    for (const invoiceId of await listCandidateIds(database, companyId, today)) {
      await runCompanyWrite(database, companyId, write =>
        queueReminderIfDue(write, invoiceId, { now, timeZone }),
      );
    }
  }
}

export const queueOverdueRemindersJob: BackgroundJob<unknown> = {
  name: 'queue_overdue_reminders',
  maxAttempts: 1,
  schedule: '7 * * * *',
  run: (_payload, { database }) => queueOverdueReminders(database, new Date().toISOString()),
};
