import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import type { Site } from '../../domain/customers/records';
import { SiteRow } from './SiteRow';
import { useSiteWells } from './useCustomerRecords';
import { WellRow } from './WellRow';

/** A site with its active wells. */
export function SiteCard({ site }: { site: Site }): ReactElement {
  const wells = useSiteWells(site.id).filter(well => !well.archived && !site.archived);
  return (
    <RowGroup>
      <SiteRow site={site} />
      {wells.map(well => (
        <WellRow key={well.id} well={well} />
      ))}
    </RowGroup>
  );
}
