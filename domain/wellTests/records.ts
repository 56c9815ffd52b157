import type { VisibilityTable } from '../visibility';

export type WellTestRecords = Record<never, never>;

export const wellTestVisibility: VisibilityTable<WellTestRecords> = {};
