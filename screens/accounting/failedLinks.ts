import type { AccountingConnection, AccountingLink } from '../../domain/accounting/records';
import { i18n } from '../../i18n';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';

/** `undefined` while the books are not connected, and for a role that may not see them. */
export function useActiveConnection(): AccountingConnection | undefined {
  const connection = useRecord('accountingConnection', useCompany().id);
  return connection?.isConnected ? connection : undefined;
}

/** Empty while the books are not connected, when there is nothing to retry. */
export function useFailedLinks(): AccountingLink[] {
  const links = useRecordsBy('accountingLink', 'status', 'failed');
  return useActiveConnection() ? links : [];
}

export function formatFailureReason({ errorCode, errorDetail }: AccountingLink): string {
  return errorCode ? i18n.t(`accounting.reasons.${errorCode}`, { detail: errorDetail }) : '';
}
