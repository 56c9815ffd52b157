import type { RecordMap } from '@domain/records';
import { accountingTables } from '../features/accounting/schemas';
import { billingTables } from '../features/billing/schemas';
import { companyTables } from '../features/company/schemas';
import { crewTables } from '../features/crews/schemas';
import { customerTables } from '../features/customers/schemas';
import { equipmentTables } from '../features/equipment/schemas';
import { homeownerTables } from '../features/homeowners/schemas';
import { jobTables } from '../features/jobs/schemas';
import { mechanicTables } from '../features/mechanics/schemas';
import { paymentTables } from '../features/payments/schemas';
import { pumpTables } from '../features/pumps/schemas';
import { teamTables } from '../features/team/schemas';
import { timeTables } from '../features/time/schemas';
import { wellTestTables } from '../features/wellTests/schemas';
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
  ...paymentTables,
  ...timeTables,
  ...wellTestTables,
  ...homeownerTables,
  ...mechanicTables,
  ...accountingTables,
};
