import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { normalizeText } from '../../domain/customers/searchText';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { sortByText } from '../../utils/sorting';
import { formatCurveSummary, formatModelName } from './sizingText';

export function CompanyCurves(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRead = usePermission('prices.read');
  const curves = useRecords('companyCurve');
  const [query, setQuery] = useState('');
  const shownCurves = useMemo(() => {
    const terms = normalizeText(query).split(' ');
    return sortByText(curves, formatModelName).filter(curve =>
      terms.every(term => normalizeText(formatModelName(curve)).includes(term)),
    );
  }, [curves, query]);

  if (!canRead) {
    return <UnavailableScreen title={t('sizing.curves.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      title={t('sizing.curves.title')}
      subtitle={t('sizing.curves.subtitle')}
      body={curves.length > 0 ? 'fixed' : 'scroll'}
      footer={
        <ActionButton
          title={t('sizing.curves.add')}
          icon="add"
          onPress={() => navigation.navigate('CompanyCurveEditor', {})}
        />
      }
    >
      {curves.length === 0 ? (
        <ListPlaceholder
          icon="analytics-outline"
          title={t('sizing.curves.emptyTitle')}
          message={t('sizing.curves.emptyMessage')}
        />
      ) : (
        <>
          <SearchField value={query} onChange={setQuery} placeholder={t('sizing.curves.search')} />
          <FlashList
            data={shownCurves}
            keyExtractor={curve => curve.id}
            renderItem={({ item }) => (
              <ListRow
                title={formatModelName(item)}
                subtitle={formatCurveSummary(item)}
                leading={<IconTile icon="analytics-outline" />}
                trailing={<RecordSyncBadge type="companyCurve" id={item.id} />}
                onPress={() => navigation.navigate('CompanyCurveDetail', { curveId: item.id })}
              />
            )}
            ItemSeparatorComponent={Hairline}
            ListEmptyComponent={<AppText color="muted">{t('common.noMatches')}</AppText>}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        </>
      )}
    </ScreenLayout>
  );
}
