import type { VisibilityTable } from '../visibility';

export type BillingRecords = Record<never, never>;

export const billingVisibility: VisibilityTable<BillingRecords> = {};
