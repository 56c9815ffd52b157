import { randomUUID } from 'node:crypto';
import type { EquipmentFields, FailureReason } from '@domain/equipment/records';
import type { Mutation } from '@domain/mutations';
import { loadRecords } from '../../src/records/recordQueries';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

type DemoItem = Pick<EquipmentFields, 'type'> & Partial<EquipmentFields>;

interface DemoEquipment {
  customerName: string;
  /** Already in the well when the company first visited. */
  item: DemoItem;
  installedAt?: string;
  replacement?: { jobTitle: string; failureReason: FailureReason; fields: Partial<DemoItem> };
}

const housePump = {
  type: 'pump',
  make: 'Grundfos',
  model: '10S10-15',
  flowGpm: 10,
  hp: 1,
  volts: 230,
  phase: 'single',
} as const;
const houseTank = { type: 'tank', make: 'Amtrol', model: 'WX-250', gallons: 44 } as const;

const demoEquipment: DemoEquipment[] = [
  {
    customerName: 'Dana Whitfield',
    item: {
      ...housePump,
      make: 'Goulds',
      model: '10GS10',
      serial: 'F0931877',
      settingDepthFt: 200,
    },
    installedAt: '2009-06-18',
    replacement: {
      jobTitle: 'No water, pull pump',
      failureReason: 'motor',
      fields: { ...housePump, serial: 'K2719044' },
    },
  },
  {
    customerName: 'Dana Whitfield',
    item: { ...houseTank, serial: '88-10342' },
    installedAt: '2019-08-03',
  },
  { customerName: 'Dana Whitfield', item: { type: 'wire', wireGauge: '12', lengthFt: 310 } },
  {
    customerName: 'Abbott Dairy',
    item: {
      ...housePump,
      model: '25S15-9',
      serial: 'P1140562',
      flowGpm: 25,
      hp: 1.5,
      settingDepthFt: 180,
    },
    replacement: {
      jobTitle: 'Replace barn well pump',
      failureReason: 'sand',
      fields: { serial: 'P2644120' },
    },
  },
  { customerName: 'Abbott Dairy', item: { type: 'pipe', pipeSizeIn: 1.5, lengthFt: 180 } },
  {
    customerName: 'Briar Nursery',
    item: { ...houseTank, serial: '71-55208' },
    replacement: {
      jobTitle: 'Low pressure in the greenhouse',
      failureReason: 'leak',
      fields: { serial: '96-20417' },
    },
  },
  {
    customerName: 'Marisol Acosta',
    item: { ...housePump, serial: 'K1808311', settingDepthFt: 280 },
    installedAt: '2018-04-09',
  },
  { customerName: 'Ortega Farms', item: { ...houseTank, serial: '64-90115' } },
  {
    customerName: 'Rosa Peña',
    item: { ...housePump, model: '10S20-27', serial: 'K2033906', hp: 2, settingDepthFt: 400 },
    installedAt: '2020-09-22',
  },
];

async function seedItem(
  { services, actors }: SeedContext,
  demo: DemoEquipment,
  wellId: string,
): Promise<void> {
  const { item, installedAt, replacement } = demo;
  const id = randomUUID();
  const mutations: Mutation[] = [{ type: 'installEquipment', input: { ...item, id, wellId } }];
  if (installedAt) {
    mutations.push({ type: 'updateEquipment', input: { id, installedAt } });
  }
  if (replacement) {
    const { jobTitle, failureReason, fields } = replacement;
    const scope = { database: services.database, companyId: actors.office.companyId };
    const job = (await loadRecords(scope, 'job', 'wellId', wellId)).find(
      ({ title }) => title === jobTitle,
    );
    if (!job) {
      throw new Error(`No demo job of "${demo.customerName}" has jobTitle "${jobTitle}"`);
    }
    mutations.push({
      type: 'replaceEquipment',
      input: { ...item, ...fields, id: randomUUID(), replacedId: id, jobId: job.id, failureReason },
    });
  }
  await applySeedMutations(services, actors.office, mutations);
}

export async function seedEquipment(context: SeedContext, wells: DemoWell[]): Promise<void> {
  for (const demo of demoEquipment) {
    await seedItem(context, demo, getDemoWell(wells, demo.customerName).wellId);
  }
}
