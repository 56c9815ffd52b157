import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedCount, selectRejectedCount } from '../../store/outbox/selectors';
import { useRecord } from '../../store/records/hooks';
import { useActor, useCompany } from '../../store/session/hooks';
import { MenuSection } from './MenuSection';
import { SignOutButton } from './SignOutButton';

function useSyncSummary(): string {
  const { t } = useTranslation();
  const queuedCount = useAppSelector(selectQueuedCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  if (rejectedCount > 0) {
    return t('sync.rejectedCount', { count: rejectedCount });
  }
  return queuedCount > 0 ? t('sync.queuedCount', { count: queuedCount }) : t('sync.upToDate');
}

export function More(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { memberId, role } = useActor();
  const member = useRecord('member', memberId);
  const company = useCompany();
  const syncSummary = useSyncSummary();
  return (
    <ScreenLayout
      icon="ellipsis-horizontal-circle-outline"
      title={t('more.title')}
      subtitle={company.name}
      actions={
        <IconAction
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
      }
    >
      <TwoPane
        first={
          <>
            {member && (
              <RowGroup>
                <ListRow
                  title={member.name}
                  subtitle={t(`common.roles.${role}`)}
                  leading={<InitialsTile name={member.name} />}
                  onPress={() => navigate('ProfileEditor', {})}
                />
              </RowGroup>
            )}
            <MenuSection
              title={t('more.time')}
              links={[
                {
                  title: t('more.myTime'),
                  icon: 'time-outline',
                  onPress: () => navigate('MyTime'),
                },
                {
                  title: t('more.timesheets'),
                  icon: 'checkmark-done-outline',
                  permission: 'time.manage',
                  onPress: () => navigate('Timesheets'),
                },
              ]}
            />
            <MenuSection
              title={t('more.company')}
              links={[
                {
                  title: t('more.serviceRequests'),
                  icon: 'mail-unread-outline',
                  permission: 'requests.edit',
                  onPress: () => navigate('ServiceRequests'),
                },
                {
                  title: t('more.checkupsDue'),
                  icon: 'calendar-outline',
                  permission: 'homeowners.edit',
                  onPress: () => navigate('CheckupsDue'),
                },
                {
                  title: t('more.mechanics'),
                  icon: 'car-outline',
                  onPress: () => navigate('Mechanics'),
                },
                {
                  title: t('more.team'),
                  icon: 'people-outline',
                  permission: 'team.read',
                  onPress: () => navigate('Team'),
                },
                {
                  title: t('more.crews'),
                  icon: 'construct-outline',
                  permission: 'board.edit',
                  onPress: () => navigate('Crews'),
                },
                {
                  title: t('setup.priceBook.title'),
                  icon: 'pricetags-outline',
                  permission: 'prices.read',
                  onPress: () => navigate('PriceBook', {}),
                },
              ]}
            />
          </>
        }
        second={
          <>
            <MenuSection
              title={t('more.pumps')}
              links={[
                {
                  title: t('sizing.title'),
                  icon: 'speedometer-outline',
                  permission: 'sizing.edit',
                  onPress: () => navigate('Sizing', {}),
                },
                {
                  title: t('more.pumpBrands'),
                  icon: 'key-outline',
                  permission: 'sizing.edit',
                  onPress: () => navigate('PumpBrands'),
                },
                {
                  title: t('more.companyCurves'),
                  icon: 'analytics-outline',
                  permission: 'sizing.edit',
                  onPress: () => navigate('CompanyCurves'),
                },
              ]}
            />
            <MenuSection
              title={t('more.thisPhone')}
              links={[
                {
                  title: t('sync.title'),
                  subtitle: syncSummary,
                  icon: 'sync-outline',
                  onPress: () => navigate('Sync'),
                },
              ]}
            />
            <SignOutButton />
          </>
        }
      />
    </ScreenLayout>
  );
}
