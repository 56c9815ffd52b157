import { createSelector } from '@reduxjs/toolkit';
import type { BillingDocument, DocumentType } from '../../domain/billing/records';
import { getDisplayStatus, type DisplayStatus } from '../../domain/billing/status';
import type { CalendarDate } from '../../domain/calendar';
import { normalizeText } from '../../domain/customers/searchText';
import { sortNewestFirst } from '../../utils/sorting';
import type { DirectoryEntry } from '../customers/directory';
import { listRecords } from '../records/queries';
import type { RootState } from '../types';

export function sortDocuments<Item extends BillingDocument>(documents: readonly Item[]): Item[] {
  return sortNewestFirst(documents, document => document.createdAt);
}

/** Newest first. It sorts again only when the table of `type` has changed. */
export const selectSortedDocuments = createSelector(
  [(state: RootState, type: DocumentType) => listRecords(state.replica.tables, type)],
  sortDocuments,
);

export type StatusFilter = DisplayStatus | 'all';

export interface DocumentFilter {
  status: StatusFilter;
  query: string;
}

function searchDocuments(
  documents: BillingDocument[],
  directory: DirectoryEntry[],
  query: string,
): BillingDocument[] {
  const terms = normalizeText(query).split(' ');
  const customerIds = new Set(
    directory
      .filter(entry => terms.every(term => entry.searchText.includes(term)))
      .map(entry => entry.customer.id),
  );
  const numberTerms = terms.map(term => term.toUpperCase());
  return documents.filter(
    ({ customerId, number }) =>
      customerIds.has(customerId) || numberTerms.every(term => number?.includes(term)),
  );
}

/** `query` matches a document's number, or its customer's name or addresses. */
export function filterDocuments(
  documents: BillingDocument[],
  { status, query }: DocumentFilter,
  { directory, today }: { directory: DirectoryEntry[]; today: CalendarDate },
): BillingDocument[] {
  const matches = query.trim() === '' ? documents : searchDocuments(documents, directory, query);
  return status === 'all'
    ? matches
    : matches.filter(document => getDisplayStatus(document, today) === status);
}
