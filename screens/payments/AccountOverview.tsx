import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { layout } from '../../styles/layout';
import type { Tone } from '../../styles/tokens';
import type { PaymentAccount } from './usePaymentAccount';

const appearances: Record<PaymentAccount['status'], { icon: IconName; tone: Tone }> = {
  not_available: { icon: 'ban-outline', tone: 'neutral' },
  not_connected: { icon: 'card-outline', tone: 'primary' },
  pending: { icon: 'time-outline', tone: 'warning' },
  ready: { icon: 'checkmark-circle-outline', tone: 'success' },
};

const steps = [
  { name: 'connect', icon: 'lock-closed-outline' },
  { name: 'send', icon: 'paper-plane-outline' },
  { name: 'payout', icon: 'wallet-outline' },
] as const;

export function AccountOverview({ account }: { account: PaymentAccount }): ReactElement {
  const { t } = useTranslation();
  const { status, bankLabel, pendingReason } = account;
  const { icon, tone } = appearances[status];
  return (
    <>
      <Card>
        <View style={layout.spreadRow}>
          <IconTile icon={icon} tone={tone} />
          <View>
            <StatusBadge tone={tone} label={t(`payments.setup.badges.${status}`)} />
          </View>
        </View>
        <AppText role="heading" variant="metric">
          {t(`payments.setup.headings.${status}`)}
        </AppText>
        <AppText color="muted">{t(`payments.setup.messages.${status}`)}</AppText>
        {pendingReason !== '' && <Notice tone="warning" text={pendingReason} />}
      </Card>
      {bankLabel !== '' && (
        <Section title={t('payments.setup.bank')}>
          <RowGroup>
            <ListRow title={bankLabel} leading={<IconTile icon="business-outline" />} />
          </RowGroup>
        </Section>
      )}
      {status !== 'not_available' && (
        <Section title={t('payments.setup.howItWorks')}>
          <RowGroup>
            {steps.map(step => (
              <ListRow
                key={step.name}
                title={t(`payments.setup.steps.${step.name}.title`)}
                subtitle={t(`payments.setup.steps.${step.name}.message`)}
                leading={<IconTile icon={step.icon} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
