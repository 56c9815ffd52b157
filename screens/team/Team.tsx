import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Member } from '../../domain/company/records';
import { calculateSeatUsage } from '../../domain/team/seats';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { sortByText } from '../../utils/sorting';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';
import { SeatCard } from './SeatCard';

function MemberSection({
  title,
  members,
}: {
  title: string;
  members: Member[];
}): ReactElement | null {
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {sortByText(members, member => member.name).map(member => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function Team(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canRead = usePermission('team.read');
  const canEdit = usePermission('team.edit');
  const company = useCompany();
  const members = useRecords('member');
  const invites = useRecords('invite');

  if (!canRead) {
    return <UnavailableScreen title={t('team.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout title={t('team.title')} subtitle={company.name} body="refresh">
      <TwoPane
        first={
          <>
            <SeatCard
              usage={calculateSeatUsage(members, invites, new Date())}
              seatCount={company.plan.seats}
            />
            {canEdit && (
              <ActionButton
                title={t('team.invite.title')}
                icon="person-add-outline"
                onPress={() => navigate('NewInvite')}
              />
            )}
            {invites.length > 0 && (
              <Section title={t('team.invited')}>
                <RowGroup>
                  {sortByText(invites, invite => invite.email).map(invite => (
                    <InviteRow key={invite.id} invite={invite} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        }
        second={
          <>
            <MemberSection
              title={t('team.members')}
              members={members.filter(member => member.active)}
            />
            <MemberSection
              title={t('team.deactivated')}
              members={members.filter(member => !member.active)}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
