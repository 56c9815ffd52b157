import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hairline } from '../../components/Card';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation } from '../../navigation/routes';
import type { DirectoryEntry } from '../../store/customers/directory';
import { searchDirectory } from '../../store/customers/search';
import { selectSerialMatches } from '../../store/equipment/selectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { ScanButton } from '../equipment/ScanButton';
import { SerialMatches } from '../equipment/SerialMatches';
import { CustomerRow } from './CustomerRow';

function getInitial(entry: DirectoryEntry | undefined): string | undefined {
  return entry && (/^[a-z]/.exec(entry.sortKey)?.[0].toUpperCase() ?? '#');
}

interface CustomerListProps {
  directory: DirectoryEntry[];
  footer?: ReactElement | null;
}

export function CustomerList({ directory, footer }: CustomerListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshControl = useSyncRefreshControl();
  const { isNarrow } = useWindowLayout();
  const [query, setQuery] = useState('');
  const { entries, isApproximate } = useMemo(
    () => searchDirectory(directory, query),
    [directory, query],
  );
  const serialMatches = useAppSelector(state => selectSerialMatches(state, query));
  const hasSerialMatches = serialMatches.length > 0;
  const handlePress = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', { customerId }),
    [navigation],
  );

  function renderItem({ item, index }: { item: DirectoryEntry; index: number }): ReactElement {
    const startsLetter = !query && getInitial(item) !== getInitial(entries[index - 1]);
    return (
      <>
        {startsLetter && (
          <AppText variant="sectionTitle" color="primary" style={index > 0 && styles.letter}>
            {getInitial(item)}
          </AppText>
        )}
        {!startsLetter && index > 0 && <Hairline />}
        <CustomerRow entry={item} onPress={handlePress} />
      </>
    );
  }

  return (
    <>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder={t(isNarrow ? 'customers.list.search' : 'customers.list.searchWithSerial')}
        action={<ScanButton variant="plain" onScan={setQuery} />}
      />
      {isApproximate && entries.length > 0 && !hasSerialMatches && (
        <Notice tone="primary" text={t('customers.list.approximate')} />
      )}
      <FlashList
        data={isApproximate && hasSerialMatches ? [] : entries}
        keyExtractor={entry => entry.customer.id}
        renderItem={renderItem}
        ListEmptyComponent={
          hasSerialMatches ? null : (
            <ListPlaceholder
              icon="search-outline"
              title={t('customers.list.noMatchTitle')}
              message={t('common.noMatches')}
            />
          )
        }
        ListFooterComponent={
          <>
            {hasSerialMatches && <SerialMatches items={serialMatches} />}
            {footer}
          </>
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  letter: { marginTop: spacing.small },
});
