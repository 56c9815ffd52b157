import type { RecordMap } from '@domain/records';
import { billingTables } from '../features/billing/schemas';
import { companyTables } from '../features/company/schemas';
import { crewTables } from '../features/crews/schemas';
import { customerTables } from '../features/customers/schemas';
import { equipmentTables } from '../features/equipment/schemas';
import { jobTables } from '../features/jobs/schemas';
import { pumpTables } from '../features/pumps/schemas';
import { teamTables } from '../features/team/schemas';
import type { RecordTables } from './recordTable';

export const recordTables: RecordTables<RecordMap> = {
  ...companyTables,
  ...customerTables,
  ...pumpTables,
  ...crewTables,
  ...jobTables,
  ...equipmentTables,
  ...teamTables,
  ...billingTables,
};
