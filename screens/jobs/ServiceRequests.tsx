import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline } from '../../components/Card';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { serviceRequestStatuses, type ServiceRequest } from '../../domain/jobs/records';
import { usePermission } from '../../store/session/hooks';
import { ServiceRequestRow } from './ServiceRequestRow';
import { useServiceRequests } from './useServiceRequests';

export function ServiceRequests(): ReactElement {
  const { t } = useTranslation();
  const canRead = usePermission('requests.edit');
  const refreshControl = useSyncRefreshControl();
  const [status, setStatus] = useState<ServiceRequest['status']>('new');
  const requests = useServiceRequests(status);

  if (!canRead) {
    return <UnavailableScreen title={t('jobs.requests.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout title={t('jobs.requests.title')} body="fixed">
      <SegmentedControl
        options={serviceRequestStatuses.map(value => ({
          value,
          label: t(`jobs.requests.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <FlashList
        key={status}
        data={requests}
        keyExtractor={request => request.id}
        renderItem={({ item }) => <ServiceRequestRow request={item} />}
        ItemSeparatorComponent={Hairline}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <ListPlaceholder
            icon="chatbubble-ellipses-outline"
            title={t(`jobs.requests.empty.${status}.title`)}
            message={t(`jobs.requests.empty.${status}.message`)}
          />
        }
      />
    </ScreenLayout>
  );
}
