import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Payment } from '../../domain/billing/records';
import { getRefundedCents } from '../../domain/billing/status';
import { formatCents, joinDetails } from '../../domain/format';
import { findPayoutPayments } from '../../domain/payments/payouts';
import type { Payout } from '../../domain/payments/records';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRuleLookup } from '../../store/billing/hooks';
import { useRecord } from '../../store/records/hooks';
import { AmountHeadline } from '../billing/AmountHeadline';
import { formatPaymentName } from '../billing/billingText';
import { ValueRow } from '../billing/ValueRow';
import { PayoutStatusBadge, useArrivalText } from './PayoutRow';

function PayoutPaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { invoiceId, quoteId } = payment;
  const customer = useRecord('customer', payment.customerId);
  const document = useRecord(invoiceId ? 'invoice' : 'quote', invoiceId ?? quoteId);
  const refundedCents = getRefundedCents(payment);

  function handlePress(): void {
    if (invoiceId) {
      navigation.navigate('InvoiceDetail', { invoiceId });
    } else if (quoteId) {
      navigation.navigate('QuoteDetail', { quoteId });
    }
  }

  return (
    <ListRow
      title={customer?.name ?? ''}
      subtitle={joinDetails(
        document?.number,
        formatPaymentName(payment),
        refundedCents > 0 && t('billing.payments.refunded', { amount: formatCents(refundedCents) }),
      )}
      trailing={<AppText variant="amount">{formatCents(payment.cents)}</AppText>}
      onPress={handlePress}
    />
  );
}

function PayoutContent({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const arrivalText = useArrivalText(payout);
  const payments = useRuleLookup(() => findPayoutPayments(payout));
  const { status, cents, feeCents } = payout;
  return (
    <ScreenLayout
      title={t('payments.payouts.detailTitle')}
      subtitle={joinDetails(payout.bankLabel, arrivalText)}
      body="refresh"
    >
      {status === 'failed' && (
        <Notice
          tone="error"
          text={t('payments.payouts.failure', { reason: payout.failureReason })}
          trailingText={t('payments.payouts.review')}
          onPress={() => navigation.navigate('PaymentsSetup')}
        />
      )}
      <TwoPane
        first={
          <Card>
            <AmountHeadline
              label={t('payments.payouts.amount')}
              cents={cents}
              badge={<PayoutStatusBadge status={status} />}
            />
            <ValueRow
              label={t('payments.payouts.beforeFees')}
              value={formatCents(cents + feeCents)}
            />
            <ValueRow label={t('payments.payouts.fees')} value={formatCents(-feeCents)} />
          </Card>
        }
        second={
          payments.length > 0 && (
            <Section title={t('billing.payments.title')}>
              <RowGroup>
                {payments.map(payment => (
                  <PayoutPaymentRow key={payment.id} payment={payment} />
                ))}
              </RowGroup>
            </Section>
          )
        }
      />
    </ScreenLayout>
  );
}

export function PayoutDetail({ route }: ScreenProps<'PayoutDetail'>): ReactElement {
  const { t } = useTranslation();
  const payout = useRecord('payout', route.params.payoutId);
  return payout ? (
    <PayoutContent payout={payout} />
  ) : (
    <UnavailableScreen title={t('payments.payouts.detailTitle')} reason="missing" />
  );
}
