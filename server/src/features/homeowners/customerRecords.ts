import { toCalendarDate, type CalendarDate } from '@domain/calendar';
import type { Company } from '@domain/company/records';
import type { Site, Well } from '@domain/customers/records';
import type { WellCare } from '@domain/homeowners/records';
import type { Job, ServiceRequest } from '@domain/jobs/records';
import { loadRecords, selectRecords } from '../../records/recordQueries';
import type { Homeowner } from './sessions';

/** One customer's records. A page finds an ID from its address in these, and nowhere else. */
export interface CustomerRecords {
  sites: Site[];
  /** Without the archived ones. */
  wells: Well[];
  careRecords: WellCare[];
  jobs: Job[];
  requests: ServiceRequest[];
  today: CalendarDate;
  timeZone: string;
}

export async function loadCustomerRecords(
  homeowner: Homeowner,
  { timeZone }: Company,
): Promise<CustomerRecords> {
  const { customerId } = homeowner;
  const [sites, careRecords, jobs, requests] = await Promise.all([
    loadRecords(homeowner, 'site', 'customerId', customerId),
    loadRecords(homeowner, 'wellCare', 'customerId', customerId),
    loadRecords(homeowner, 'job', 'customerId', customerId),
    selectRecords(homeowner, 'serviceRequest')
      .where('customerId', '=', customerId)
      .orderBy('createdAt', 'desc')
      .execute(),
  ]);
  const siteIds = sites.filter(site => !site.archived).map(site => site.id);
  const wells = await selectRecords(homeowner, 'well')
    .where(({ eb, fn, val }) => eb('siteId', '=', fn.any(val(siteIds))))
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  const today = toCalendarDate(new Date().toISOString(), timeZone);
  return { sites, wells, careRecords, jobs, requests, today, timeZone };
}
