import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { shopOrderStatuses, type ShopOrderStatus } from '../../domain/mechanics/records';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useRecordsBy } from '../../store/records/hooks';
import { hasRecords } from '../../store/records/queries';
import { OrderSection } from './OrderSection';
import { useShopAccess } from './useShopAccess';

function OrdersWithStatus({ status }: { status: ShopOrderStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderSection
      title={t(`mechanics.orders.groups.${status}`)}
      orders={useRecordsBy('shopOrder', 'status', status)}
    />
  );
}

export function OrderPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasAddOn } = useShopAccess();
  const hasOrders = useAppSelector(({ replica }) => hasRecords(replica.tables, 'shopOrder'));
  const requestButton = hasAddOn && (
    <ActionButton
      title={t('mechanics.orders.request')}
      icon="add"
      onPress={() => navigation.navigate('ShopOrderEditor', {})}
    />
  );
  if (!hasOrders) {
    return (
      <ListPlaceholder
        icon="cart-outline"
        title={t('mechanics.orders.emptyTitle')}
        message={t('mechanics.orders.emptyMessage')}
      >
        {requestButton}
      </ListPlaceholder>
    );
  }
  return (
    <>
      {requestButton}
      {shopOrderStatuses.map(status => (
        <OrdersWithStatus key={status} status={status} />
      ))}
    </>
  );
}
