import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { calculateLedger } from '../../domain/billing/ledger';
import type { BillingDocument, Payment } from '../../domain/billing/records';
import { getRefundedCents, isManuallyRefundable, isReversible } from '../../domain/billing/status';
import { formatCents, joinDetails } from '../../domain/format';
import { isGatewayRefundable } from '../../domain/payments/refunds';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToggle } from '../../hooks/useToggle';
import { useDocumentPayments } from '../../store/billing/hooks';
import { useRecordsBy } from '../../store/records/hooks';
import { GatewayRefundSheet } from '../payments/GatewayRefundSheet';
import { AmountColumn } from './AmountColumn';
import { formatPaymentName } from './billingText';
import { RefundSheet, ReversalSheet } from './PaymentAdjustmentSheets';

const iconsByMethod: Record<Payment['method'], IconName> = {
  card: 'card-outline',
  ach: 'business-outline',
  cash: 'cash-outline',
  check: 'create-outline',
  credit: 'wallet-outline',
};

interface PaymentItemProps {
  payment: Payment;
  /** For applied credit: how much of it counts. */
  appliedCents: number | undefined;
}

function PaymentItem({ payment, appliedCents = payment.cents }: PaymentItemProps): ReactElement {
  const { id, method, cents, status, failure } = payment;
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const menu = useToggle();
  const reversalSheet = useToggle();
  const refundSheet = useToggle();
  const gatewayRefundSheet = useToggle();
  const refundedCents = getRefundedCents(payment);
  const menuItems: (MenuItem | false)[] = [
    isManuallyRefundable(payment) && {
      title: t('billing.payments.refund'),
      icon: 'return-down-back-outline',
      onPress: refundSheet.open,
    },
    isGatewayRefundable(payment) && {
      title: t('payments.refund.title'),
      icon: 'return-down-back-outline',
      onPress: gatewayRefundSheet.open,
    },
    isReversible(payment) && {
      title: t('billing.payments.reverse'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: reversalSheet.open,
    },
  ];
  const subtitle = joinDetails(
    formatDay(payment.date),
    payment.quoteId && t('billing.payments.deposit'),
    refundedCents > 0 && t('billing.payments.refunded', { amount: formatCents(refundedCents) }),
    status === 'succeeded' &&
      appliedCents < cents &&
      t('billing.payments.unfundedCredit', { amount: formatCents(appliedCents) }),
    failure?.reason,
  );

  return (
    <>
      <ListRow
        title={formatPaymentName(payment)}
        subtitle={subtitle}
        leading={<IconTile icon={iconsByMethod[method]} tone={failure ? 'neutral' : 'primary'} />}
        trailing={
          <AmountColumn>
            <AppText variant="amount" style={failure && styles.cancelled}>
              {formatCents(cents)}
            </AppText>
            {status === 'pending' && (
              <StatusBadge tone="warning" label={t('billing.payments.processing')} />
            )}
            {failure && (
              <StatusBadge tone="error" label={t(`billing.payments.failures.${failure.kind}`)} />
            )}
            <RecordSyncBadge type="payment" id={id} />
          </AmountColumn>
        }
        onPress={menuItems.some(Boolean) ? menu.open : undefined}
      />
      <MenuSheet
        title={joinDetails(formatPaymentName(payment), formatCents(cents))}
        items={menuItems}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
      <ReversalSheet
        payment={payment}
        isOpen={reversalSheet.isOpen}
        onClose={reversalSheet.close}
      />
      <RefundSheet payment={payment} isOpen={refundSheet.isOpen} onClose={refundSheet.close} />
      <GatewayRefundSheet
        payment={payment}
        isOpen={gatewayRefundSheet.isOpen}
        onClose={gatewayRefundSheet.close}
      />
    </>
  );
}

/** Renders nothing without payment records, which is always so on a technician's phone. */
export function DocumentPayments({ document }: { document: BillingDocument }): ReactElement | null {
  const { t } = useTranslation();
  const documentPayments = useDocumentPayments(document);
  const invoices = useRecordsBy('invoice', 'customerId', document.customerId);
  const payments = useRecordsBy('payment', 'customerId', document.customerId);
  const { appliedCreditCents } = useMemo(
    () => calculateLedger({ quotes: [], invoices, payments }),
    [invoices, payments],
  );

  if (documentPayments.length === 0) {
    return null;
  }
  return (
    <Section title={t('billing.payments.title')}>
      <RowGroup>
        {documentPayments.map(payment => (
          <PaymentItem
            key={payment.id}
            payment={payment}
            appliedCents={appliedCreditCents.get(payment.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
