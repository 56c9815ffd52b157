import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import type { Customer } from '../../domain/customers/records';
import { startCall, startEmail, startTextMessage } from '../../utils/externalLinks';

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { phone, email, notes } = customer;
  const hasPhone = phone !== '';
  const hasEmail = email !== '';
  return (
    <Card>
      <DetailText label={t('customers.fields.phone')} value={phone} />
      <DetailText label={t('customers.fields.email')} value={email} />
      <DetailText label={t('customers.fields.notes')} value={notes} />
      {hasPhone || hasEmail ? (
        <ButtonRow>
          {hasPhone && (
            <ActionButton
              title={t('customers.detail.call')}
              icon="call-outline"
              isCompact
              onPress={() => startCall(phone)}
            />
          )}
          {hasPhone && (
            <ActionButton
              title={t('customers.detail.text')}
              icon="chatbubble-outline"
              variant="secondary"
              isCompact
              onPress={() => startTextMessage(phone)}
            />
          )}
          {hasEmail && (
            <ActionButton
              title={t('customers.detail.email')}
              icon="mail-outline"
              variant="secondary"
              isCompact
              onPress={() => startEmail(email)}
            />
          )}
        </ButtonRow>
      ) : (
        <AppText color="muted">{t('customers.detail.noContact')}</AppText>
      )}
    </Card>
  );
}
