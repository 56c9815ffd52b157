import { normalizePhone, normalizeText } from '../../domain/customers/searchText';
import { buildTextIndex, searchTextIndex } from '../../utils/textIndex';
import type { DirectoryEntry } from './directory';
import { listCorrections } from './spelling';

export interface SearchResult {
  entries: DirectoryEntry[];
  /** True when nothing matched as typed, and `entries` match a corrected spelling. */
  isApproximate: boolean;
}

const minPhoneDigitCount = 3;
const minCorrectableLength = 4;

function filterByTerm(entries: DirectoryEntry[], term: string): DirectoryEntry[] {
  return entries.filter(entry => entry.searchText.includes(term));
}

/** The entries that contain every one of the normalized `terms`. */
export function filterByTerms(entries: DirectoryEntry[], terms: string[]): DirectoryEntry[] {
  return terms.reduce(filterByTerm, entries);
}

function hasEveryTerm(entry: DirectoryEntry, terms: string[]): boolean {
  return terms.every(term => entry.searchText.includes(term));
}

function searchExactly(
  directory: DirectoryEntry[],
  query: string,
  terms: string[],
): DirectoryEntry[] {
  const digits = /^[\d\s()+.-]+$/.test(query) ? normalizePhone(query) : '';
  if (digits.length < minPhoneDigitCount) {
    return filterByTerms(directory, terms);
  }
  // Testing the first term directly avoids the slower call for most entries.
  const [firstTerm = ''] = terms;
  return directory.filter(
    entry =>
      entry.phoneDigits.includes(digits) ||
      (entry.searchText.includes(firstTerm) && hasEveryTerm(entry, terms)),
  );
}

function isCorrectable(term: string): boolean {
  return term.length >= minCorrectableLength && !/\d/.test(term);
}

function filterByTermOrCorrections(entries: DirectoryEntry[], term: string): DirectoryEntry[] {
  const index = buildTextIndex(entries, entry => entry.searchText);
  if (index.text.includes(term)) {
    return filterByTerm(entries, term);
  }
  // A correction is a word, so it matches only at the start of one.
  const patterns = listCorrections(index.text, term).flatMap(word => [`\n${word}`, ` ${word}`]);
  return [...new Set(patterns.flatMap(pattern => [...searchTextIndex(index, pattern)]))];
}

function searchApproximately(directory: DirectoryEntry[], terms: string[]): DirectoryEntry[] {
  const correctableTerms = terms.filter(isCorrectable);
  if (correctableTerms.length === 0) {
    return [];
  }
  const literalTerms = terms.filter(term => !isCorrectable(term));
  return correctableTerms.reduce(filterByTermOrCorrections, filterByTerms(directory, literalTerms));
}

/** Finds customers by name, address or phone. Every word of `query` must match, in any order. */
export function searchDirectory(directory: DirectoryEntry[], query: string): SearchResult {
  const terms = normalizeText(query).split(' ').filter(Boolean);
  const entries = searchExactly(directory, query, terms);
  if (entries.length > 0) {
    return { entries, isApproximate: false };
  }
  return { entries: searchApproximately(directory, terms), isApproximate: true };
}
