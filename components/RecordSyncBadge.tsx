import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '../domain/records';
import { useAppSelector } from '../store/hooks';
import { selectRecordSyncState } from '../store/outbox/selectors';
import { selectSyncProblem } from '../store/sync/slice';
import { StatusBadge } from './StatusBadge';

interface RecordSyncBadgeProps {
  type: RecordType;
  id: string;
  /** Shown while there is nothing to mark. */
  fallback?: ReactElement | null;
}

/** Marks a record whose change was rejected, or is waiting because syncing fails. */
export function RecordSyncBadge({
  type,
  id,
  fallback = null,
}: RecordSyncBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const syncState = useAppSelector(state => selectRecordSyncState(state, type, id));
  const isStalled = useAppSelector(selectSyncProblem) !== null;
  if (syncState === 'rejected') {
    return <StatusBadge tone="error" label={t('sync.notSaved')} />;
  }
  return syncState === 'pending' && isStalled ? (
    <StatusBadge tone="warning" label={t('sync.unsent')} />
  ) : (
    fallback
  );
}
