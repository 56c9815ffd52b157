import type { TeamRecords } from '@domain/team/records';
import type { RecordTables } from '../../records/recordTable';

export const teamTables: RecordTables<TeamRecords> = {};
