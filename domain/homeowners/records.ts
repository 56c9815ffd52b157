import type { VisibilityTable } from '../visibility';

export type HomeownerRecords = Record<never, never>;

export const homeownerVisibility: VisibilityTable<HomeownerRecords> = {};
