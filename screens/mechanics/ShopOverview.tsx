import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { addDays } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useRecordsBy } from '../../store/records/hooks';
import { DayLoads } from './DayLoads';
import type { ShopPanelName } from './Mechanics';
import { OrderRows } from './OrderSection';
import { TruckRow } from './TruckRow';
import { useTrucks } from './useTrucks';

/** The mechanic's own work, shown first on Today. */
export function ShopOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tomorrow = addDays(useToday(), 1);
  const trucks = useTrucks().filter(truck => !truck.archived);
  const openOrders = [
    ...useRecordsBy('shopOrder', 'status', 'requested'),
    ...useRecordsBy('shopOrder', 'status', 'ordered'),
  ];
  const openPanel = (panelName: ShopPanelName): void =>
    navigation.navigate('Mechanics', { panelName });
  return (
    <TwoPane
      first={
        <Section
          title={t('mechanics.panels.trucks')}
          note={t('mechanics.trucks.add')}
          onNotePress={() => navigation.navigate('TruckEditor', {})}
        >
          {trucks.length === 0 ? (
            <EmptySectionText text={t('mechanics.trucks.emptyMessage')} />
          ) : (
            <RowGroup>
              {trucks.map(truck => (
                <TruckRow key={truck.id} truck={truck} />
              ))}
            </RowGroup>
          )}
        </Section>
      }
      second={
        <>
          <Section
            title={t('mechanics.loads.tomorrowTitle')}
            note={t('mechanics.loads.otherDays')}
            onNotePress={() => openPanel('loads')}
          >
            <DayLoads date={tomorrow} />
          </Section>
          <Section
            title={t('mechanics.orders.openTitle')}
            note={t('mechanics.orders.all')}
            onNotePress={() => openPanel('orders')}
          >
            {openOrders.length === 0 ? (
              <EmptySectionText text={t('mechanics.orders.noneOpen')} />
            ) : (
              <OrderRows orders={openOrders} />
            )}
          </Section>
        </>
      }
    />
  );
}
