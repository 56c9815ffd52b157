import type { Customer, Site, Well } from '../../domain/customers/records';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { sortByText } from '../../utils/sorting';

function sortArchivedLast<Item extends { archived: boolean }>(items: Item[]): Item[] {
  return items.sort((first, second) => Number(first.archived) - Number(second.archived));
}

export function useCustomerSites(customerId: string): Site[] {
  return sortArchivedLast(
    sortByText(useRecordsBy('site', 'customerId', customerId), site => site.address),
  );
}

export function useSiteWells(siteId: string): Well[] {
  return sortArchivedLast(sortByText(useRecordsBy('well', 'siteId', siteId), well => well.name));
}

export function useWellWithParents(wellId: string | null | undefined): {
  well?: Well;
  site?: Site;
  customer?: Customer;
} {
  const well = useRecord('well', wellId);
  const site = useRecord('site', well?.siteId);
  return { well, site, customer: useRecord('customer', site?.customerId) };
}
