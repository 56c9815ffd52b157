import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { OverflowMenu } from '../../components/MenuSheet';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatNumber, joinDetails } from '../../domain/format';
import type { Truck } from '../../domain/mechanics/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { AddOnNotice } from './AddOnNotice';
import { IntervalSection } from './IntervalSection';
import { MaintenanceSection } from './MaintenanceSection';
import { OrderSection } from './OrderSection';
import { ProblemSection } from './ProblemSection';
import { formatTruckName } from './shopText';
import { ToolSection } from './ToolSection';
import { useShopAccess } from './useShopAccess';

function TruckMenu({ truck }: { truck: Truck }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { id, archived } = truck;
  return (
    <OverflowMenu
      title={formatTruckName(truck)}
      items={[
        {
          title: t('mechanics.trucks.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('TruckEditor', { truckId: id }),
        },
        {
          title: t(archived ? 'mechanics.trucks.restore' : 'mechanics.trucks.retire'),
          icon: 'archive-outline',
          isDestructive: !archived,
          onPress: () => submit({ type: 'setTruckArchived', input: { id, archived: !archived } }),
        },
      ]}
    />
  );
}

function TruckSummary({ truck }: { truck: Truck }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasAddOn, canEdit } = useShopAccess();
  const { id: truckId, odometerMiles, engineHours } = truck;
  return (
    <>
      <Card>
        <View style={layout.row}>
          <View style={layout.fill}>
            <MetricRow>
              <MetricTile
                label={t('mechanics.odometer')}
                value={odometerMiles === null ? null : formatNumber(odometerMiles)}
                unit={t('mechanics.units.miles')}
              />
              <MetricTile
                label={t('mechanics.engineHours')}
                value={engineHours === null ? null : formatNumber(engineHours)}
                unit={t('mechanics.units.hours')}
              />
            </MetricRow>
          </View>
          {canEdit && (
            <IconAction
              icon="create-outline"
              label={t('mechanics.trucks.updateReadings')}
              onPress={() => navigation.navigate('TruckEditor', { truckId })}
            />
          )}
        </View>
      </Card>
      {hasAddOn && !truck.archived && (
        <>
          {canEdit && (
            <ActionButton
              title={t('mechanics.log.add')}
              icon="construct-outline"
              isCompact
              onPress={() => navigation.navigate('MaintenanceEditor', { truckId })}
            />
          )}
          <ButtonRow>
            <ActionButton
              title={t('mechanics.problems.report')}
              icon="warning-outline"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('TruckProblemEditor', { truckId })}
            />
            <ActionButton
              title={t('mechanics.orders.request')}
              icon="cart-outline"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('ShopOrderEditor', { truckId })}
            />
          </ButtonRow>
        </>
      )}
    </>
  );
}

export function TruckDetail({ route }: ScreenProps<'TruckDetail'>): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useShopAccess();
  const truck = useRecord('truck', route.params.truckId);
  const crew = useRecord('crew', truck?.crewId);
  const orders = useRecordsBy('shopOrder', 'truckId', route.params.truckId);

  if (!truck) {
    return <UnavailableScreen title={t('mechanics.truck')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={formatTruckName(truck)}
      subtitle={joinDetails(truck.description, crew?.name)}
      actions={canEdit && <TruckMenu truck={truck} />}
      body="refresh"
    >
      <AddOnNotice />
      {truck.archived && <Notice tone="neutral" text={t('mechanics.trucks.retiredNotice')} />}
      <TwoPane
        first={
          <>
            <TruckSummary truck={truck} />
            <ProblemSection truckId={truck.id} />
            <IntervalSection truck={truck} />
          </>
        }
        second={
          <>
            <ToolSection truckId={truck.id} />
            <OrderSection title={t('mechanics.orders.title')} orders={orders} />
            <MaintenanceSection truckId={truck.id} />
          </>
        }
      />
    </ScreenLayout>
  );
}
