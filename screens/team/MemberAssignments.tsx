import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import type { Member } from '../../domain/company/records';
import { isLastOwner } from '../../domain/team/membership';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useRecords } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { sortByText } from '../../utils/sorting';
import { RoleSheet } from './RoleSheet';

/** The member's role and crew. */
export function MemberAssignments({ member }: { member: Member }): ReactElement {
  const { id, role, crewId } = member;
  const { t } = useTranslation();
  const submitMutations = useSubmitMutations();
  const canEdit = usePermission('team.edit') && member.active;
  const isOnlyOwner = isLastOwner(useRecords('member'), member);
  const crews = sortByText(
    useRecords('crew').filter(crew => !crew.archived),
    crew => crew.name,
  );
  const roleSheet = useToggle();
  const crewSheet = useToggle();
  return (
    <Section title={t('team.member.assignments')}>
      <RowGroup>
        <ListRow
          title={t(`common.roles.${role}`)}
          subtitle={t(
            canEdit && isOnlyOwner ? 'team.member.onlyOwner' : `team.roleDetails.${role}`,
          )}
          leading={<IconTile icon="id-card-outline" />}
          onPress={canEdit && !isOnlyOwner ? roleSheet.open : undefined}
        />
        {member.active && (
          <ListRow
            title={crews.find(crew => crew.id === crewId)?.name ?? t('team.member.noCrew')}
            subtitle={t(crews.length > 0 ? 'team.member.crewHint' : 'team.member.noCrewsYet')}
            leading={<IconTile icon="people-outline" />}
            onPress={canEdit && crews.length > 0 ? crewSheet.open : undefined}
          />
        )}
      </RowGroup>
      <RoleSheet member={member} isOpen={roleSheet.isOpen} onClose={roleSheet.close} />
      <OptionSheet
        title={t('team.member.crewOf', { name: member.name })}
        options={[
          ...crews.map(crew => ({ value: crew.id, label: crew.name })),
          { value: null, label: t('team.member.noCrew') },
        ]}
        selectedValue={crewId}
        isOpen={crewSheet.isOpen}
        onClose={crewSheet.close}
        onSelect={value => submitMutations({ type: 'setMemberCrew', input: { id, crewId: value } })}
      />
    </Section>
  );
}
