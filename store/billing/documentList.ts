import type { BillingDocument, DocumentType } from '../../domain/billing/records';
import { getDisplayStatus, type DisplayStatus } from '../../domain/billing/status';
import type { CalendarDate } from '../../domain/calendar';
import { normalizeText } from '../../domain/customers/searchText';
import { compareText, sortNewestFirst } from '../../utils/sorting';
import { selectDirectory, type Directory } from '../customers/directory';
import { filterByTerms } from '../customers/search';
import { createIncrementalSelector, diffRecords } from '../records/incremental';
import { listRecords } from '../records/queries';
import { buildSortedList, updateSortedList, type SortedList } from '../records/sortedList';
import type { RootState } from '../types';

export function sortDocuments<Item extends BillingDocument>(documents: readonly Item[]): Item[] {
  return sortNewestFirst(documents, document => document.createdAt);
}

function compareDocuments(first: BillingDocument, second: BillingDocument): number {
  return compareText(second.createdAt, first.createdAt) || compareText(first.id, second.id);
}

function createListSelector(type: DocumentType): (state: RootState) => SortedList<BillingDocument> {
  return createIncrementalSelector({
    types: [type],
    build: tables =>
      buildSortedList<BillingDocument>(
        listRecords(tables, type).concat().sort(compareDocuments),
        compareDocuments,
      ),
    update: (list, previousTables, tables) =>
      updateSortedList(list, diffRecords(previousTables, tables, type)),
  });
}

const listSelectors = {
  quote: createListSelector('quote'),
  invoice: createListSelector('invoice'),
};

/** Newest first. */
export function selectSortedDocuments(state: RootState, type: DocumentType): BillingDocument[] {
  return listSelectors[type](state).items;
}

export type StatusFilter = DisplayStatus | 'all';

export interface DocumentFilter {
  status: StatusFilter;
  query: string;
}

/** A normalized query that is a document number or its start, such as `inv 0042`, `inv42` or `42`. */
const numberQueryPattern = /^(q|inv)? ?(\d*)$/;

function searchDocuments(
  documents: BillingDocument[],
  { active, archived }: Directory,
  query: string,
): BillingDocument[] {
  const text = normalizeText(query);
  const terms = text.split(' ');
  const customerIds = new Set(
    filterByTerms(active.items.concat(archived.items), terms).map(entry => entry.customer.id),
  );
  const numberMatch = numberQueryPattern.exec(text);
  // Most queries are names, which then cost one lookup per document.
  if (!numberMatch) {
    return documents.filter(document => customerIds.has(document.customerId));
  }
  const [, series = '', digits = ''] = numberMatch;
  const prefix = series.toUpperCase();
  return documents.filter(
    ({ customerId, number }) =>
      customerIds.has(customerId) || (number?.startsWith(prefix) && number.includes(digits)),
  );
}

/** `null` while `query` is blank, so that the list opens without building the directory. */
export function selectDirectoryForQuery(state: RootState, query: string): Directory | null {
  return query.trim() === '' ? null : selectDirectory(state);
}

/** `query` matches a document's number, or its customer's name or addresses. */
export function filterDocuments(
  documents: BillingDocument[],
  { status, query }: DocumentFilter,
  { directory, today }: { directory: Directory | null; today: CalendarDate },
): BillingDocument[] {
  const matches = directory ? searchDocuments(documents, directory, query) : documents;
  return status === 'all'
    ? matches
    : matches.filter(document => getDisplayStatus(document, today) === status);
}
