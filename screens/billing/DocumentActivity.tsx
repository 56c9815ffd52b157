import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import type { BillingDocument, Delivery, Payment } from '../../domain/billing/records';
import { isQuote } from '../../domain/billing/status';
import type { Member } from '../../domain/company/records';
import { formatCents, joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { i18n } from '../../i18n';
import { useDocumentDeliveries, useDocumentPayments } from '../../store/billing/hooks';
import { useRecords } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { sortNewestFirst } from '../../utils/sorting';
import { formatPaymentName } from './billingText';

interface ActivityEvent {
  occurredAt: string;
  icon: IconName;
  text: string;
  detail?: string;
}

/** No event when `occurredAt` is `null`. */
function listEvent(occurredAt: string | null, icon: IconName, text: string): ActivityEvent[] {
  return occurredAt === null ? [] : [{ occurredAt, icon, text }];
}

function listClosingEvent(document: BillingDocument): ActivityEvent[] {
  if (!isQuote(document)) {
    return listEvent(document.voidedAt, 'ban-outline', i18n.t('billing.activity.voided'));
  }
  const { answeredAt, acceptedByName: name, status } = document;
  if (status === 'declined') {
    return listEvent(answeredAt, 'close-circle-outline', i18n.t('billing.activity.declined'));
  }
  const text = name
    ? i18n.t('billing.activity.acceptedBy', { name })
    : i18n.t('billing.activity.accepted');
  return listEvent(answeredAt, 'checkmark-circle-outline', text);
}

const deliveryIcons: Record<Delivery['status'], IconName> = {
  queued: 'time-outline',
  sent: 'paper-plane-outline',
  failed: 'alert-circle-outline',
  revoked: 'unlink-outline',
};

function describeDelivery({ createdAt, status, recipient }: Delivery): ActivityEvent {
  return {
    occurredAt: createdAt,
    icon: deliveryIcons[status],
    text: i18n.t(`billing.activity.deliveries.${status}`, { recipient }),
  };
}

function listPaymentEvents(payment: Payment, members: readonly Member[]): ActivityEvent[] {
  const { failure, refunds } = payment;
  const values = { name: formatPaymentName(payment), amount: formatCents(payment.cents) };
  const member = members.find(({ id }) => id === payment.memberId);
  const events: ActivityEvent[] = refunds.map(({ occurredAt, cents, reason }) => ({
    occurredAt,
    icon: 'return-down-back-outline',
    text: i18n.t('billing.activity.refund', { amount: formatCents(cents) }),
    detail: reason,
  }));
  if (failure) {
    const kind = i18n.t(`billing.payments.failures.${failure.kind}`);
    const text = i18n.t('billing.activity.failure', { ...values, kind });
    events.push({
      occurredAt: failure.occurredAt,
      icon: 'close-circle-outline',
      text,
      detail: failure.reason,
    });
  }
  if (failure?.kind !== 'declined') {
    events.push({
      occurredAt: payment.createdAt,
      icon: 'cash-outline',
      text: i18n.t('billing.activity.payment', values),
      detail: member && i18n.t('billing.activity.recordedBy', { name: member.name }),
    });
  }
  return events;
}

/** The document's history, read from the times on its records. */
export function DocumentActivity({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const members = useRecords('member');
  const events = [
    ...useDocumentPayments(document).flatMap(payment => listPaymentEvents(payment, members)),
    ...listClosingEvent(document),
    ...useDocumentDeliveries(document).map(describeDelivery),
    ...listEvent(document.handedOverAt, 'hand-right-outline', t('billing.activity.handedOver')),
    ...listEvent(document.createdAt, 'create-outline', t('billing.activity.created')),
  ];
  return (
    <Section title={t('billing.activity.title')}>
      <Card>
        {sortNewestFirst(events, event => event.occurredAt).map((event, index) => (
          <View key={index} style={styles.event}>
            <Icon name={event.icon} size={20} />
            <View style={layout.fill}>
              <AppText>{event.text}</AppText>
              <AppText variant="secondary">
                {joinDetails(formatDayOfInstant(event.occurredAt), event.detail)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
});
