import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import type { Site } from '../../domain/customers/records';
import { useAppNavigation } from '../../navigation/routes';
import { useSiteWells } from './useCustomerRecords';
import { WellRow } from './WellRow';

/** A site with its active wells. */
export function SiteCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wells = useSiteWells(site.id).filter(well => !well.archived && !site.archived);
  return (
    <RowGroup>
      <ListRow
        title={site.address}
        subtitle={site.accessNotes}
        leading={<IconTile icon="location-outline" tone="neutral" />}
        trailing={
          site.archived ? (
            <StatusBadge label={t('customers.archive.badge')} />
          ) : (
            <RecordSyncBadge type="site" id={site.id} />
          )
        }
        onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
      />
      {wells.map(well => (
        <WellRow
          key={well.id}
          well={well}
          onPress={() => navigation.navigate('WellDetail', { wellId: well.id })}
        />
      ))}
    </RowGroup>
  );
}
