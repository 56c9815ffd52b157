import type { CalendarDate } from '../calendar';
import type { VisibilityTable } from '../visibility';

export const readingQuantities = [
  'staticLevelFt',
  'pumpingLevelFt',
  'flowGpm',
  'amps',
  'volts',
  'insulationMegohms',
] as const;
export type ReadingQuantity = (typeof readingQuantities)[number];

/** Levels are feet below the ground. `null` means not measured. */
export interface WellReadingFields extends Record<ReadingQuantity, number | null> {
  date: CalendarDate;
  notes: string;
}

export interface WellReading extends WellReadingFields {
  id: string;
  wellId: string;
  /** Orders the readings of one date. */
  createdAt: string;
}

export interface FlowTest {
  id: string;
  wellId: string;
  testedById: string;
  staticLevelFt: number;
  notes: string;
  startedAt: string;
  pumpStoppedAt: string | null;
  finishedAt: string | null;
}

export const flowTestPhases = ['pumping', 'recovery'] as const;
export type FlowTestPhase = (typeof flowTestPhases)[number];

export interface FlowMeasurementFields {
  /** Counted from the start of the measurement's phase. */
  elapsedMinutes: number;
  levelFt: number;
  /** Always `null` in the recovery phase. */
  flowGpm: number | null;
}

export interface FlowMeasurement extends FlowMeasurementFields {
  id: string;
  flowTestId: string;
  phase: FlowTestPhase;
  /** Orders the measurements that have the same `elapsedMinutes`. */
  createdAt: string;
}

export interface WellTestRecords {
  wellReading: WellReading;
  flowTest: FlowTest;
  flowMeasurement: FlowMeasurement;
}

export const wellTestVisibility: VisibilityTable<WellTestRecords> = {
  wellReading: { permission: 'customers.read' },
  flowTest: { permission: 'customers.read' },
  flowMeasurement: { permission: 'customers.read' },
};
