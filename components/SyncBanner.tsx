import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectQueuedCount, selectRejectedCount } from '../store/outbox/selectors';
import { selectAppStage } from '../store/session/selectors';
import { selectSyncProblem } from '../store/sync/slice';
import { Notice } from './Notice';

/** Tells on every screen when work is waiting or was refused, and leads to the sync screen. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, params } = useRoute();
  const isCorrecting = params !== undefined && 'rejectedId' in params && Boolean(params.rejectedId);
  const isReady = useAppSelector(state => selectAppStage(state) === 'ready');
  const problem = useAppSelector(selectSyncProblem);
  const queuedCount = useAppSelector(selectQueuedCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const handlePress = (): void => navigation.navigate('Sync');

  if (!isReady || name === 'Sync') {
    return null;
  }
  if (rejectedCount > 0 && !isCorrecting) {
    const text = t('sync.rejectedCount', { count: rejectedCount });
    return (
      <Notice tone="error" text={text} trailingText={t('sync.review')} onPress={handlePress} />
    );
  }
  if (!problem) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      text={t(`sync.failures.${problem}`)}
      trailingText={queuedCount > 0 ? String(queuedCount) : undefined}
      onPress={handlePress}
    />
  );
}
