import { useState } from 'react';
import type { ApiClient } from '../../services/apiClient';
import { useApi, useAppDispatch } from '../../store/hooks';
import { syncRequested } from '../../store/sync/slice';
import { formatError } from '../../utils/errorText';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';

interface TeamRequest {
  /** Reports the outcome in a toast, and syncs so that the screen shows it. */
  send(request: (api: ApiClient) => Promise<unknown>, successText: string): Promise<void>;
  isPending: boolean;
}

/** A change of access is never queued, because the owner must know that it has taken effect. */
export function useTeamRequest(): TeamRequest {
  const api = useApi();
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    async send(request, successText) {
      setIsPending(true);
      try {
        await request(api);
        showSuccessToast(successText);
      } catch (error) {
        showErrorToast(formatError(error));
      } finally {
        setIsPending(false);
        dispatch(syncRequested());
      }
    },
  };
}
