import type { RecordMap } from '@domain/records';
import { companyTables } from '../features/company/schemas';
import { customerTables } from '../features/customers/schemas';
import { pumpTables } from '../features/pumps/schemas';
import type { RecordTables } from './recordTable';

export const recordTables: RecordTables<RecordMap> = {
  ...companyTables,
  ...customerTables,
  ...pumpTables,
};
