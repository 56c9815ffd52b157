import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowList } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusBadge } from '../../components/StatusBadge';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { getRateCents } from '../../domain/time/pieceRules';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { sortByText } from '../../utils/sorting';
import { formatRate } from './timeText';

export function PieceRates(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const canEdit = usePermission('prices.edit');
  const kinds = sortByText(useRecords('pieceKind'), kind => kind.name);
  const openEditor = (pieceKindId?: string): void =>
    navigation.navigate('PieceKindEditor', { pieceKindId });
  if (!canEdit) {
    return <UnavailableScreen title={t('time.rates.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      isSingleColumn
      title={t('time.rates.title')}
      subtitle={t('time.rates.subtitle')}
      actions={<IconAction icon="add" label={t('time.rates.add')} onPress={openEditor} />}
    >
      {kinds.length === 0 ? (
        <ListPlaceholder
          icon="pricetags-outline"
          title={t('time.rates.emptyTitle')}
          message={t('time.rates.emptyMessage')}
        >
          <ActionButton title={t('time.rates.add')} icon="add" onPress={openEditor} />
        </ListPlaceholder>
      ) : (
        <RowList>
          {kinds.map(kind => (
            <ListRow
              key={kind.id}
              title={kind.name}
              subtitle={formatRate(getRateCents(kind, today), kind)}
              trailing={
                <>
                  {kind.archived && <StatusBadge label={t('time.rates.archived')} />}
                  <RecordSyncBadge type="pieceKind" id={kind.id} />
                </>
              }
              onPress={() => openEditor(kind.id)}
            />
          ))}
        </RowList>
      )}
    </ScreenLayout>
  );
}
