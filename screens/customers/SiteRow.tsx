import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Site } from '../../domain/customers/records';
import { useAppNavigation } from '../../navigation/routes';
import { RecordStateBadge } from './RecordStateBadge';

export function SiteRow({ site }: { site: Site }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={site.address}
      subtitle={site.accessNotes}
      leading={<IconTile icon="location-outline" tone="neutral" />}
      trailing={<RecordStateBadge type="site" record={site} />}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    />
  );
}
