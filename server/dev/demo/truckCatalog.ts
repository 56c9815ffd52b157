import type {
  MaintenanceFields,
  ServiceIntervalFields,
  TruckFields,
} from '@domain/mechanics/records';
import { demoCrewIds } from './crews';

type DemoInterval = Pick<
  ServiceIntervalFields,
  'name' | 'everyMiles' | 'everyHours' | 'everyMonths'
>;

export interface DemoService extends Omit<MaintenanceFields, 'intervalId' | 'date'> {
  ageDays: number;
  /** The interval that starts at this service. */
  interval?: DemoInterval;
}

export interface DemoTruck extends TruckFields {
  id: string;
  services: DemoService[];
  missingToolName?: string;
}

export const demoTruckIds = {
  hoist: '3b9d7e14-52c6-4f08-a7d3-9c1e6b2f0001',
  service: '3b9d7e14-52c6-4f08-a7d3-9c1e6b2f0002',
  pickup: '3b9d7e14-52c6-4f08-a7d3-9c1e6b2f0003',
};

export const demoToolNames = [
  'Clamp meter',
  'Crimper',
  'Megohmmeter',
  'Pipe elevator, 1¼″',
  'Pipe wrench, 24″',
  'Water level sounder',
];

const oilChange = { name: 'Oil and filter', everyMiles: 5000, everyHours: null, everyMonths: 6 };
const hoistService = {
  name: 'Hoist hydraulics',
  everyMiles: null,
  everyHours: 500,
  everyMonths: null,
};
const inspection = { name: 'DOT inspection', everyMiles: null, everyHours: null, everyMonths: 12 };

export const demoTrucks: DemoTruck[] = [
  {
    id: demoTruckIds.hoist,
    unitNumber: '12',
    description: 'Ford F-550 pump hoist',
    crewId: demoCrewIds.first,
    odometerMiles: 84_620,
    engineHours: 3142,
    missingToolName: 'Megohmmeter',
    services: [
      {
        interval: oilChange,
        description: 'Oil, filter and fuel filters',
        ageDays: 130,
        odometerMiles: 79_280,
        engineHours: 2930,
        costCents: 24_860,
      },
      {
        interval: hoistService,
        description: 'Hydraulic fluid and new winch cable',
        ageDays: 290,
        odometerMiles: 72_900,
        engineHours: 2675,
        costCents: 91_500,
      },
      {
        interval: inspection,
        description: 'DOT inspection, passed',
        ageDays: 160,
        odometerMiles: 78_100,
        engineHours: 2884,
        costCents: 6200,
      },
    ],
  },
  {
    id: demoTruckIds.service,
    unitNumber: '14',
    description: 'Ram 5500 service body',
    crewId: demoCrewIds.second,
    odometerMiles: 41_305,
    engineHours: 1518.5,
    services: [
      {
        interval: oilChange,
        description: 'Oil and filter',
        ageDays: 48,
        odometerMiles: 39_400,
        engineHours: 1450,
        costCents: 18_900,
      },
      {
        interval: inspection,
        description: 'DOT inspection, passed',
        ageDays: 347,
        odometerMiles: 27_850,
        engineHours: 1020,
        costCents: 6200,
      },
      {
        description: 'Two front tires',
        ageDays: 95,
        odometerMiles: 37_620,
        engineHours: 1385,
        costCents: 78_400,
      },
    ],
  },
  {
    id: demoTruckIds.pickup,
    unitNumber: '17',
    description: 'Ford F-150',
    crewId: null,
    odometerMiles: 112_480,
    engineHours: null,
    services: [
      {
        interval: oilChange,
        description: 'Oil and filter',
        ageDays: 21,
        odometerMiles: 111_700,
        engineHours: null,
        costCents: 7450,
      },
    ],
  },
];
