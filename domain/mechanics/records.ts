import type { VisibilityTable } from '../visibility';

export type MechanicRecords = Record<never, never>;

export const mechanicVisibility: VisibilityTable<MechanicRecords> = {};
