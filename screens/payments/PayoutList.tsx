import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { payoutStatuses, type Payout } from '../../domain/payments/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { formatCentsInput } from '../../utils/format';
import { sortNewestFirst } from '../../utils/sorting';
import { blankFilter, MoneyList, type MoneyListHeader } from '../billing/MoneyList';
import { PayoutRow } from './PayoutRow';

const statusFilters = ['all', ...payoutStatuses] as const;

interface PayoutFilter {
  status: (typeof statusFilters)[number];
  query: string;
}

function filterPayouts(payouts: readonly Payout[], { status, query }: PayoutFilter): Payout[] {
  const searchText = query.replace(/[$,]/g, '').trim().toLowerCase();
  const matches = payouts.filter(
    payout =>
      (status === 'all' || payout.status === status) &&
      `${payout.bankLabel} ${formatCentsInput(payout.cents)}`.toLowerCase().includes(searchText),
  );
  return sortNewestFirst(matches, payout => payout.arrivalDate);
}

export function PayoutList(header: MoneyListHeader): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payouts = useRecords('payout');
  const [filter, setFilter] = useState<PayoutFilter>(blankFilter);
  const matches = useMemo(() => filterPayouts(payouts, filter), [payouts, filter]);

  const emptyPlaceholder = (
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
  );

  return (
    <MoneyList
      {...header}
      matches={matches}
      renderRow={payout => <PayoutRow payout={payout} />}
      emptyPlaceholder={payouts.length === 0 ? emptyPlaceholder : null}
      searchPlaceholder={t('payments.payouts.search')}
      statusOptions={statusFilters.map(value => ({
        value,
        label: t(`payments.payouts.statuses.${value}`),
      }))}
      filter={filter}
      onFilterChange={setFilter}
    />
  );
}
