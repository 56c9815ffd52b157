import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Well } from '../../domain/customers/records';
import { formatNumber, joinDetails } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { RecordStateBadge } from './RecordStateBadge';

interface WellRowProps {
  well: Well;
  /** The default opens the well. */
  onPress?(): void;
}

export function WellRow({ well, onPress }: WellRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
      trailing={<RecordStateBadge type="well" record={well} />}
      onPress={onPress ?? (() => navigation.navigate('WellDetail', { wellId: well.id }))}
    />
  );
}
