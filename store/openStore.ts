import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { AppPlatform } from '../platform/appPlatform';
import { createApiClient } from '../services/apiClient';
import { loadKiosk, sendRecoveredEvents, syncKiosk } from './kiosk/sync';
import { loadReplica } from './loadReplica';
import { rootReducer } from './rootReducer';
import { expireSession } from './session/actions';
import { readSession, type SessionState } from './session/sessionStorage';
import { runSync } from './sync/runSync';
import { startSync } from './sync/startSync';
import type { AppDispatch, RootState, StoreContext } from './types';
import { watchUnlocks } from './unlocks/watchUnlocks';
import { sendUploads } from './uploads/actions';

export type AppStore = Store<RootState> & { dispatch: AppDispatch; close(): void };

function getStorageName({ account, kioskCompanyId }: SessionState): string {
  if (kioskCompanyId) {
    return `kiosk-${kioskCompanyId}`;
  }
  return account?.membership ? `member-${account.membership.memberId}` : 'no-member';
}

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
  const lifetime = new AbortController();

  const context: StoreContext = {
    platform,
    token,
    deviceStorage,
    storage: await platform.openStorage(getStorageName(session)),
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

  if (session.kioskCompanyId) {
    store.dispatch(loadKiosk());
    store.dispatch(startSync([syncKiosk()]));
  } else if (session.account?.membership) {
    store.dispatch(loadReplica());
    store.dispatch(watchUnlocks());
    store.dispatch(startSync([runSync(), sendUploads(), sendRecoveredEvents()]));
  }
  return { ...store, close: () => lifetime.abort() } as AppStore;
}
