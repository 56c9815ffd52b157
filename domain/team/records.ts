import type { VisibilityTable } from '../visibility';

export type TeamRecords = Record<never, never>;

export const teamVisibility: VisibilityTable<TeamRecords> = {};
