import Fuse from 'fuse.js';

// On Hermes, Fuse takes seconds over whole customers and about 30 µs for one word. It therefore
// ranks only a shortlist of the distinct words that resemble the term.

const maxLengthDifference = 2;
const maxShortlistCount = 200;
const maxCorrectionCount = 5;

/**
 * The distinct words of about the term's length that start like it. One typo leaves either the
 * first two letters intact, or the fourth and fifth, which it can shift by one position.
 */
function listCandidates(text: string, term: string): string[] {
  const letters = term.replace(/[^a-z]/g, '_');
  const pattern = `[ \\n](?:${letters.slice(0, 2)}|[a-z]{2,4}${letters.slice(3, 5)})[a-z]*`;
  const words = (text.match(new RegExp(pattern, 'g')) ?? []).map(match => match.slice(1));
  return [
    ...new Set(words.filter(word => Math.abs(word.length - term.length) <= maxLengthDifference)),
  ];
}

/** The candidates that share the most pairs of adjacent letters with `term`. */
function buildShortlist(candidates: string[], term: string): string[] {
  const bigrams = Array.from(term.slice(1), (_letter, index) => term.slice(index, index + 2));
  const wordsByMissingCount = Array.from(term, (): string[] => []);
  candidates.forEach(word => {
    const missingCount = bigrams.reduce(
      (sum, bigram) => (word.includes(bigram) ? sum : sum + 1),
      0,
    );
    wordsByMissingCount[missingCount]?.push(word);
  });
  return wordsByMissingCount.flat().slice(0, maxShortlistCount);
}

/** The words of a `TextIndex`'s `text` that `term` may be a misspelling of, the closest first. */
export function listCorrections(text: string, term: string): string[] {
  const shortlist = buildShortlist(listCandidates(text, term), term);
  return new Fuse(shortlist, { threshold: 0.4, ignoreLocation: true })
    .search(term, { limit: maxCorrectionCount })
    .map(result => result.item);
}
