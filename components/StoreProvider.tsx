import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useOpenedStore } from '../hooks/useOpenedStore';
import type { AppPlatform } from '../platform/appPlatform';
import { readThemePreference } from '../store/preferences/themePreference';
import { ThemeSelectionContext } from './AppThemeProvider';
import { LaunchView } from './LaunchView';

interface StoreProviderProps {
  platform: AppPlatform;
  children: ReactNode;
}

/** Unmounts `children` between sessions, so that no screen outlives its user. */
export function StoreProvider({ platform, children }: StoreProviderProps): ReactElement {
  const store = useOpenedStore(platform);
  const { setPreference } = useContext(ThemeSelectionContext);

  // The theme is provided above the store, for the launch and crash screens, but is kept in it.
  useLayoutEffect(() => {
    if (store) {
      setPreference(store.dispatch(readThemePreference()));
    }
  }, [store, setPreference]);

  return store ? <Provider store={store}>{children}</Provider> : <LaunchView />;
}
