import { toCalendarDate, toWallTime, type CalendarDate } from '@domain/calendar';
import type { Company } from '@domain/company/records';
import { formatFullDate } from '@domain/format';
import { findDueCheckup } from '@domain/homeowners/checkups';
import type { WellCare } from '@domain/homeowners/records';
import type { Job } from '@domain/jobs/records';
import { requireRecord } from '@domain/rule';
import { runRuleSteps } from '../../records/companyWrite';
import {
  loadRecords,
  loadRecordsByIds,
  selectRecords,
  type CompanyScope,
} from '../../records/recordQueries';
import type { Services } from '../../services';
import { enqueueHomeownerMessage, getHomeownerAppUrl } from './contacts';

/** In the company's time zone, so that nobody is texted at night. */
const sendingHours = { start: '09:00', end: '18:00' };

interface DueCheckup {
  care: WellCare;
  dueDate: CalendarDate;
  isOverdue: boolean;
}

async function listUnremindedCheckups(
  scope: CompanyScope,
  { timeZone }: Company,
  now: string,
): Promise<DueCheckup[]> {
  const careRecords = await selectRecords(scope, 'wellCare').execute();
  const jobIds = careRecords.flatMap(care => care.jobId ?? []);
  const jobs = await loadRecordsByIds(scope, 'job', jobIds);
  const jobsById = new Map<string | null, Job>(jobs.map(job => [job.id, job]));
  const reminders = await scope.database
    .selectFrom('checkupReminders')
    .select(['wellId', 'dueDate'])
    .where('companyId', '=', scope.companyId)
    .execute();
  const remindedKeys = new Set(reminders.map(({ wellId, dueDate }) => `${wellId}:${dueDate}`));
  const day = { today: toCalendarDate(now, timeZone), timeZone };
  return careRecords.flatMap(care => {
    const dueDate = findDueCheckup(care, jobsById.get(care.jobId), day)?.dueDate;
    return dueDate && !remindedKeys.has(`${care.id}:${dueDate}`)
      ? [{ care, dueDate, isOverdue: dueDate < day.today }]
      : [];
  });
}

async function sendReminder(
  services: Services,
  company: Company,
  { care, dueDate, isOverdue }: DueCheckup,
): Promise<void> {
  await services.database.transaction().execute(async database => {
    const scope = { database, companyId: company.id };
    const well = await runRuleSteps(scope, requireRecord('well', care.id));
    const site = await runRuleSteps(scope, requireRecord('site', well.siteId));
    const customer = await runRuleSteps(scope, requireRecord('customer', care.customerId));
    const [link] = await loadRecords(scope, 'homeownerLink', 'customerId', customer.id);
    const contact = link ?? { method: 'email' as const, recipient: customer.email };
    if (well.archived || site.archived || customer.archived || contact.recipient === '') {
      return;
    }
    const insertedRow = await database
      .insertInto('checkupReminders')
      .values({ companyId: company.id, wellId: well.id, dueDate })
      .onConflict(conflict => conflict.doNothing())
      .returning('wellId')
      .executeTakeFirst();
    if (!insertedRow) {
      return;
    }
    const url = `${getHomeownerAppUrl(services.config, company.id)}requests/new?wellId=${well.id}`;
    await enqueueHomeownerMessage(database, company, contact, {
      subject: 'Time for your well checkup',
      text: `${well.name} at ${site.address} ${isOverdue ? 'was' : 'is'} due for a checkup on ${formatFullDate(dueDate)}. Get in touch to book it.`,
      link: link && { label: 'Request a visit', url },
    });
  });
}

export async function sendCheckupReminders(services: Services, now: string): Promise<void> {
  const { database } = services;
  const settings = await database
    .selectFrom('wellCareSettings')
    .select('companyId')
    .where('hasReminders', '=', true)
    .execute();
  for (const { companyId } of settings) {
    const scope = { database, companyId };
    const company = await runRuleSteps(scope, requireRecord('company', companyId));
    const time = toWallTime(now, company.timeZone);
    if (company.plan.connect && time >= sendingHours.start && time < sendingHours.end) {
      for (const checkup of await listUnremindedCheckups(scope, company, now)) {
        await sendReminder(services, company, checkup);
      }
    }
  }
}
