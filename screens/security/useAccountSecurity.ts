import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ApiSchemas } from '../../services/apiClient';
import { useApi } from '../../store/hooks';
import { formatError } from '../../utils/errorText';

interface AccountSecurityState {
  security: ApiSchemas['AccountSecurity'] | null;
  errorText: string | null;
  reload(): void;
}

/** Loads each time the screen gains focus, so that it shows a change made on the next screen. */
export function useAccountSecurity(): AccountSecurityState {
  const api = useApi();
  const [security, setSecurity] = useState<AccountSecurityState['security']>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const reload = useCallback(() => {
    setErrorText(null);
    api.get('/account/security', {}).then(setSecurity, error => setErrorText(formatError(error)));
  }, [api]);
  useFocusEffect(reload);
  return { security, errorText, reload };
}
