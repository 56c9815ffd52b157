import { normalizeText } from '../domain/customers/searchText';

/** Compares by code unit. `localeCompare` is too slow on Hermes for long lists. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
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
