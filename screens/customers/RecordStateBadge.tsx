import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import type { ArchivableProps } from './RecordActions';

/** Says that a record is archived, or else that it has changes that are not on the server. */
export function RecordStateBadge({ type, record }: ArchivableProps): ReactElement {
  const { t } = useTranslation();
  return record.archived ? (
    <StatusBadge label={t('customers.archive.badge')} />
  ) : (
    <RecordSyncBadge type={type} id={record.id} />
  );
}
