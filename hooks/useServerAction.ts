import { useState } from 'react';
import type { ApiClient } from '../services/apiClient';
import { useApi, useAppDispatch } from '../store/hooks';
import { syncRequested } from '../store/sync/slice';
import { formatError } from '../utils/errorText';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

interface ServerAction {
  /** Reports the outcome in a toast, and syncs so that the screen shows it. */
  send(request: (api: ApiClient) => Promise<unknown>, successText: string): Promise<void>;
  isPending: boolean;
}

/** For a change that is never queued, such as of access, because it must take effect at once. */
export function useServerAction(): ServerAction {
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
