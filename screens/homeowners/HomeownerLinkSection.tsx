import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import type { HomeownerLink } from '../../domain/homeowners/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServerAction } from '../../hooks/useServerAction';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import { formatWrappableEmail } from '../../utils/emailText';
import { ConnectOffNotice } from './ConnectOffNotice';
import { formatRecipient } from './formatRecipient';

function LinkRow({ link }: { link: HomeownerLink }): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const state = link.linkedAt ? 'linked' : 'invited';
  const day = formatDayOfInstant(link.linkedAt ?? link.invitedAt);
  return (
    <ListRow
      title={formatWrappableEmail(formatRecipient(link))}
      subtitle={t(`homeowners.link.${state}On`, { day })}
    >
      <View style={layout.wrappingRow}>
        <StatusBadge
          tone={link.linkedAt ? 'success' : 'warning'}
          label={t(`homeowners.link.${state}`)}
        />
      </View>
    </ListRow>
  );
}

/** Invites a customer to the homeowner app, or unlinks them. */
export function HomeownerLinkSection({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('homeowners.edit');
  const { plan } = useCompany();
  const customer = useRecord('customer', customerId);
  const [link] = useRecordsBy('homeownerLink', 'customerId', customerId);
  const unlinkSheet = useToggle();
  const { send, isPending } = useServerAction();

  if (!canEdit || !customer || customer.archived) {
    return null;
  }

  const inviteButton = plan.connect && (
    <ActionButton
      title={t(link ? 'homeowners.link.resend' : 'homeowners.link.invite')}
      icon="paper-plane-outline"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('HomeownerInvite', { customerId })}
    />
  );
  return (
    <Section title={t('homeowners.link.title')}>
      <ConnectOffNotice />
      {link ? (
        <>
          <RowGroup>
            <LinkRow link={link} />
          </RowGroup>
          <ButtonRow>
            {inviteButton}
            <ActionButton
              title={t('homeowners.link.unlink')}
              icon="unlink-outline"
              variant="secondary"
              isCompact
              isLoading={isPending}
              onPress={unlinkSheet.open}
            />
          </ButtonRow>
        </>
      ) : (
        <Card>
          <AppText color="muted">{t('homeowners.link.pitch')}</AppText>
          {inviteButton}
        </Card>
      )}
      <ConfirmSheet
        title={t('homeowners.link.unlinkTitle', { name: customer.name })}
        message={t('homeowners.link.unlinkMessage')}
        confirmTitle={t('homeowners.link.unlink')}
        isDestructive
        isOpen={unlinkSheet.isOpen}
        onClose={unlinkSheet.close}
        onConfirm={() =>
          send(
            api => api.delete('/customers/{id}/homeowner-link', { path: { id: customerId } }),
            t('homeowners.link.unlinked'),
          )
        }
      />
    </Section>
  );
}
