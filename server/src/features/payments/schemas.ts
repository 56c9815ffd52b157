import type { PaymentRecords } from '@domain/payments/records';
import type { RecordTables } from '../../records/recordTable';

export const paymentTables: RecordTables<PaymentRecords> = {};
