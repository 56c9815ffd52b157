import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Member } from '../../domain/company/records';
import { isLastOwner } from '../../domain/team/membership';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { useActor } from '../../store/session/hooks';
import { useServerAction } from '../../hooks/useServerAction';

/** What an owner can do about a member's access. */
export function MemberAccess({ member }: { member: Member }): ReactElement | null {
  const { id, name } = member;
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isSelf = useActor().memberId === id;
  const members = useRecords('member');
  const confirmSheet = useToggle();
  const { send, isPending } = useServerAction();

  if (isLastOwner(members, member)) {
    return null;
  }
  if (!member.active) {
    return (
      <ActionButton
        title={t('team.access.reactivate')}
        icon="refresh-outline"
        isLoading={isPending}
        onPress={() =>
          send(
            api => api.post('/members/{id}/reactivate', { path: { id } }),
            t('team.access.reactivated', { name }),
          )
        }
      />
    );
  }
  return (
    <Section title={t('team.access.title')}>
      <RowGroup>
        {!isSelf && (
          <ListRow
            title={t('team.reset.title')}
            subtitle={t('team.reset.hint')}
            leading={<IconTile icon="shield-half-outline" />}
            onPress={() => navigate('ResetSecondStep', { memberId: id })}
          />
        )}
        <ListRow
          title={t('team.access.deactivate')}
          titleColor="error"
          subtitle={t(isPending ? 'team.access.deactivating' : 'team.access.deactivateHint')}
          leading={<IconTile icon="person-remove-outline" tone="error" />}
          onPress={isPending ? undefined : confirmSheet.open}
        />
      </RowGroup>
      <ConfirmSheet
        title={t('team.access.confirmTitle', { name })}
        message={t(isSelf ? 'team.access.confirmSelfMessage' : 'team.access.confirmMessage')}
        confirmTitle={t('team.access.deactivate')}
        isDestructive
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        onConfirm={() =>
          send(
            api => api.post('/members/{id}/deactivate', { path: { id } }),
            t('team.access.deactivated', { name }),
          )
        }
      />
    </Section>
  );
}
