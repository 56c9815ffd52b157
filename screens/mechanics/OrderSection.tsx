import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExpandableRows } from '../../components/ExpandableRows';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import type { ShopOrder } from '../../domain/mechanics/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { sortNewestFirst } from '../../utils/sorting';
import { formatItemSummary, formatTruckName } from './shopText';

const toneByStatus = {
  requested: 'warning',
  ordered: 'primary',
  received: 'success',
  cancelled: 'neutral',
} as const;

export function OrderStatusBadge({ order: { status } }: { order: ShopOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusBadge tone={toneByStatus[status]} label={t(`mechanics.orders.statuses.${status}`)} />
  );
}

function OrderRow({ order }: { order: ShopOrder }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDayOfInstant } = useDateFormat();
  const truck = useRecord('truck', order.truckId);
  const job = useRecord('job', order.jobId);
  return (
    <ListRow
      title={formatItemSummary(order.items)}
      subtitle={joinDetails(
        order.supplier,
        truck && formatTruckName(truck),
        job?.title,
        formatDayOfInstant(order.createdAt),
      )}
      trailing={<OrderStatusBadge order={order} />}
      onPress={() => navigation.push('ShopOrderDetail', { orderId: order.id })}
    >
      <View style={layout.row}>
        <RecordSyncBadge type="shopOrder" id={order.id} />
      </View>
    </ListRow>
  );
}

export function OrderRows({ orders }: { orders: ShopOrder[] }): ReactElement {
  return (
    <ExpandableRows
      items={sortNewestFirst(orders, order => order.createdAt)}
      renderRow={order => <OrderRow key={order.id} order={order} />}
    />
  );
}

/** Renders nothing when `orders` is empty. */
export function OrderSection({
  title,
  orders,
}: {
  title: string;
  orders: ShopOrder[];
}): ReactElement | null {
  return orders.length === 0 ? null : (
    <Section title={title}>
      <OrderRows orders={orders} />
    </Section>
  );
}
