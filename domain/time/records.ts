import type { VisibilityTable } from '../visibility';

export type TimeRecords = Record<never, never>;

export const timeVisibility: VisibilityTable<TimeRecords> = {};
