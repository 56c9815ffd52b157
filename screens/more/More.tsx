import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusBadge } from '../../components/StatusBadge';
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
    >
      {member && (
        <RowGroup>
          <ListRow
            title={member.name}
            subtitle={member.email}
            leading={<InitialsTile name={member.name} />}
            trailing={<StatusBadge tone="primary" label={t(`common.roles.${role}`)} />}
          />
        </RowGroup>
      )}
      <MenuSection
        title={t('more.tools')}
        links={[
          {
            title: t('sizing.title'),
            icon: 'speedometer-outline',
            permission: 'sizing.edit',
            onPress: () => navigate('Sizing', {}),
          },
        ]}
      />
      <MenuSection
        title={t('more.company')}
        links={[
          {
            title: t('setup.details.title'),
            icon: 'business-outline',
            permission: 'company.edit',
            onPress: () => navigate('CompanyDetailsEditor', {}),
          },
          {
            title: t('setup.priceBook.title'),
            icon: 'pricetags-outline',
            permission: 'prices.read',
            onPress: () => navigate('PriceBook', {}),
          },
          {
            title: t('setup.quoteDefaults.title'),
            icon: 'document-text-outline',
            permission: 'prices.edit',
            onPress: () => navigate('QuoteDefaultsEditor', {}),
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
    </ScreenLayout>
  );
}
