import type { VisibilityTable } from '../visibility';

/** One per company, with the company's ID. It is missing until the first connection. */
export interface AccountingConnection {
  id: string;
  isConnected: boolean;
  /** True from a member's request until the sync that it started has ended. */
  isSyncing: boolean;
  lastSyncedAt: string | null;
}

/** In dependency order. */
export const ledgerRecordTypes = ['customer', 'invoice', 'payment'] as const;
export type LedgerRecordType = (typeof ledgerRecordTypes)[number];

export const linkErrorCodes = [
  'unreachable',
  'duplicate_name',
  'duplicate_number',
  'refused',
  'dependency_failed',
] as const;
export type LinkErrorCode = (typeof linkErrorCodes)[number];

export const linkStatuses = ['synced', 'failed'] as const;

/** The state of one record in the accounting service. It has that record's ID. */
export interface AccountingLink {
  id: string;
  recordType: LedgerRecordType;
  status: (typeof linkStatuses)[number];
  /** The service's ID of the record. `null` until the service has confirmed it once. */
  acctRef: string | null;
  /** A hash of the last confirmed request body, so that an unchanged record is not sent again. */
  contentHash: string;
  /** Set exactly when `status` is `failed`. */
  errorCode: LinkErrorCode | null;
  /** The service's own explanation of a `refused` record. */
  errorDetail: string;
}

export interface AccountingRecords {
  accountingConnection: AccountingConnection;
  accountingLink: AccountingLink;
}

export const accountingVisibility: VisibilityTable<AccountingRecords> = {
  accountingConnection: { permission: 'accounting.manage' },
  accountingLink: { permission: 'accounting.manage' },
};
