import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { formatWrappableEmail } from '../../utils/emailText';
import { startCall, startEmail } from '../../utils/externalLinks';
import { MemberKioskSection } from '../kiosk/MemberKioskSection';
import { MemberAccess } from './MemberAccess';
import { MemberAssignments } from './MemberAssignments';

export function MemberDetail({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const member = useRecord('member', route.params.memberId);
  const canRead = usePermission('team.read');
  const canEdit = usePermission('team.edit');

  if (!canRead || !member) {
    return <UnavailableScreen title={t('team.title')} reason={canRead ? 'missing' : 'forbidden'} />;
  }
  const { name, email, phone, active } = member;
  // Deleting an account clears its member's email.
  const hasAccount = email !== '';
  return (
    <ScreenLayout title={name} subtitle={t('team.title')} body="refresh">
      <TwoPane
        first={
          <>
            {!active && (
              <Notice
                tone="warning"
                text={t(hasAccount ? 'team.member.isDeactivated' : 'team.member.isDeleted')}
              />
            )}
            {hasAccount && (
              <Section title={t('team.member.contact')}>
                <RowGroup>
                  <ListRow
                    title={formatWrappableEmail(email)}
                    leading={<IconTile icon="mail-outline" />}
                    hasChevron={false}
                    onPress={() => startEmail(email)}
                  />
                  {phone !== '' && (
                    <ListRow
                      title={phone}
                      leading={<IconTile icon="call-outline" />}
                      hasChevron={false}
                      onPress={() => startCall(phone)}
                    />
                  )}
                </RowGroup>
              </Section>
            )}
          </>
        }
        second={
          <>
            <MemberAssignments member={member} />
            {canEdit && active && <MemberKioskSection memberId={member.id} />}
            {canEdit && hasAccount && <MemberAccess member={member} />}
          </>
        }
      />
    </ScreenLayout>
  );
}
