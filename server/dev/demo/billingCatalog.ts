import type { LineFields } from '@domain/lines';

function buildPart(desc: string, unitCents: number, qty = 1, unit = 'each'): LineFields {
  return { desc, qty, unit, unitCents, taxable: true };
}

function buildService(desc: string, unitCents: number, qty = 1, unit = 'each'): LineFields {
  return { desc, qty, unit, unitCents, taxable: false };
}

const buildLabor = (hours: number): LineFields =>
  buildService('Pull and set labor', 16_250, hours, 'hr');

const serviceCall = buildService('Service call', 12_500);
const flowTest = [buildService('Flow test with report', 35_000)];
const switchRepair = [serviceCall, buildPart('Pressure switch, 40/60', 4_800)];
const tankReplacement = [buildPart('Pressure tank, 44 gal', 68_000), buildLabor(2)];
const pumpReplacement = [
  buildPart('Submersible pump, 1 hp', 134_000),
  buildPart('Drop pipe, 1″ PE', 170, 200, 'ft'),
  buildLabor(4),
];
const newSystem = [
  buildPart('Submersible pump, 1.5 hp', 168_500),
  buildPart('Constant pressure drive', 189_000),
  buildPart('Drop pipe, 1″ PE', 170, 380, 'ft'),
  buildPart('Pump wire, 12 AWG', 145, 400, 'ft'),
  buildLabor(8),
];

export interface DemoPayment {
  method: 'card' | 'ach' | 'cash' | 'check';
  /** The default is the invoice's total. */
  cents?: number;
  isPending?: boolean;
}

export interface DemoInvoice {
  customerName: string;
  ageDays: number;
  /** Omitted to invoice the customer's finished job. */
  lines?: LineFields[];
  outcome?: 'draft' | 'void';
  payment?: DemoPayment;
}

/** Oldest first, so that the numbers follow the dates. */
export const demoInvoices: DemoInvoice[] = [
  { customerName: 'Ortega Farms', ageDays: 160, lines: newSystem, payment: { method: 'check' } },
  { customerName: 'Jo Burke', ageDays: 142, lines: switchRepair, payment: { method: 'cash' } },
  { customerName: 'Priya Nair', ageDays: 126, lines: pumpReplacement, payment: { method: 'card' } },
  { customerName: 'Lee Brandt', ageDays: 113, lines: tankReplacement, payment: { method: 'ach' } },
  { customerName: 'Briar Nursery', ageDays: 95, lines: newSystem, payment: { method: 'ach' } },
  { customerName: 'Tom Baker', ageDays: 84, lines: flowTest, outcome: 'void' },
  { customerName: 'Rosa Peña', ageDays: 66, lines: pumpReplacement, payment: { method: 'card' } },
  { customerName: 'Alder Hills HOA', ageDays: 55, lines: newSystem, payment: { method: 'check' } },
  { customerName: 'Abbott Dairy', ageDays: 45 },
  { customerName: 'Marisol Acosta', ageDays: 33, lines: newSystem, payment: { method: 'ach' } },
  {
    customerName: 'Jo Burke',
    ageDays: 24,
    lines: tankReplacement,
    payment: { method: 'check', cents: 120_000 },
  },
  { customerName: 'Lee Brandt', ageDays: 18, lines: pumpReplacement, payment: { method: 'card' } },
  { customerName: 'Jo Burke', ageDays: 9, lines: flowTest },
  { customerName: 'Alder Hills HOA', ageDays: 8, lines: flowTest, outcome: 'draft' },
  { customerName: 'Tom Baker', ageDays: 6, lines: switchRepair, payment: { method: 'card' } },
  {
    customerName: 'Ortega Farms',
    ageDays: 4,
    lines: tankReplacement,
    payment: { method: 'ach', isPending: true },
  },
  {
    customerName: 'Dana Whitfield',
    ageDays: 2,
    lines: pumpReplacement,
    payment: { method: 'card', cents: 100_000 },
  },
];

export interface DemoQuote {
  customerName: string;
  title: string;
  ageDays: number;
  lines: LineFields[];
  depositCents?: number;
  outcome?: 'draft' | 'accepted' | 'declined';
}

export const demoQuotes: DemoQuote[] = [
  {
    customerName: 'Tom Baker',
    title: 'Constant pressure upgrade',
    ageDays: 88,
    lines: newSystem,
    outcome: 'declined',
  },
  {
    customerName: 'Rosa Peña',
    title: 'Replace pressure tank',
    ageDays: 52,
    lines: tankReplacement,
  },
  {
    customerName: 'Priya Nair',
    title: 'Constant pressure upgrade',
    ageDays: 7,
    lines: newSystem,
    depositCents: 320_000,
    outcome: 'accepted',
  },
  {
    customerName: 'Alder Hills HOA',
    title: 'Replace irrigation pump',
    ageDays: 3,
    lines: pumpReplacement,
    depositCents: 120_000,
  },
  {
    customerName: 'Marisol Acosta',
    title: 'Replace pressure tank',
    ageDays: 1,
    lines: tankReplacement,
    outcome: 'draft',
  },
];
