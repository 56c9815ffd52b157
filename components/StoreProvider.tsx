import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useOpenedStore } from '../hooks/useOpenedStore';
import type { AppPlatform } from '../platform/appPlatform';
import { LaunchView } from './LaunchView';

interface StoreProviderProps {
  platform: AppPlatform;
  children: ReactNode;
}

/** Unmounts `children` between sessions, so that no screen outlives its user. */
export function StoreProvider({ platform, children }: StoreProviderProps): ReactElement {
  const store = useOpenedStore(platform);
  return store ? <Provider store={store}>{children}</Provider> : <LaunchView />;
}
