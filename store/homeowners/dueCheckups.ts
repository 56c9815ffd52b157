import { createSelector } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';
import type { Customer, Site, Well } from '../../domain/customers/records';
import { getNextCheckup, needsBooking, type Checkup } from '../../domain/homeowners/checkups';
import type { WellCare } from '../../domain/homeowners/records';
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

function listDueCheckups(
  tables: RecordTables,
  careRecords: readonly WellCare[],
  day: { today: CalendarDate; timeZone: string },
): DueCheckup[] {
  return careRecords.flatMap(care => {
    const job = care.jobId === null ? undefined : getRecord(tables, 'job', care.jobId);
    const checkup = getNextCheckup(care, job, day);
    if (!needsBooking(checkup)) {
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
    state => selectCompany(state).timeZone,
    (_state: RootState, today: CalendarDate) => today,
  ],
  (wellCare, job, well, site, customer, timeZone, today) => {
    const tables = { wellCare, job, well, site, customer };
    return listDueCheckups(tables, listRecords(tables, 'wellCare'), { today, timeZone }).sort(
      (first, second) => compareText(first.dueDate, second.dueDate),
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
  const { timeZone } = selectCompany(state);
  return listDueCheckups(tables, careRecords, { today, timeZone }).length > 0;
}
