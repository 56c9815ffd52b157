import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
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
        variant={isGuided ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('PriceItemEditor', {})}
      />
      {isGuided && (
        <ActionButton
          title={t(itemCount > 0 ? 'common.continue' : 'setup.skip')}
          onPress={() => navigation.replace('QuoteDefaultsEditor', { isGuided })}
        />
      )}
    </ButtonRow>
  );
  return (
    <ScreenLayout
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
            label={t('imports.title')}
            onPress={() => navigation.navigate('Import', { kind: 'items' })}
          />
        )
      }
      body={itemCount > 0 ? 'fixed' : 'scroll'}
      footer={canEdit && footer}
    >
      {itemCount === 0 ? (
        <ListPlaceholder
          icon="pricetags-outline"
          title={t('setup.priceBook.emptyTitle')}
          message={t('setup.priceBook.emptyMessage')}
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
            ListEmptyComponent={<AppText color="muted">{t('common.noMatches')}</AppText>}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        </>
      )}
    </ScreenLayout>
  );
}
