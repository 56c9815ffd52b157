import type { IconName } from '../../components/Icon';
import type { LedgerRecordType } from '../../domain/accounting/records';

export const recordIcons: Record<LedgerRecordType, IconName> = {
  customer: 'people-outline',
  invoice: 'receipt-outline',
  payment: 'cash-outline',
};
