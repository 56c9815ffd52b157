import type { VisibilityTable } from '../visibility';

export type PaymentRecords = Record<never, never>;

export const paymentVisibility: VisibilityTable<PaymentRecords> = {};
