import type { TimeRecords } from '@domain/time/records';
import type { RecordTables } from '../../records/recordTable';

export const timeTables: RecordTables<TimeRecords> = {};
