import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Hairline } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { SearchField } from '../../components/SearchField';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { layout } from '../../styles/layout';

export interface MoneyFilter<Status> {
  status: Status | 'all';
  query: string;
}

export const blankFilter: MoneyFilter<never> = { status: 'all', query: '' };

export interface MoneyListHeader {
  /** Scrolls with the list. It gives way to the results during a search. */
  summary: ReactNode;
  /** Chooses between the lists of the Money tab. */
  listSwitch: ReactNode;
}

interface MoneyListProps<Item, Status> extends MoneyListHeader {
  matches: Item[];
  renderRow(item: Item): ReactElement;
  /** Given when there are no items at all, whatever the filter. */
  emptyPlaceholder: ReactElement | null;
  searchPlaceholder: string;
  statusOptions: { value: Status | 'all'; label: string }[];
  filter: MoneyFilter<Status>;
  onFilterChange(filter: MoneyFilter<Status>): void;
}

/** One list of the Money tab, with its search field and status filters. */
export function MoneyList<Item extends { id: string }, Status>(
  props: MoneyListProps<Item, Status>,
): ReactElement {
  const { matches, renderRow, emptyPlaceholder, filter, onFilterChange } = props;
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();

  const header = (
    <View style={layout.tightStack}>
      {filter.query === '' && props.summary}
      {props.listSwitch}
      {!emptyPlaceholder && (
        <>
          <SearchField
            value={filter.query}
            onChange={query => onFilterChange({ ...filter, query })}
            placeholder={props.searchPlaceholder}
          />
          <FilterChips
            options={props.statusOptions}
            value={filter.status}
            onChange={status => onFilterChange({ ...filter, status })}
          />
        </>
      )}
    </View>
  );
  const noMatchPlaceholder = (
    <ListPlaceholder
      icon="search-outline"
      title={t('billing.money.noMatchTitle')}
      message={t('billing.money.noMatchMessage')}
    >
      <ActionButton
        title={t('billing.money.clearFilters')}
        variant="secondary"
        onPress={() => onFilterChange(blankFilter)}
      />
    </ListPlaceholder>
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyPlaceholder ?? noMatchPlaceholder}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
