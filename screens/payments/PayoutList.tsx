import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Hairline } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { SearchField } from '../../components/SearchField';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { payoutStatuses, type Payout } from '../../domain/payments/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { formatCentsInput } from '../../utils/format';
import { sortNewestFirst } from '../../utils/sorting';
import { PayoutRow } from './PayoutRow';

const statusFilters = ['all', ...payoutStatuses] as const;

interface PayoutFilter {
  status: (typeof statusFilters)[number];
  query: string;
}

const blankFilter: PayoutFilter = { status: 'all', query: '' };

function filterPayouts(payouts: readonly Payout[], { status, query }: PayoutFilter): Payout[] {
  const searchText = query.replace(/[$,]/g, '').trim().toLowerCase();
  const matches = payouts.filter(
    payout =>
      (status === 'all' || payout.status === status) &&
      `${payout.bankLabel} ${formatCentsInput(payout.cents)}`.toLowerCase().includes(searchText),
  );
  return sortNewestFirst(matches, payout => payout.arrivalDate);
}

interface PayoutListProps {
  /** Scrolls with the list. It gives way to the results during a search. */
  summary: ReactNode;
  /** Chooses between the lists of the Money tab. */
  listSwitch: ReactNode;
}

export function PayoutList({ summary, listSwitch }: PayoutListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshControl = useSyncRefreshControl();
  const payouts = useRecords('payout');
  const [filter, setFilter] = useState(blankFilter);
  const matches = useMemo(() => filterPayouts(payouts, filter), [payouts, filter]);

  const header = (
    <View style={layout.tightStack}>
      {filter.query === '' && summary}
      {listSwitch}
      {payouts.length > 0 && (
        <View>
          <SearchField
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
            placeholder={t('payments.payouts.search')}
          />
          <FilterChips
            options={statusFilters.map(value => ({
              value,
              label: t(`payments.payouts.statuses.${value}`),
            }))}
            value={filter.status}
            onChange={status => setFilter({ ...filter, status })}
          />
        </View>
      )}
    </View>
  );
  const placeholder =
    payouts.length === 0 ? (
      <ListPlaceholder
        icon="business-outline"
        title={t('payments.payouts.emptyTitle')}
        message={t('payments.payouts.emptyMessage')}
      >
        <ActionButton
          title={t('payments.setup.title')}
          variant="secondary"
          onPress={() => navigation.navigate('PaymentsSetup')}
        />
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
      keyExtractor={payout => payout.id}
      renderItem={({ item }) => <PayoutRow payout={item} />}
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
