import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { OverflowMenu } from '../../components/MenuSheet';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useRequest } from '../../hooks/useRequest';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { runSync } from '../../store/sync/runSync';
import { selectIsOffline } from '../../store/sync/slice';
import { useActiveConnection, useFailedLinks } from './failedLinks';
import { FailedRecords } from './FailedRecords';
import { SyncContents, SyncStateCard, type SyncState } from './SyncOverview';

const mainActionKeys = {
  disconnected: 'accounting.connect',
  syncing: 'accounting.badges.syncing',
  failed: 'accounting.retry',
  synced: 'accounting.syncNow',
} as const;

function useSyncState(): SyncState {
  const api = useApi();
  const connection = useActiveConnection();
  const hasFailures = useFailedLinks().length > 0;
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    // Without an answer the service is assumed to exist, and an action reports the actual error.
    api.get('/accounting/availability', {}).then(
      response => setIsAvailable(response.isAvailable),
      () => undefined,
    );
  }, [api]);

  if (!isAvailable) {
    return 'unavailable';
  }
  if (!connection) {
    return 'disconnected';
  }
  if (connection.isSyncing) {
    return 'syncing';
  }
  return hasFailures ? 'failed' : 'synced';
}

function AccountingScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const connection = useActiveConnection();
  const failedLinks = useFailedLinks();
  const state = useSyncState();
  const request = useRequest(async (sendRequest: () => Promise<void>) => {
    await sendRequest();
    await dispatch(runSync());
  });

  function startSync(): Promise<void> {
    return connection ? api.post('/accounting/sync', {}) : api.put('/accounting/connection', {});
  }

  const footer =
    state === 'unavailable' ? (
      <ActionButton
        title={t('accounting.export.link')}
        onPress={() => navigation.navigate('AccountingExport')}
      />
    ) : (
      <>
        {isOffline && (
          <Notice tone="warning" icon="cloud-offline-outline" text={t('accounting.offline')} />
        )}
        <ErrorNotice text={request.errorText} />
        <ActionButton
          title={t(mainActionKeys[state])}
          isLoading={request.isPending}
          isDisabled={isOffline || state === 'syncing'}
          onPress={() => request.run(startSync)}
        />
      </>
    );
  return (
    <ScreenLayout
      isSingleColumn
      title={t('accounting.title')}
      body="refresh"
      actions={
        <OverflowMenu
          title={t('accounting.title')}
          items={[
            connection !== undefined && {
              title: t('accounting.disconnect'),
              icon: 'unlink-outline',
              isDestructive: true,
              confirmation: {
                title: t('accounting.disconnectTitle'),
                message: t('accounting.disconnectMessage'),
              },
              onPress: () => request.run(() => api.delete('/accounting/connection', {})),
            },
          ]}
        />
      }
      footer={footer}
    >
      <SyncStateCard state={state} lastSyncedAt={connection?.lastSyncedAt} />
      {failedLinks.length > 0 && <FailedRecords links={failedLinks} />}
      {state !== 'unavailable' && <SyncContents isConnected={connection !== undefined} />}
    </ScreenLayout>
  );
}

export function Accounting(): ReactElement {
  const { t } = useTranslation();
  return usePermission('accounting.manage') ? (
    <AccountingScreen />
  ) : (
    <UnavailableScreen title={t('accounting.title')} reason="forbidden" />
  );
}
