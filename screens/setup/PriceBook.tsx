import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { Hairline } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { PriceItem } from '../../domain/company/records';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { ImportButton } from '../imports/ImportButton';
import { PriceItemRow } from './PriceItemRow';
import { usePriceItems } from './usePriceItems';

export function PriceBook({ route }: ScreenProps<'PriceBook'>): ReactElement {
  const { isGuided } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRead = usePermission('prices.read');
  const canEdit = usePermission('prices.edit');
  const canImport = usePermission('imports.run');
  const itemCount = useRecords('priceItem').length;
  const [query, setQuery] = useState('');
  const items = usePriceItems(query);
  const refreshControl = useSyncRefreshControl();
  const handleItemPress = useCallback(
    (item: PriceItem) => navigation.navigate('PriceItemEditor', { priceItemId: item.id }),
    [navigation],
  );

  if (!canRead) {
    return <UnavailableScreen title={t('setup.priceBook.title')} reason="forbidden" />;
  }
  const footer = (
    <ButtonRow>
      <ActionButton
        title={t('setup.priceBook.addItem')}
        icon="add"
        variant={isGuided && itemCount > 0 ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('PriceItemEditor', {})}
      />
      {isGuided && (
        <ActionButton
          title={t(itemCount > 0 ? 'common.continue' : 'setup.skip')}
          variant={itemCount > 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.replace('QuoteDefaultsEditor', { isGuided })}
        />
      )}
    </ButtonRow>
  );
  return (
    <ScreenLayout
      isSingleColumn
      title={t('setup.priceBook.title')}
      subtitle={
        isGuided
          ? t('setup.step', { step: 2 })
          : t('setup.priceBook.itemCount', { count: itemCount })
      }
      actions={
        canImport &&
        itemCount > 0 && (
          <IconAction
            icon="document-text-outline"
            variant="plain"
            label={t('imports.title')}
            onPress={() => navigation.navigate('Import', { kind: 'items' })}
          />
        )
      }
      body={itemCount > 0 ? 'fixed' : 'refresh'}
      footer={canEdit && footer}
    >
      {itemCount === 0 ? (
        <ListPlaceholder
          icon="pricetags-outline"
          title={t(canEdit ? 'setup.priceBook.emptyTitle' : 'billing.money.noMatchTitle')}
          message={t(canEdit ? 'setup.priceBook.emptyMessage' : 'setup.priceBook.noItems')}
        >
          <ImportButton kind="items" />
        </ListPlaceholder>
      ) : (
        <>
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={t('setup.priceBook.search')}
          />
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
              <PriceItemRow item={item} onPress={canEdit ? handleItemPress : undefined} />
            )}
            ItemSeparatorComponent={Hairline}
            ListEmptyComponent={
              <ListPlaceholder
                icon="search-outline"
                title={t('billing.money.noMatchTitle')}
                message={t('common.noMatches')}
              />
            }
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </>
      )}
    </ScreenLayout>
  );
}
