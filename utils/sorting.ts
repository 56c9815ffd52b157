import { normalizeText } from '../domain/customers/searchText';

/** Compares by code unit. `localeCompare` is too slow on Hermes for long lists. */
export function compareText(first: string, second: string): number {
  if (first < second) {
    return -1;
  }
  return first === second ? 0 : 1;
}

/** Sorts alphabetically, ignoring case and accents. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({ item, key: normalizeText(getText(item)) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ item }) => item);
}

/** `getInstant` returns an ISO instant or a calendar date, both of which sort as text. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getInstant: (item: Item) => string,
): Item[] {
  return [...items].sort((first, second) => compareText(getInstant(second), getInstant(first)));
}

/** The index of the first item for which `isBefore` is false, by binary search. */
export function findLowerBound<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle] as Item)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
