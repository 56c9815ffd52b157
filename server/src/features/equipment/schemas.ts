import type { EquipmentRecords } from '@domain/equipment/records';
import type { RecordTables } from '../../records/recordTable';

export const equipmentTables: RecordTables<EquipmentRecords> = {};
