import type { ImportField, ImportKind } from '@domain/imports/fields';
import { titlePatternsByKind } from './titlePatterns';

export interface Column {
  title: string;
  /** `null` for a column that is not imported. */
  field: ImportField | null;
  /** 2 for a title such as `Address_2 City`, and 1 for a title without a number. */
  siteNumber: number;
}

/** Several columns can hold these fields. Their values are all kept. */
const repeatableFields = new Set<ImportField>([
  'phone',
  'email',
  'notes',
  'street',
  'billingAddress',
  'accessNotes',
  'wellNotes',
]);

const maxTitleLength = 80;

/** Lower case words: `Address_1 ZipCode` is `address 1 zip code`, and `Acct #` is `acct number`. */
export function normalizeTitle(title: string): string {
  return title
    .replace(/#$/, ' number')
    .replace(/([a-z])([A-Z][a-z]|\d)/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

function findField(kind: ImportKind, words: string): ImportField | null {
  if (words === '' || words.length > maxTitleLength) {
    return null;
  }
  return titlePatternsByKind[kind].find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** Gives each title its meaning. Of two columns for one value, the first is taken. */
export function matchColumns(kind: ImportKind, titles: string[]): Column[] {
  const takenKeys = new Set<string>();
  return titles.map(title => {
    const words = normalizeTitle(title);
    const siteNumber = Number(/^(?:address|property|site|location) (\d+) \D/.exec(words)?.[1] ?? 1);
    const field = findField(kind, words);
    const key = `${field} ${siteNumber}`;
    const isAvailable = field !== null && (repeatableFields.has(field) || !takenKeys.has(key));
    takenKeys.add(key);
    return { title, field: isAvailable ? field : null, siteNumber };
  });
}
