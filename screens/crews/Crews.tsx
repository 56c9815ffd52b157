import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { InitialsTile } from '../../components/IconTile';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Member } from '../../domain/company/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { sortByText } from '../../utils/sorting';
import { CrewDot } from './CrewDot';
import { useCrews } from './useCrews';

export function Crews(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const submit = useSubmitMutations();
  const canEdit = usePermission('board.edit');
  const crews = useCrews();
  const members = sortByText(useRecords('member'), member => member.name);
  const crewSheet = useToggle();
  const [chosenMember, setChosenMember] = useState<Member | null>(null);
  const activeCrews = crews.filter(crew => !crew.archived);
  const archivedCrews = crews.filter(crew => crew.archived);
  const handleAdd = (): void => navigate('CrewEditor', {});
  const listMembers = (crewId: string | null): Member[] =>
    members.filter(member => member.active && member.crewId === crewId);

  function renderMember(member: Member): ReactElement {
    return (
      <ListRow
        key={member.id}
        title={member.name}
        subtitle={t(`common.roles.${member.role}`)}
        leading={<InitialsTile name={member.name} />}
        onPress={() => {
          setChosenMember(member);
          crewSheet.open();
        }}
      />
    );
  }

  if (!canEdit) {
    return <UnavailableScreen title={t('crews.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      title={t('crews.title')}
      subtitle={t('crews.subtitle')}
      body="refresh"
      isSingleColumn
      actions={<IconAction icon="add" label={t('crews.add')} onPress={handleAdd} />}
    >
      {activeCrews.length === 0 && (
        <ListPlaceholder
          icon="people-circle-outline"
          title={t('crews.emptyTitle')}
          message={t('crews.emptyMessage')}
        >
          <ActionButton title={t('crews.add')} icon="add" onPress={handleAdd} />
        </ListPlaceholder>
      )}
      {activeCrews.map(({ id, name, color }) => (
        <RowGroup key={id}>
          <ListRow
            title={name}
            subtitle={t('crews.memberCount', { count: listMembers(id).length })}
            leading={<CrewDot color={color} size={16} />}
            trailing={
              <IconAction
                icon="create-outline"
                variant="plain"
                label={t('crews.editCrew', { name })}
                onPress={() => navigate('CrewEditor', { crewId: id })}
              />
            }
          />
          {listMembers(id).map(renderMember)}
        </RowGroup>
      ))}
      {activeCrews.length > 0 && listMembers(null).length > 0 && (
        <Section title={t('crews.withoutCrew')} note={t('crews.withoutCrewHint')}>
          <RowGroup>{listMembers(null).map(renderMember)}</RowGroup>
        </Section>
      )}
      {archivedCrews.length > 0 && (
        <Section title={t('crews.archived')}>
          <RowGroup>
            {archivedCrews.map(({ id, name, color }) => (
              <ListRow
                key={id}
                title={name}
                leading={<CrewDot color={color} size={16} />}
                trailing={
                  <ActionButton
                    title={t('crews.restore')}
                    variant="plain"
                    isCompact
                    onPress={() => submit({ type: 'restoreCrew', input: { id } })}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <OptionSheet<string | null>
        title={t('crews.chooseCrew', { name: chosenMember?.name })}
        options={[
          ...activeCrews.map(crew => ({ value: crew.id, label: crew.name })),
          { value: null, label: t('crews.noCrew') },
        ]}
        selectedValue={chosenMember?.crewId}
        isOpen={crewSheet.isOpen}
        onClose={crewSheet.close}
        onSelect={crewId =>
          chosenMember && submit({ type: 'setMemberCrew', input: { id: chosenMember.id, crewId } })
        }
      />
    </ScreenLayout>
  );
}
