import type { AccountingRecords } from '@domain/accounting/records';
import type { RecordTables } from '../../records/recordTable';

export const accountingTables: RecordTables<AccountingRecords> = {};
