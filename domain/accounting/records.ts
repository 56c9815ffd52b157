import type { VisibilityTable } from '../visibility';

export type AccountingRecords = Record<never, never>;

export const accountingVisibility: VisibilityTable<AccountingRecords> = {};
