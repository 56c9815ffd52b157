import type { JobFields } from '@domain/jobs/records';
import type { LineFields } from '@domain/lines';

export interface DemoJob {
  customerName: string;
  fields: { title: string } & Partial<JobFields>;
  /** Days from today. Omitted for a job that has no date yet. */
  dayOffset?: number;
  /** The technician whose crew has the job. */
  technician?: 'firstTech' | 'secondTech';
  progress?: 'started' | 'completed';
  note?: string;
  lines?: LineFields[];
}

const serviceCall = {
  desc: 'Service call',
  qty: 1,
  unit: 'each',
  unitCents: 12_500,
  taxable: false,
};
const labor = { desc: 'Pull and set labor', qty: 3, unit: 'hr', unitCents: 16_250, taxable: false };

function buildPartLine(desc: string, unitCents: number): LineFields {
  return { desc, qty: 1, unit: 'each', unitCents, taxable: true };
}

const pastJobs: DemoJob[] = [
  {
    customerName: 'Dana Whitfield',
    fields: { title: 'Annual checkup' },
    dayOffset: -400,
    technician: 'firstTech',
    progress: 'completed',
    note: 'Motor draws 8.9 A, a little high. Told Dana to plan for a new pump.',
    lines: [serviceCall],
  },
  {
    customerName: 'Abbott Dairy',
    fields: { title: 'Replace barn well pump' },
    dayOffset: -45,
    technician: 'secondTech',
    progress: 'completed',
    lines: [labor, buildPartLine('Submersible pump, 1.5 hp', 168_500)],
  },
  {
    customerName: 'Briar Nursery',
    fields: { title: 'Low pressure in the greenhouse' },
    dayOffset: -3,
    technician: 'secondTech',
    progress: 'completed',
    note: 'Tank was waterlogged. Replaced it and set the air charge to 38 psi.',
    lines: [serviceCall, buildPartLine('Pressure tank, 44 gal', 68_000)],
  },
  {
    customerName: 'Jo Burke',
    fields: { title: 'Repair frozen pitless adapter' },
    dayOffset: -1,
    technician: 'secondTech',
    progress: 'started',
    note: 'Dug out and capped. Waiting on the adapter from the supply house.',
  },
];

const todayJobs: DemoJob[] = [
  {
    customerName: 'Marisol Acosta',
    fields: { title: 'Replace pressure switch' },
    dayOffset: 0,
    technician: 'firstTech',
    progress: 'completed',
    lines: [serviceCall, buildPartLine('Pressure switch, 40/60', 4_800)],
  },
  {
    customerName: 'Dana Whitfield',
    fields: {
      title: 'No water, pull pump',
      description: 'No water since last night. The breaker trips as soon as it is reset.',
      isEmergency: true,
    },
    dayOffset: 0,
    technician: 'firstTech',
    progress: 'started',
    note: 'Motor windings read open. Pulling the pump.',
    lines: [labor, buildPartLine('Submersible pump, 1 hp', 134_000)],
  },
  {
    customerName: 'Ortega Farms',
    fields: { title: 'Replace pressure tank', arrivalStart: '13:00', arrivalEnd: '15:00' },
    dayOffset: 0,
    technician: 'firstTech',
  },
  {
    customerName: 'Lee Brandt',
    fields: { title: 'Flow test for home sale', description: 'The buyer needs the report.' },
    dayOffset: 0,
    technician: 'firstTech',
  },
  {
    customerName: 'Abbott Dairy',
    fields: { title: 'Check booster pump', arrivalStart: '08:00', arrivalEnd: '10:00' },
    dayOffset: 0,
    technician: 'secondTech',
  },
  {
    customerName: 'Alder Hills HOA',
    fields: { title: 'Drive fault on irrigation well' },
    dayOffset: 0,
    technician: 'secondTech',
  },
];

const upcomingJobs: DemoJob[] = [
  {
    customerName: 'Tom Baker',
    fields: { title: 'Annual checkup', arrivalStart: '09:00', arrivalEnd: '11:00' },
    dayOffset: 1,
    technician: 'firstTech',
  },
  {
    customerName: 'Rosa Peña',
    fields: { title: 'Lower the pump 40 ft' },
    dayOffset: 2,
    technician: 'secondTech',
  },
  {
    customerName: 'Briar Nursery',
    fields: { title: 'Install constant pressure system' },
    dayOffset: 3,
    technician: 'firstTech',
  },
  { customerName: 'Alder Hills HOA', fields: { title: 'Chlorinate the well' }, dayOffset: 4 },
  { customerName: 'Tom Baker', fields: { title: 'Replace cracked well cap' } },
];

export const demoJobs = [...pastJobs, ...todayJobs, ...upcomingJobs];

export const demoServiceRequests = [
  {
    customerName: 'Priya Nair',
    message: 'Pump runs all the time, even with every tap closed.',
    isNoWater: false,
    ageMinutes: 18,
  },
  {
    customerName: 'Rosa Peña',
    message: 'Nothing at the kitchen tap this morning. The gauge reads zero.',
    isNoWater: true,
    ageMinutes: 95,
  },
];
