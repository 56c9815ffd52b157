import type { WellTestRecords } from '@domain/wellTests/records';
import type { RecordTables } from '../../records/recordTable';

export const wellTestTables: RecordTables<WellTestRecords> = {};
