import type { HomeownerRecords } from '@domain/homeowners/records';
import type { RecordTables } from '../../records/recordTable';

export const homeownerTables: RecordTables<HomeownerRecords> = {};
