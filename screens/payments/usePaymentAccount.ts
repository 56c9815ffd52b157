import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useRequest, type RequestState } from '../../hooks/useRequest';
import type { ApiSchemas } from '../../services/apiClient';
import { useBillingSettings } from '../../store/billing/hooks';
import { useApi, useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline, syncRequested } from '../../store/sync/slice';

export type PaymentAccount = ApiSchemas['PaymentAccount'];

interface PaymentAccountState {
  /** `null` until the server first answers. Without an answer it has only the synced status. */
  account: PaymentAccount | null;
  refresh: RequestState<[]>;
}

/** Asks again when the owner comes back from the gateway's page, or the synced status changes. */
export function usePaymentAccount(): PaymentAccountState {
  const api = useApi();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { paymentStatus } = useBillingSettings();
  const [account, setAccount] = useState<PaymentAccount | null>(null);
  const refresh = useRequest(async () => {
    setAccount(await api.post('/payment-account/refresh', {}));
    dispatch(syncRequested());
  });
  const runRefresh = useEffectEvent(refresh.run);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    runRefresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        runRefresh();
      }
    });
    return () => subscription.remove();
  }, [isOffline, paymentStatus]);

  const syncedAccount = { status: paymentStatus, bankLabel: '', pendingReason: '' };
  return { account: account ?? (isOffline || refresh.errorText ? syncedAccount : null), refresh };
}
