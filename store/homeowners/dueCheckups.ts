import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';
import type { Customer, Site, Well } from '../../domain/customers/records';
import { findDueCheckup, type Checkup, type CompanyDay } from '../../domain/homeowners/checkups';
import type { WellCare } from '../../domain/homeowners/records';
import type { Job } from '../../domain/jobs/records';
import { compareText } from '../../utils/sorting';
import { getRecord, listRecords, listRecordsBy } from '../records/queries';
import { getTable, type RecordTables } from '../records/tables';
import { selectCompany } from '../session/selectors';
import type { RootState } from '../types';

export interface DueCheckup extends Checkup {
  well: Well;
  site: Site;
  customer: Customer;
}

const selectCompanyDay = createSelector(
  [
    (_state: RootState, today: CalendarDate) => today,
    (state: RootState) => selectCompany(state).timeZone,
  ],
  (today, timeZone): CompanyDay => ({ today, timeZone }),
);

// Any job's change rebuilds the list, so each well's date arithmetic is kept between builds.
const findMemoizedCheckup = weakMapMemoize(
  (day: CompanyDay, care: WellCare, job: Job | undefined) => findDueCheckup(care, job, day),
);

function listDueCheckups(
  tables: RecordTables,
  careRecords: readonly WellCare[],
  day: CompanyDay,
): DueCheckup[] {
  return careRecords.flatMap(care => {
    const job = care.jobId === null ? undefined : getRecord(tables, 'job', care.jobId);
    const checkup = findMemoizedCheckup(day, care, job);
    if (!checkup) {
      return [];
    }
    const well = getRecord(tables, 'well', care.id);
    const site = well && getRecord(tables, 'site', well.siteId);
    const customer = getRecord(tables, 'customer', care.customerId);
    const isActive =
      well && site && customer && ![well, site, customer].some(item => item.archived);
    return isActive ? [{ ...checkup, well, site, customer }] : [];
  });
}

/** The checkups that need a job, earliest first. */
export const selectDueCheckups = createSelector(
  [
    (state: RootState) => getTable(state.replica.tables, 'wellCare'),
    state => getTable(state.replica.tables, 'job'),
    state => getTable(state.replica.tables, 'well'),
    state => getTable(state.replica.tables, 'site'),
    state => getTable(state.replica.tables, 'customer'),
    selectCompanyDay,
  ],
  (wellCare, job, well, site, customer, day) => {
    const tables = { wellCare, job, well, site, customer };
    return listDueCheckups(tables, listRecords(tables, 'wellCare'), day).sort((first, second) =>
      compareText(first.dueDate, second.dueDate),
    );
  },
);

export function selectHasDueCheckup(
  state: RootState,
  customerId: string,
  today: CalendarDate,
): boolean {
  const { tables } = state.replica;
  const careRecords = listRecordsBy(tables, 'wellCare', 'customerId', customerId);
  return listDueCheckups(tables, careRecords, selectCompanyDay(state, today)).length > 0;
}
