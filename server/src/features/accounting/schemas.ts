import {
  ledgerRecordTypes,
  linkErrorCodes,
  linkStatuses,
  type AccountingRecords,
} from '@domain/accounting/records';
import { z } from 'zod';
import { instantSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

const connectionSchema = z
  .object({
    id: z.uuid(),
    isConnected: z.boolean(),
    isSyncing: z.boolean(),
    lastSyncedAt: instantSchema.nullable(),
  })
  .meta({ id: 'AccountingConnection' });

const linkSchema = z
  .object({
    id: z.uuid(),
    recordType: z.enum(ledgerRecordTypes),
    status: z.enum(linkStatuses),
    acctRef: z.string().nullable(),
    contentHash: z.string(),
    errorCode: z.enum(linkErrorCodes).nullable(),
    errorDetail: z.string(),
  })
  .meta({ id: 'AccountingLink' });

export const accountingTables: RecordTables<AccountingRecords> = {
  accountingConnection: { tableName: 'accountingConnections', schema: connectionSchema },
  accountingLink: { tableName: 'accountingLinks', schema: linkSchema },
};
