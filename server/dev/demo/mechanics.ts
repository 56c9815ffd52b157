import { randomUUID } from 'node:crypto';
import { addDays, toCalendarDate, type CalendarDate } from '@domain/calendar';
import type { ShopOrderFields, ShopOrderStatus } from '@domain/mechanics/records';
import type { Mutation } from '@domain/mutations';
import { findRecords, requireRecord } from '@domain/rule';
import { changeAddOn } from '../../src/features/plans/planChanges';
import { runRuleSteps } from '../../src/records/companyWrite';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';
import {
  demoToolNames,
  demoTruckIds,
  demoTrucks,
  type DemoService,
  type DemoTruck,
} from './truckCatalog';

const loadItems = [
  { desc: 'Pressure gauge, 100 psi', qty: 1, unit: '' },
  { desc: 'Water sample bottles', qty: 3, unit: '' },
  { desc: 'Sediment filter cartridges', qty: 2, unit: '' },
  { desc: 'Discharge hose', qty: 50, unit: 'ft' },
];

interface DemoOrder extends Omit<ShopOrderFields, 'jobId'> {
  requester: keyof SeedContext['actors'];
  /** The statuses that follow the request, one day apart. */
  statuses: ShopOrderStatus[];
}

const orders: DemoOrder[] = [
  {
    requester: 'firstTech',
    statuses: [],
    supplier: '',
    items: [{ desc: 'Heat-shrink splice kits', qty: 12 }],
    truckId: demoTruckIds.hoist,
    note: 'Down to the last two.',
  },
  {
    requester: 'mechanic',
    statuses: ['ordered'],
    supplier: 'Hill Country Truck Parts',
    items: [
      { desc: 'Oil filter', qty: 2 },
      { desc: '15W-40 oil, gallon', qty: 4 },
    ],
    truckId: demoTruckIds.hoist,
    note: '',
  },
  {
    requester: 'mechanic',
    statuses: ['ordered', 'received'],
    supplier: 'Central Texas Pump Supply',
    items: [{ desc: 'Pipe wrench jaws, 24″', qty: 2 }],
    truckId: null,
    note: '',
  },
];

function getPastInstant(ageDays: number): string {
  return new Date(Date.now() - ageDays * 24 * 60 * 60 * 1000).toISOString();
}

function listServiceMutations(
  { interval, ageDays, ...fields }: DemoService,
  truckId: string,
  today: CalendarDate,
): Mutation[] {
  const entry = { ...fields, id: randomUUID(), truckId, date: addDays(today, -ageDays) };
  if (!interval) {
    return [{ type: 'logMaintenance', input: { ...entry, intervalId: null } }];
  }
  const intervalId = randomUUID();
  const start = {
    startDate: entry.date,
    startMiles: entry.odometerMiles,
    startHours: entry.engineHours,
  };
  return [
    { type: 'createServiceInterval', input: { ...interval, ...start, id: intervalId, truckId } },
    { type: 'logMaintenance', input: { ...entry, intervalId } },
  ];
}

function listTruckMutations(
  { services, missingToolName, ...truck }: DemoTruck,
  today: CalendarDate,
): Mutation[] {
  const tools = demoToolNames.map(
    name =>
      ({
        id: randomUUID(),
        truckId: truck.id,
        name,
        status: name === missingToolName ? 'missing' : 'present',
      }) as const,
  );
  return [
    { type: 'createTruck', input: truck },
    ...services.flatMap(service => listServiceMutations(service, truck.id, today)),
    ...tools.map((input): Mutation => ({ type: 'addTruckTool', input })),
    { type: 'recordToolCheck', input: { id: truck.id, results: tools } },
  ];
}

function listLoadMutations(jobId: string): Mutation[] {
  const items = loadItems.map(item => ({ ...item, id: randomUUID(), jobId }));
  return [
    { type: 'saveLoadList', input: { id: jobId, truckId: demoTruckIds.hoist, jobLineIds: [] } },
    ...items.map((input): Mutation => ({ type: 'addLoadItem', input })),
    ...items
      .slice(0, 1)
      .map(({ id }): Mutation => ({ type: 'setItemLoaded', input: { id, isLoaded: true } })),
  ];
}

async function seedOrder(
  { services, actors }: SeedContext,
  { requester, statuses, ...fields }: DemoOrder,
): Promise<void> {
  const id = randomUUID();
  const requestAgeDays = statuses.length * 2;
  const request: Mutation = { type: 'requestParts', input: { ...fields, id, jobId: null } };
  await applySeedMutations(services, actors[requester], [request], getPastInstant(requestAgeDays));
  for (const [index, status] of statuses.entries()) {
    const change: Mutation = { type: 'setShopOrderStatus', input: { id, status } };
    await applySeedMutations(
      services,
      actors.mechanic,
      [change],
      getPastInstant(requestAgeDays - index - 1),
    );
  }
}

export async function seedMechanics(context: SeedContext, wells: DemoWell[]): Promise<void> {
  const { services, actors } = context;
  await changeAddOn(services, actors.owner, { addOn: 'mechanics', isEnabled: true });
  const scope = { database: services.database, companyId: actors.owner.companyId };
  const { timeZone } = await runRuleSteps(scope, requireRecord('company', scope.companyId));
  const today = toCalendarDate(new Date().toISOString(), timeZone);
  const { customerId } = getDemoWell(wells, 'Tom Baker');
  const jobs = await runRuleSteps(scope, findRecords('job', 'date', addDays(today, 1)));
  const checkupJobs = jobs.filter(job => job.customerId === customerId);

  await applySeedMutations(
    services,
    actors.mechanic,
    demoTrucks.flatMap(truck => listTruckMutations(truck, today)),
    getPastInstant(2),
  );
  await applySeedMutations(
    services,
    actors.mechanic,
    checkupJobs.flatMap(job => listLoadMutations(job.id)),
  );
  await applySeedMutations(services, actors.secondTech, [
    {
      type: 'reportTruckProblem',
      input: {
        id: randomUUID(),
        truckId: demoTruckIds.service,
        description: 'Left rear work light is out, and the backup alarm cuts in and out.',
      },
    },
  ]);
  for (const order of orders) {
    await seedOrder(context, order);
  }
}
