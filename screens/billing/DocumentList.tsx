import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Hairline } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { SearchField } from '../../components/SearchField';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { DocumentType } from '../../domain/billing/records';
import { useToday } from '../../hooks/useToday';
import {
  filterDocuments,
  selectSortedDocuments,
  type DocumentFilter,
  type StatusFilter,
} from '../../store/billing/documentList';
import { selectDirectory } from '../../store/customers/directory';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { DocumentRow } from './DocumentRow';

const statusFilters: Record<DocumentType, StatusFilter[]> = {
  quote: ['all', 'draft', 'sent', 'accepted', 'declined', 'expired'],
  invoice: ['all', 'draft', 'sent', 'overdue', 'partial', 'paid', 'void'],
};
const blankFilter: DocumentFilter = { status: 'all', query: '' };

interface DocumentListProps {
  type: DocumentType;
  /** Scrolls with the list. It gives way to the results during a search. */
  summary: ReactNode;
  /** Chooses between the lists of the Money tab. */
  listSwitch: ReactNode;
  onAdd(): void;
}

export function DocumentList({
  type,
  summary,
  listSwitch,
  onAdd,
}: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const today = useToday();
  const directory = useAppSelector(selectDirectory);
  const documents = useAppSelector(state => selectSortedDocuments(state, type));
  const [filter, setFilter] = useState(blankFilter);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterDocuments(documents, deferredFilter, { directory, today }),
    [documents, deferredFilter, directory, today],
  );

  const header = (
    <View style={layout.tightStack}>
      {filter.query === '' && summary}
      {listSwitch}
      {documents.length > 0 && (
        <View>
          <SearchField
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
            placeholder={t('billing.money.search')}
          />
          <FilterChips
            options={statusFilters[type].map(value => ({
              value,
              label: t(`billing.statuses.${value}`),
            }))}
            value={filter.status}
            onChange={status => setFilter({ ...filter, status })}
          />
        </View>
      )}
    </View>
  );
  const placeholder =
    documents.length === 0 ? (
      <ListPlaceholder
        icon={type === 'quote' ? 'document-text-outline' : 'receipt-outline'}
        title={t(`billing.money.emptyTitles.${type}`)}
        message={t(`billing.money.emptyMessages.${type}`)}
      >
        <ActionButton title={t(`billing.newTitles.${type}`)} icon="add" onPress={onAdd} />
      </ListPlaceholder>
    ) : (
      <ListPlaceholder
        icon="search-outline"
        title={t('billing.money.noMatchTitle')}
        message={t('billing.money.noMatchMessage')}
      >
        <ActionButton
          title={t('billing.money.clearFilters')}
          variant="secondary"
          onPress={() => setFilter(blankFilter)}
        />
      </ListPlaceholder>
    );

  return (
    <FlashList
      data={matches}
      keyExtractor={document => document.id}
      renderItem={({ item }) => <DocumentRow document={item} showsCustomer />}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
