import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/OptionSheet';
import type { Truck, TruckProblem, TruckTool } from '../../domain/mechanics/records';
import {
  getServiceStatus,
  sortByUrgency,
  type ServiceStatus,
} from '../../domain/mechanics/serviceStatus';
import { useToday } from '../../hooks/useToday';
import { useRecords, useRecordsBy } from '../../store/records/hooks';
import { sortByText, sortNewestFirst } from '../../utils/sorting';
import { formatTruckName } from './shopText';

/** Every truck by unit number, including the retired ones. The padding sorts 2 before 10. */
export function useTrucks(): Truck[] {
  return sortByText(useRecords('truck'), truck => truck.unitNumber.padStart(6, '0'));
}

/** The trucks in service, and the truck `selectedId` even when it is retired. */
export function useTruckOptions(selectedId: string | null): Option<string | null>[] {
  const { t } = useTranslation();
  const trucks = useTrucks().filter(truck => !truck.archived || truck.id === selectedId);
  return [
    { value: null, label: t('mechanics.noTruck') },
    ...trucks.map(truck => ({
      value: truck.id,
      label: formatTruckName(truck),
      detail: truck.description,
    })),
  ];
}

/** The status of each service interval of `truck`, most urgent first. */
export function useServiceStatuses(truck: Truck): ServiceStatus[] {
  const today = useToday();
  const intervals = useRecordsBy('serviceInterval', 'truckId', truck.id);
  const entries = useRecordsBy('maintenanceEntry', 'truckId', truck.id);
  return sortByUrgency(
    intervals.map(interval => getServiceStatus(interval, truck, entries, today)),
  );
}

export function useOpenProblems(truckId: string): TruckProblem[] {
  const problems = useRecordsBy('truckProblem', 'truckId', truckId);
  return sortNewestFirst(
    problems.filter(({ status }) => status === 'open'),
    ({ createdAt }) => createdAt,
  );
}

export function useTools(truckId: string): TruckTool[] {
  return sortByText(useRecordsBy('truckTool', 'truckId', truckId), tool => tool.name);
}
