import { randomUUID } from 'node:crypto';
import type { SiteFields, WellFields } from '@domain/customers/records';
import type { Mutation } from '@domain/mutations';
import { applySeedMutations, type SeedContext } from './seedContext';

interface DemoCustomer {
  name: string;
  notes?: string;
  site: { address: string } & Partial<SiteFields>;
  wells: ({ name: string } & Partial<WellFields>)[];
}

export interface DemoWell {
  customerName: string;
  customerId: string;
  siteId: string;
  wellId: string;
}

function buildWell(
  name: string,
  depthFt: number,
  staticLevelFt: number,
  yieldGpm: number,
): DemoCustomer['wells'][number] {
  return { name, depthFt, staticLevelFt, yieldGpm, casingIn: 6 };
}

const demoCustomers: DemoCustomer[] = [
  {
    name: 'Dana Whitfield',
    notes: 'Prefers a text before we arrive.',
    site: {
      address: '4182 Quarry Ridge Rd',
      lat: 30.19021,
      lng: -98.08669,
      accessNotes: 'Gate code 2210. The dog is friendly.',
    },
    wells: [{ ...buildWell('House well', 240, 62, 14), pumpingLevelFt: 120, drilledYear: 1998 }],
  },
  {
    name: 'Abbott Dairy',
    site: { address: '2210 County Rd 9', accessNotes: 'Check in at the milk house.' },
    wells: [
      buildWell('Barn well', 420, 110, 45),
      buildWell('House well', 260, 95, 12),
      buildWell('North pasture', 380, 140, 20),
    ],
  },
  {
    name: 'Marisol Acosta',
    site: { address: '58 Juniper Way' },
    wells: [buildWell('House well', 310, 140, 9)],
  },
  {
    name: 'Alder Hills HOA',
    site: { address: '1 Clubhouse Dr' },
    wells: [buildWell('Irrigation well', 620, 210, 60), buildWell('Pool well', 400, 190, 18)],
  },
  {
    name: 'Tom Baker',
    site: { address: '771 Old Stage Rd' },
    wells: [buildWell('House well', 180, 44, 20)],
  },
  { name: 'Lee Brandt', site: { address: '903 Alder Ct' }, wells: [{ name: 'House well' }] },
  {
    name: 'Briar Nursery',
    site: { address: '40 Orchard Spur' },
    wells: [buildWell('Greenhouse well', 350, 80, 35), buildWell('Field well', 500, 120, 70)],
  },
  {
    name: 'Jo Burke',
    site: { address: '12 Heron Cove' },
    wells: [buildWell('Cabin well', 140, 28, 7)],
  },
  {
    name: 'Priya Nair',
    site: { address: '2665 Fitzhugh Rd' },
    wells: [buildWell('House well', 460, 255, 11)],
  },
  {
    name: 'Ortega Farms',
    site: { address: '77 Mill Pond Ln' },
    wells: [buildWell('Stock well', 300, 75, 25)],
  },
  {
    name: 'Rosa Peña',
    site: { address: '318 Bell Springs Rd' },
    wells: [buildWell('House well', 520, 305, 10)],
  },
  { name: 'St. Martin’s Church', site: { address: '230 Post Oak Dr' }, wells: [] },
];

export async function seedCustomers({ services, actors }: SeedContext): Promise<DemoWell[]> {
  const mutations: Mutation[] = [];
  const demoWells: DemoWell[] = [];
  for (const [index, { site, wells, ...customer }] of demoCustomers.entries()) {
    const customerId = randomUUID();
    const siteId = randomUUID();
    const phone = `(512) 555-01${42 + index}`;
    const email = `${customer.name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z]/g, '')}@example.com`;
    mutations.push(
      { type: 'createCustomer', input: { id: customerId, phone, email, ...customer } },
      { type: 'createSite', input: { id: siteId, customerId, ...site } },
    );
    for (const well of wells) {
      const wellId = randomUUID();
      mutations.push({ type: 'createWell', input: { id: wellId, siteId, ...well } });
      demoWells.push({ customerName: customer.name, customerId, siteId, wellId });
    }
  }
  await applySeedMutations(services, actors.office, mutations);
  return demoWells;
}

/** Returns the first well of the demo customer named `customerName`. */
export function getDemoWell(wells: DemoWell[], customerName: string): DemoWell {
  const well = wells.find(candidate => candidate.customerName === customerName);
  if (!well) {
    throw new Error(`No demo well has customerName "${customerName}"`);
  }
  return well;
}
