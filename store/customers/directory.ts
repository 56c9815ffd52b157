import { createSelector } from '@reduxjs/toolkit';
import type { Customer } from '../../domain/customers/records';
import { normalizePhone, normalizeText } from '../../domain/customers/searchText';
import { compareText } from '../../utils/sorting';
import { getRecord, listRecordsBy } from '../records/queries';
import { getTable, type RecordTable, type RecordTables } from '../records/tables';
import type { RootState } from '../types';

/** A customer with what the list shows and searches. */
export interface DirectoryEntry {
  customer: Customer;
  address: string;
  wellCount: number;
  sortKey: string;
  searchText: string;
  phoneDigits: string;
}

function buildEntry(tables: RecordTables, customer: Customer): DirectoryEntry {
  const sites = listRecordsBy(tables, 'site', 'customerId', customer.id).filter(
    site => !site.archived,
  );
  const wells = sites.flatMap(site => listRecordsBy(tables, 'well', 'siteId', site.id));
  const sortKey = normalizeText(customer.name);
  return {
    customer,
    address: sites[0]?.address ?? '',
    wellCount: wells.filter(well => !well.archived).length,
    sortKey,
    searchText: `${sortKey} ${normalizeText(sites.map(site => site.address).join(' '))}`,
    phoneDigits: normalizePhone(customer.phone),
  };
}

function buildSortedEntries(tables: RecordTables, customers: Customer[]): DirectoryEntry[] {
  return customers
    .map(customer => buildEntry(tables, customer))
    .sort((first, second) => compareText(first.sortKey, second.sortKey));
}

function mergeSortedEntries(many: DirectoryEntry[], few: DirectoryEntry[]): DirectoryEntry[] {
  const merged: DirectoryEntry[] = [];
  let fewIndex = 0;
  many.forEach(entry => {
    for (let next = few[fewIndex]; next && next.sortKey < entry.sortKey; next = few[++fewIndex]) {
      merged.push(next);
    }
    merged.push(entry);
  });
  return merged.concat(few.slice(fewIndex));
}

function listChangedRecords<Item>({ recent, pending }: RecordTable<Item>): Item[] {
  return [...recent.values(), ...pending.values()].filter(record => record !== null);
}

function listChangedCustomerIds(tables: RecordTables): Set<string> {
  const sitesOfChangedWells = listChangedRecords(getTable(tables, 'well')).flatMap(
    well => getRecord(tables, 'site', well.siteId) ?? [],
  );
  const changedSites = [...listChangedRecords(getTable(tables, 'site')), ...sitesOfChangedWells];
  return new Set([
    ...listChangedRecords(getTable(tables, 'customer')).map(customer => customer.id),
    ...changedSites.map(site => site.customerId),
  ]);
}

function wrapSnapshot<Item>(snapshot: ReadonlyMap<string, Item>): RecordTable<Item> {
  return { snapshot, recent: new Map(), pending: new Map() };
}

const selectSnapshotEntries = createSelector(
  [
    (state: RootState) => getTable(state.replica.tables, 'customer').snapshot,
    state => getTable(state.replica.tables, 'site').snapshot,
    state => getTable(state.replica.tables, 'well').snapshot,
  ],
  (customers, sites, wells) =>
    buildSortedEntries({ site: wrapSnapshot(sites), well: wrapSnapshot(wells) }, [
      ...customers.values(),
    ]),
);

/** Every customer, sorted by name. After an edit only the changed customers are rebuilt. */
export const selectDirectory = createSelector(
  [
    selectSnapshotEntries,
    state => getTable(state.replica.tables, 'customer'),
    state => getTable(state.replica.tables, 'site'),
    state => getTable(state.replica.tables, 'well'),
  ],
  (snapshotEntries, customer, site, well) => {
    const tables = { customer, site, well };
    const changedIds = listChangedCustomerIds(tables);
    const changedCustomers = [...changedIds].flatMap(id => getRecord(tables, 'customer', id) ?? []);
    return mergeSortedEntries(
      snapshotEntries.filter(entry => !changedIds.has(entry.customer.id)),
      buildSortedEntries(tables, changedCustomers),
    );
  },
);

export const selectActiveDirectory = createSelector([selectDirectory], entries =>
  entries.filter(entry => !entry.customer.archived),
);

export const selectArchivedDirectory = createSelector([selectDirectory], entries =>
  entries.filter(entry => entry.customer.archived),
);
