import type { Customer } from '../../domain/customers/records';
import { normalizePhone, normalizeText } from '../../domain/customers/searchText';
import type { RecordMap, RecordType } from '../../domain/records';
import { compareText } from '../../utils/sorting';
import { createIncrementalSelector, diffRecords } from '../records/incremental';
import { getRecord, listRecords, listRecordsBy } from '../records/queries';
import { buildSortedList, updateSortedList, type SortedList } from '../records/sortedList';
import type { RecordTables } from '../records/tables';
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

type KeyedCustomer = Pick<DirectoryEntry, 'customer' | 'sortKey'>;

function addSortKey(customer: Customer): KeyedCustomer {
  return { customer, sortKey: normalizeText(customer.name) };
}

function buildEntry(tables: RecordTables, { customer, sortKey }: KeyedCustomer): DirectoryEntry {
  const sites = listRecordsBy(tables, 'site', 'customerId', customer.id).filter(
    site => !site.archived,
  );
  const wells = sites.flatMap(site => listRecordsBy(tables, 'well', 'siteId', site.id));
  return {
    customer,
    address: sites[0]?.address ?? '',
    wellCount: wells.filter(well => !well.archived).length,
    sortKey,
    searchText: `${sortKey} ${normalizeText(sites.map(site => site.address).join(' '))}`,
    phoneDigits: normalizePhone(customer.phone),
  };
}

/** The customers in order of name. */
export interface Directory {
  active: SortedList<DirectoryEntry>;
  archived: SortedList<DirectoryEntry>;
  activeWellCount: number;
}

function compareEntries(first: KeyedCustomer, second: KeyedCustomer): number {
  return (
    compareText(first.sortKey, second.sortKey) || compareText(first.customer.id, second.customer.id)
  );
}

function isActive(entry: DirectoryEntry): boolean {
  return !entry.customer.archived;
}

function isArchived(entry: DirectoryEntry): boolean {
  return entry.customer.archived;
}

function countActiveWells(entries: DirectoryEntry[]): number {
  return entries.filter(isActive).reduce((sum, entry) => sum + entry.wellCount, 0);
}

function buildDirectory(tables: RecordTables): Directory {
  // Entries that are allocated in list order are adjacent in memory, which speeds up each search.
  const entries = listRecords(tables, 'customer')
    .map(addSortKey)
    .sort(compareEntries)
    .map(keyedCustomer => buildEntry(tables, keyedCustomer));
  return {
    active: buildSortedList<DirectoryEntry>(entries.filter(isActive), compareEntries),
    archived: buildSortedList<DirectoryEntry>(entries.filter(isArchived), compareEntries),
    activeWellCount: countActiveWells(entries),
  };
}

function listChangedCustomerIds(previousTables: RecordTables, tables: RecordTables): string[] {
  function listVersions<T extends RecordType>(type: T): RecordMap[T][] {
    const { removed, added } = diffRecords(previousTables, tables, type);
    return [...removed, ...added];
  }
  const sitesOfChangedWells = listVersions('well').flatMap(
    well => getRecord(tables, 'site', well.siteId) ?? [],
  );
  return [
    ...new Set([
      ...listVersions('customer').map(customer => customer.id),
      ...[...listVersions('site'), ...sitesOfChangedWells].map(site => site.customerId),
    ]),
  ];
}

function buildEntries(tables: RecordTables, customerIds: string[]): DirectoryEntry[] {
  return customerIds
    .flatMap(id => getRecord(tables, 'customer', id) ?? [])
    .map(customer => buildEntry(tables, addSortKey(customer)));
}

function updateDirectory(
  { active, archived, activeWellCount }: Directory,
  previousTables: RecordTables,
  tables: RecordTables,
): Directory {
  const changedIds = listChangedCustomerIds(previousTables, tables);
  const removed = buildEntries(previousTables, changedIds);
  const added = buildEntries(tables, changedIds);
  return {
    active: updateSortedList(active, {
      removed: removed.filter(isActive),
      added: added.filter(isActive),
    }),
    archived: updateSortedList(archived, {
      removed: removed.filter(isArchived),
      added: added.filter(isArchived),
    }),
    activeWellCount: activeWellCount - countActiveWells(removed) + countActiveWells(added),
  };
}

export const selectDirectory = createIncrementalSelector({
  types: ['customer', 'site', 'well'],
  build: buildDirectory,
  update: updateDirectory,
});

export function selectActiveDirectory(state: RootState): DirectoryEntry[] {
  return selectDirectory(state).active.items;
}

export function selectArchivedDirectory(state: RootState): DirectoryEntry[] {
  return selectDirectory(state).archived.items;
}
