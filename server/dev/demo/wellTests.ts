import { randomUUID } from 'node:crypto';
import { addDays, addMonths } from '@domain/calendar';
import type { Mutation } from '@domain/mutations';
import { addMinutes } from '@domain/wellTests/flowTestTimer';
import type { FlowTestPhase } from '@domain/wellTests/records';
import { getDemoWell, type DemoWell } from './customers';
import { applySeedMutations, type SeedContext } from './seedContext';

// The newest levels equal those of the demo well, from which the demo sizing is made.
const readings = [
  {
    monthsAgo: 68,
    staticLevelFt: 51,
    pumpingLevelFt: 96,
    flowGpm: 12.4,
    amps: 8.1,
    volts: 238,
    insulationMegohms: 180,
  },
  {
    monthsAgo: 56,
    staticLevelFt: 53,
    pumpingLevelFt: 99,
    flowGpm: 12.2,
    amps: 8.2,
    volts: 240,
    insulationMegohms: 150,
  },
  {
    monthsAgo: 41,
    staticLevelFt: 60,
    pumpingLevelFt: 112,
    flowGpm: 11.5,
    amps: 8.2,
    volts: 236,
    insulationMegohms: 110,
    notes: 'Dry summer.',
  },
  {
    monthsAgo: 32,
    staticLevelFt: 56,
    pumpingLevelFt: 107,
    flowGpm: 11.6,
    amps: 8.5,
    volts: 239,
    insulationMegohms: 64,
  },
  {
    monthsAgo: 20,
    staticLevelFt: 59,
    pumpingLevelFt: 114,
    flowGpm: 11,
    amps: 8.9,
    volts: 237,
    insulationMegohms: 22,
  },
  {
    monthsAgo: 8,
    staticLevelFt: 62,
    pumpingLevelFt: 120,
    flowGpm: 10.4,
    amps: 9.4,
    volts: 238,
    insulationMegohms: 4.5,
    notes: 'Insulation is falling.',
  },
];

type MeasurementRow = [elapsedMinutes: number, levelFt: number, flowGpm?: number];

const measurementRows: Record<FlowTestPhase, MeasurementRow[]> = {
  pumping: [
    [2, 74, 11.8],
    [5, 86, 11.4],
    [10, 98.5, 11],
    [20, 109, 10.7],
    [30, 114, 10.5],
    [60, 118.5, 10.4],
    [90, 119.6, 10.4],
    [120, 120, 10.4],
  ],
  recovery: [
    [2, 106],
    [5, 93],
    [10, 80.5],
    [20, 70],
    [30, 66.2],
    [60, 63.5],
  ],
};

function buildMeasurements(flowTestId: string, phase: FlowTestPhase): Mutation[] {
  return measurementRows[phase].map(([elapsedMinutes, levelFt, flowGpm = null]) => ({
    type: 'createFlowMeasurement',
    input: { id: randomUUID(), flowTestId, phase, elapsedMinutes, levelFt, flowGpm },
  }));
}

export async function seedWellTests(
  { services, actors }: SeedContext,
  wells: DemoWell[],
): Promise<void> {
  const { wellId } = getDemoWell(wells, 'Dana Whitfield');
  const today = new Date().toISOString().slice(0, 10);
  await applySeedMutations(
    services,
    actors.firstTech,
    readings.map(({ monthsAgo, ...fields }) => ({
      type: 'createWellReading',
      input: { id: randomUUID(), wellId, date: addMonths(today, -monthsAgo), ...fields },
    })),
  );

  const id = randomUUID();
  const startedAt = `${addDays(today, -45)}T15:00:00.000Z`;
  const applyAtMinute = (minutes: number, mutations: Mutation[]): Promise<void> =>
    applySeedMutations(services, actors.firstTech, mutations, addMinutes(startedAt, minutes));
  const notes = 'Pumped from the hose bib at the tank. The water ran clear, with no sand.';
  await applyAtMinute(0, [
    { type: 'startFlowTest', input: { id, wellId, staticLevelFt: 62, notes } },
  ]);
  await applyAtMinute(120, [
    ...buildMeasurements(id, 'pumping'),
    { type: 'stopFlowTestPump', input: { id } },
  ]);
  await applyAtMinute(180, [
    ...buildMeasurements(id, 'recovery'),
    { type: 'finishFlowTest', input: { id } },
  ]);
}
