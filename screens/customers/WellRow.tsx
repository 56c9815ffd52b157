import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import type { Well } from '../../domain/customers/records';
import { formatNumber, joinDetails } from '../../domain/format';

export function WellRow({ well, onPress }: { well: Well; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={well.name}
      subtitle={joinDetails(
        well.depthFt === null
          ? t('customers.detail.depthUnknown')
          : t('customers.detail.deep', { depth: formatNumber(well.depthFt) }),
        well.yieldGpm !== null && t('common.gpm', { value: formatNumber(well.yieldGpm) }),
      )}
      leading={<IconTile icon="water-outline" tone={well.archived ? 'neutral' : 'primary'} />}
      trailing={
        well.archived ? (
          <StatusBadge label={t('customers.archive.badge')} />
        ) : (
          <RecordSyncBadge type="well" id={well.id} />
        )
      }
      onPress={onPress}
    />
  );
}
