import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import type { Invite } from '../../domain/team/records';
import { isInvitePending } from '../../domain/team/seats';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToggle } from '../../hooks/useToggle';
import { usePermission } from '../../store/session/hooks';
import { useServerAction } from '../../hooks/useServerAction';
import { layout } from '../../styles/layout';
import { formatWrappableEmail } from '../../utils/emailText';

export function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { id, email, role, sentAt } = invite;
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const canEdit = usePermission('team.edit');
  const menu = useToggle();
  const { send } = useServerAction();
  return (
    <>
      <ListRow
        title={formatWrappableEmail(email)}
        subtitle={joinDetails(
          t(`common.roles.${role}`),
          t('team.invite.sentOn', { day: formatDayOfInstant(sentAt) }),
        )}
        leading={<IconTile icon="mail-outline" tone="warning" />}
        onPress={canEdit ? menu.open : undefined}
      >
        {!isInvitePending(invite, new Date()) && (
          <View style={layout.row}>
            <StatusBadge tone="error" label={t('team.invite.expired')} />
          </View>
        )}
      </ListRow>
      <MenuSheet
        title={formatWrappableEmail(email)}
        isOpen={menu.isOpen}
        onClose={menu.close}
        items={[
          {
            title: t('team.invite.resend'),
            icon: 'paper-plane-outline',
            onPress: () =>
              send(
                api => api.post('/invites/{id}/resend', { path: { id } }),
                t('team.invite.sent', { email }),
              ),
          },
          {
            title: t('team.invite.revoke'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () =>
              send(api => api.delete('/invites/{id}', { path: { id } }), t('team.invite.revoked')),
          },
        ]}
      />
    </>
  );
}
