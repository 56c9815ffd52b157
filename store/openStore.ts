import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { AppPlatform } from '../platform/appPlatform';
import { createApiClient } from '../services/apiClient';
import { loadReplica } from './loadReplica';
import { rootReducer } from './rootReducer';
import { expireSession } from './session/actions';
import { readSession } from './session/sessionStorage';
import { startSync } from './sync/startSync';
import type { AppDispatch, RootState, StoreContext } from './types';
import { watchUnlocks } from './unlocks/watchUnlocks';

export type AppStore = Store<RootState> & { dispatch: AppDispatch; close(): void };

/**
 * Opens a store for the stored session. A store has one token and one member's storage for its
 * whole life, so one user's outbox cannot be sent as another. `onSessionChanged` opens the next.
 */
export async function openStore(
  platform: AppPlatform,
  onSessionChanged: () => void,
): Promise<AppStore> {
  const deviceStorage = await platform.openStorage('device');
  const { token, state: session } = await readSession(deviceStorage, platform.keychain);
  const memberId = session.account?.membership?.memberId;
  const lifetime = new AbortController();

  const context: StoreContext = {
    platform,
    token,
    deviceStorage,
    storage: await platform.openStorage(memberId ? `member-${memberId}` : 'no-member'),
    signal: lifetime.signal,
    api: createApiClient({
      baseUrl: platform.apiUrl,
      token,
      signal: lifetime.signal,
      onSessionEnded: error => store.dispatch(expireSession(error.body)),
    }),
    async restart(changeSession) {
      lifetime.abort();
      await changeSession().finally(onSessionChanged);
    },
  };

  const store: Omit<AppStore, 'close'> = configureStore({
    reducer: rootReducer,
    preloadedState: { session },
    // The two development checks would walk every record on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });

  if (memberId) {
    store.dispatch(loadReplica());
    store.dispatch(watchUnlocks());
    store.dispatch(startSync());
  }
  return { ...store, close: () => lifetime.abort() } as AppStore;
}
