import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { ListRow } from '../../components/ListRow';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatNumber } from '../../domain/format';
import type { ShopOrder } from '../../domain/mechanics/records';
import { canSetOrderStatus } from '../../domain/mechanics/shopOrderRules';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { JobRow } from '../jobs/JobRow';
import { AddOnNotice } from './AddOnNotice';
import { OrderStatusBadge } from './OrderSection';
import { ShopOrderMenu, ShopOrderStepButton } from './ShopOrderActions';
import { TruckRow } from './TruckRow';
import { useShopAccess } from './useShopAccess';

function OrderSummary({ order }: { order: ShopOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const steps = [
    { status: 'requested', instant: order.createdAt },
    { status: 'ordered', instant: order.orderedAt },
    { status: 'received', instant: order.receivedAt },
  ] as const;
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="rowTitle" color={order.supplier ? 'text' : 'muted'} style={layout.shrink}>
          {order.supplier || t('mechanics.orders.noSupplier')}
        </AppText>
        <OrderStatusBadge order={order} />
      </View>
      <MetricRow>
        {steps.map(({ status, instant }) => (
          <MetricTile
            key={status}
            label={t(`mechanics.orders.statuses.${status}`)}
            value={instant && formatDayOfInstant(instant)}
          />
        ))}
      </MetricRow>
      <DetailText label={t('mechanics.orders.note')} value={order.note} />
    </Card>
  );
}

export function ShopOrderDetail({ route }: ScreenProps<'ShopOrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useShopAccess();
  const order = useRecord('shopOrder', route.params.orderId);
  const requester = useRecord('member', order?.memberId);
  const truck = useRecord('truck', order?.truckId);
  const job = useRecord('job', order?.jobId);

  if (!order) {
    return <UnavailableScreen title={t('mechanics.orders.order')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={t('mechanics.orders.order')}
      subtitle={requester && t('mechanics.orders.requestedBy', { name: requester.name })}
      actions={canEdit && <ShopOrderMenu order={order} />}
      body="refresh"
      footer={
        canEdit && canSetOrderStatus(order, 'received') && <ShopOrderStepButton order={order} />
      }
    >
      <AddOnNotice />
      <TwoPane
        first={<OrderSummary order={order} />}
        second={
          <>
            <Section title={t('mechanics.items')}>
              <RowGroup>
                {order.items.map(({ desc, qty }, index) => (
                  <ListRow
                    key={index}
                    title={desc}
                    trailing={<AppText variant="amount">{formatNumber(qty)}</AppText>}
                  />
                ))}
              </RowGroup>
            </Section>
            {(truck || job) && (
              <Section title={t('mechanics.orders.purpose')}>
                <RowGroup>
                  {truck && <TruckRow truck={truck} />}
                  {job && <JobRow job={job} />}
                </RowGroup>
              </Section>
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
