import Fuse from 'fuse.js';
import { normalizePhone, normalizeText } from '../../domain/customers/searchText';
import type { DirectoryEntry } from './directory';

export interface SearchResult {
  entries: DirectoryEntry[];
  /** True when nothing matched as typed, and `entries` match a corrected spelling. */
  isApproximate: boolean;
}

const minPhoneDigitCount = 3;
const minCorrectableLength = 4;
const maxCorrectionCount = 5;
const maxLengthDifference = 2;

const wordsByDirectory = new WeakMap<DirectoryEntry[], string[]>();

function getDistinctWords(directory: DirectoryEntry[]): string[] {
  const words = wordsByDirectory.get(directory) ?? [
    ...new Set(
      directory
        .map(entry => entry.searchText)
        .join(' ')
        .match(/[a-z]{3,}/g),
    ),
  ];
  wordsByDirectory.set(directory, words);
  return words;
}

/** Fuse compares distinct words, because over whole customers it takes seconds on Hermes. */
function listCorrections(directory: DirectoryEntry[], term: string): string[] {
  const candidates = getDistinctWords(directory).filter(
    word =>
      Math.abs(word.length - term.length) <= maxLengthDifference &&
      (word[0] === term[0] || word[1] === term[1] || word[1] === term[0] || word[0] === term[1]),
  );
  return new Fuse(candidates, { threshold: 0.4, ignoreLocation: true })
    .search(term, { limit: maxCorrectionCount })
    .map(result => result.item);
}

function filterByTerm(entries: DirectoryEntry[], term: string): DirectoryEntry[] {
  return entries.filter(entry => entry.searchText.includes(term));
}

function searchExactly(
  directory: DirectoryEntry[],
  query: string,
  terms: string[],
): DirectoryEntry[] {
  const textMatches = terms.reduce(filterByTerm, directory);
  const digits = /^[\d\s()+.-]+$/.test(query) ? normalizePhone(query) : '';
  if (digits.length < minPhoneDigitCount) {
    return textMatches;
  }
  const textMatchSet = new Set(textMatches);
  return directory.filter(entry => entry.phoneDigits.includes(digits) || textMatchSet.has(entry));
}

function searchApproximately(directory: DirectoryEntry[], terms: string[]): DirectoryEntry[] {
  return terms.reduce((entries, term) => {
    const matches = filterByTerm(entries, term);
    if (matches.length > 0 || term.length < minCorrectableLength || /\d/.test(term)) {
      return matches;
    }
    const corrections = listCorrections(directory, term);
    return [...new Set(corrections.flatMap(word => filterByTerm(entries, word)))];
  }, directory);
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
