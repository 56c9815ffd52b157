import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { ConnectionCard, type ConnectionAppearance } from './ConnectionCard';
import type { PaymentAccount } from './usePaymentAccount';

const appearances: Record<PaymentAccount['status'], ConnectionAppearance> = {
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
  return (
    <>
      <ConnectionCard
        {...appearances[status]}
        badgeLabel={t(`payments.setup.badges.${status}`)}
        heading={t(`payments.setup.headings.${status}`)}
        message={t(`payments.setup.messages.${status}`)}
      >
        {pendingReason !== '' && <Notice tone="warning" text={pendingReason} />}
      </ConnectionCard>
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
