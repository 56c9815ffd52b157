import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedCount, selectRejectedCount } from '../../store/outbox/selectors';
import { selectSyncProblem, syncRequested } from '../../store/sync/slice';
import { QueuedChanges } from './QueuedChanges';
import { RejectedChanges } from './RejectedChanges';

export function Sync(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectSyncProblem);
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const queuedCount = useAppSelector(selectQueuedCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  return (
    <ScreenLayout title={t('sync.title')} subtitle={t('sync.subtitle')} body="refresh">
      {problem && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t(`sync.failures.${problem}`)} />
      )}
      {rejectedCount > 0 && <RejectedChanges />}
      {queuedCount > 0 && <QueuedChanges />}
      {queuedCount + rejectedCount === 0 && (
        <ListPlaceholder
          icon="cloud-done-outline"
          title={t('sync.upToDate')}
          message={t('sync.upToDateMessage')}
        />
      )}
      <ActionButton
        title={t('sync.syncNow')}
        icon="sync-outline"
        variant="secondary"
        isLoading={isSyncing}
        onPress={() => dispatch(syncRequested())}
      />
    </ScreenLayout>
  );
}
