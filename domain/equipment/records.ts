import type { CalendarDate } from '../calendar';
import type { VisibilityTable } from '../visibility';

export const equipmentTypes = ['pump', 'motor', 'tank', 'control', 'wire', 'pipe'] as const;
export type EquipmentType = (typeof equipmentTypes)[number];

export const phases = ['single', 'three'] as const;
export type Phase = (typeof phases)[number];

/** American Wire Gauge, thinnest first. */
export const wireGauges = [
  '14',
  '12',
  '10',
  '8',
  '6',
  '4',
  '3',
  '2',
  '1',
  '1/0',
  '2/0',
  '3/0',
  '4/0',
] as const;
export type WireGauge = (typeof wireGauges)[number];

export const failureReasons = [
  'worn',
  'motor',
  'lightning',
  'sand',
  'dry_run',
  'leak',
  'corrosion',
  'other',
  'not_failed',
] as const;
export type FailureReason = (typeof failureReasons)[number];

/** `null` means unknown, or that the item's type does not have this rating. */
export interface EquipmentRatings {
  flowGpm: number | null;
  hp: number | null;
  volts: number | null;
  phase: Phase | null;
  settingDepthFt: number | null;
  gallons: number | null;
  wireGauge: WireGauge | null;
  pipeSizeIn: number | null;
  lengthFt: number | null;
}

export interface EquipmentFields extends EquipmentRatings {
  type: EquipmentType;
  make: string;
  model: string;
  serial: string;
  photoFileId: string | null;
}

/** Set by an install or a pull, and open to correction afterwards. */
export interface EquipmentHistory {
  installedAt: CalendarDate | null;
  /** The last day that the warranty covers. */
  warrantyEndsAt: CalendarDate | null;
  pulledAt: CalendarDate | null;
  failureReason: FailureReason | null;
}

export interface Equipment extends EquipmentFields, EquipmentHistory {
  id: string;
  wellId: string;
  /** `normalizeSerial(serial)`, stored so that the phone and PostgreSQL index the same value. */
  serialKey: string;
  status: 'installed' | 'pulled';
  /** `null` for an item that was already in the well. */
  installJobId: string | null;
  pullJobId: string | null;
}

export interface EquipmentRecords {
  equipment: Equipment;
}

export const equipmentVisibility: VisibilityTable<EquipmentRecords> = {
  equipment: { permission: 'customers.read' },
};
