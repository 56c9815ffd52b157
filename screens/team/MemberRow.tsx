import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Member } from '../../domain/company/records';
import { joinDetails } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useActor } from '../../store/session/hooks';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { memberId } = useActor();
  const crew = useRecord('crew', member.crewId);
  return (
    <ListRow
      title={member.name}
      titleColor={member.active ? 'text' : 'muted'}
      subtitle={joinDetails(
        member.id === memberId && t('team.you'),
        t(`common.roles.${member.role}`),
        crew?.name,
      )}
      leading={<InitialsTile name={member.name} />}
      onPress={() => navigate('MemberDetail', { memberId: member.id })}
    />
  );
}
