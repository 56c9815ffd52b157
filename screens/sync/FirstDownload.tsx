import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { RetryNotice } from '../../components/RetryNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { formatNumber } from '../../domain/format';
import { usePalette } from '../../hooks/useThemedStyles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/actions';
import { selectSyncProblem, syncRequested } from '../../store/sync/slice';

export function FirstDownload(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const problem = useAppSelector(selectSyncProblem);
  const recordCount = useAppSelector(state => state.sync.downloadedRecordCount);
  return (
    <ScreenLayout
      icon="cloud-download-outline"
      title={t('sync.download.title')}
      subtitle={
        recordCount > 0
          ? t('sync.download.progress', { formattedCount: formatNumber(recordCount) })
          : undefined
      }
    >
      <ListPlaceholder
        icon="cloud-download-outline"
        title={t('sync.download.heading')}
        message={t('sync.download.message')}
      >
        {problem ? (
          <>
            <RetryNotice
              text={t(problem === 'device' ? 'sync.failures.device' : 'sync.download.failed')}
              onRetry={() => dispatch(syncRequested())}
            />
            <ActionButton
              title={t('auth.signOut')}
              variant="plain"
              onPress={() => dispatch(signOut())}
            />
          </>
        ) : (
          <ActivityIndicator
            size="large"
            color={palette.primary}
            aria-label={t('common.loading')}
          />
        )}
      </ListPlaceholder>
    </ScreenLayout>
  );
}
