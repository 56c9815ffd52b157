import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import { formatRequestExcerpt } from '../../domain/homeowners/requestExcerpt';
import type { ServiceRequest } from '../../domain/jobs/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { formatAge } from './jobText';

export function ServiceRequestRow({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customer = useRecord('customer', request.customerId);
  const isNew = request.status === 'new';
  return (
    <ListRow
      title={formatRequestExcerpt(request.message)}
      subtitle={joinDetails(customer?.name, formatAge(request.createdAt))}
      leading={
        <Icon name="chatbubble-ellipses-outline" size={24} color={isNew ? 'error' : 'muted'} />
      }
      trailing={
        isNew &&
        request.isNoWater && <StatusBadge tone="error" label={t('jobs.requests.noWater')} />
      }
      onPress={() => navigation.navigate('ServiceRequestDetail', { requestId: request.id })}
    />
  );
}
