import { useMemo } from 'react';
import type { PriceItem } from '../../domain/company/records';
import { normalizeText } from '../../domain/customers/searchText';
import { useRecords } from '../../store/records/hooks';
import { sortByText } from '../../utils/sorting';

/** The price book items whose name has every word of `query`, sorted by name. */
export function usePriceItems(query: string): PriceItem[] {
  const items = useRecords('priceItem');
  const entries = useMemo(
    () =>
      sortByText(items, item => item.name).map(item => ({
        item,
        searchText: normalizeText(item.name),
      })),
    [items],
  );
  return useMemo(() => {
    const terms = normalizeText(query).split(' ');
    return entries
      .filter(({ searchText }) => terms.every(term => searchText.includes(term)))
      .map(({ item }) => item);
  }, [entries, query]);
}
