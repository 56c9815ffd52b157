import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ApiClient } from '../services/apiClient';
import { useApi } from '../store/hooks';
import { formatError } from '../utils/errorText';

interface FocusedRequest<Data> {
  data: Data | null;
  errorText: string | null;
  reload(): void;
}

/**
 * Calls `load` each time the screen gains focus, so that it shows a change made on the next
 * screen. `load` must keep its identity between renders.
 */
export function useFocusedRequest<Data>(
  load: (api: ApiClient) => Promise<Data>,
): FocusedRequest<Data> {
  const api = useApi();
  const [data, setData] = useState<Data | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const reload = useCallback(() => {
    setErrorText(null);
    load(api).then(setData, error => setErrorText(formatError(error)));
  }, [api, load]);
  useFocusEffect(reload);
  return { data, errorText, reload };
}
