import type { MechanicRecords } from '@domain/mechanics/records';
import type { RecordTables } from '../../records/recordTable';

export const mechanicTables: RecordTables<MechanicRecords> = {};
