import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { IconAction } from '../../components/IconAction';
import { LoadingRows } from '../../components/LoadingRows';
import { ErrorNotice, Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { BillingSettings } from '../../domain/billing/records';
import { useRequest } from '../../hooks/useRequest';
import { useApi, useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { openExternalUrl } from '../../utils/externalLinks';
import { AccountOverview } from './AccountOverview';
import { usePaymentAccount } from './usePaymentAccount';

function ConnectButton({ status }: { status: BillingSettings['paymentStatus'] }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const isOffline = useAppSelector(selectIsOffline);
  const canConnect = usePermission('paymentAccount.edit');
  const onboarding = useRequest(async () => {
    openExternalUrl((await api.post('/payment-account/onboarding', {})).url);
  });

  if (!canConnect) {
    return <Notice tone="neutral" text={t('payments.setup.ownerOnly')} />;
  }
  return (
    <>
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('payments.setup.offline')} />
      )}
      <ErrorNotice text={onboarding.errorText} />
      <ActionButton
        title={t(`payments.setup.actions.${status}`)}
        icon="open-outline"
        variant={status === 'ready' ? 'secondary' : 'primary'}
        isLoading={onboarding.isPending}
        isDisabled={isOffline}
        onPress={onboarding.run}
      />
    </>
  );
}

export function PaymentsSetup(): ReactElement {
  const { t } = useTranslation();
  const { account, refresh } = usePaymentAccount();
  const status = account?.status;
  return (
    <ScreenLayout
      isSingleColumn
      title={t('payments.setup.title')}
      actions={
        status === 'pending' && (
          <IconAction
            icon="refresh"
            variant="plain"
            label={t('payments.setup.checkAgain')}
            onPress={refresh.run}
          />
        )
      }
      footer={status && status !== 'not_available' && <ConnectButton status={status} />}
    >
      {refresh.errorText !== null && <RetryNotice text={refresh.errorText} onRetry={refresh.run} />}
      {account ? <AccountOverview account={account} /> : <LoadingRows />}
    </ScreenLayout>
  );
}
