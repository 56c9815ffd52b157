import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { formatCents, joinDetails } from '../../domain/format';
import type { Payout } from '../../domain/payments/records';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../styles/tokens';
import { capitalize } from '../../utils/format';
import { AmountColumn } from '../billing/AmountColumn';
import { formatPhraseDate } from '../billing/billingText';

const statusTones: Record<Payout['status'], Tone> = {
  in_transit: 'primary',
  paid: 'success',
  failed: 'error',
};

export function PayoutStatusBadge({ status }: Pick<Payout, 'status'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusBadge tone={statusTones[status]} label={t(`payments.payouts.statuses.${status}`)} />
  );
}

/** Such as "expected May 11". */
export function useArrivalText({ status, arrivalDate }: Payout): string {
  const { t } = useTranslation();
  const date = formatPhraseDate(arrivalDate, useToday());
  return t(`payments.payouts.arrivals.${status}`, { date });
}

export const PayoutRow = memo(function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const arrivalText = useArrivalText(payout);
  const count = payout.paymentExternalIds.length;
  return (
    <ListRow
      title={capitalize(arrivalText)}
      subtitle={joinDetails(t('payments.payouts.paymentCount', { count }), payout.bankLabel)}
      trailing={
        <AmountColumn>
          <AppText variant="amount">{formatCents(payout.cents)}</AppText>
          <PayoutStatusBadge status={payout.status} />
        </AmountColumn>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('PayoutDetail', { payoutId: payout.id })}
    />
  );
});
