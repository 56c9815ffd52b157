import type { BillingRecords } from '@domain/billing/records';
import type { RecordTables } from '../../records/recordTable';

export const billingTables: RecordTables<BillingRecords> = {};
