import type { VisibilityTable } from '../visibility';

export type EquipmentRecords = Record<never, never>;

export const equipmentVisibility: VisibilityTable<EquipmentRecords> = {};
