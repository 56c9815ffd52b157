import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { ExpandableRows } from '../../components/ExpandableRows';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { Section } from '../../components/Section';
import type { Truck } from '../../domain/mechanics/records';
import { useAppNavigation } from '../../navigation/routes';
import { TruckRow } from './TruckRow';
import { useShopAccess } from './useShopAccess';
import { useTrucks } from './useTrucks';

export function TruckPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const trucks = useTrucks();
  const activeTrucks = trucks.filter(truck => !truck.archived);
  const retiredTrucks = trucks.filter(truck => truck.archived);
  const renderRow = (truck: Truck): ReactElement => <TruckRow key={truck.id} truck={truck} />;
  const addButton = canEdit && (
    <ActionButton
      title={t('mechanics.trucks.add')}
      icon="add"
      variant={activeTrucks.length === 0 ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('TruckEditor', {})}
    />
  );
  return (
    <>
      {activeTrucks.length === 0 ? (
        <ListPlaceholder
          icon="car-outline"
          title={t('mechanics.trucks.emptyTitle')}
          message={t(
            canEdit ? 'mechanics.trucks.emptyMessage' : 'mechanics.trucks.emptyReadOnlyMessage',
          )}
        >
          {addButton}
        </ListPlaceholder>
      ) : (
        <>
          <RowGroup>{activeTrucks.map(renderRow)}</RowGroup>
          {addButton}
        </>
      )}
      {retiredTrucks.length > 0 && (
        <Section title={t('mechanics.trucks.retired')}>
          <ExpandableRows items={retiredTrucks} renderRow={renderRow} />
        </Section>
      )}
    </>
  );
}
