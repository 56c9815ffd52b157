import { addListener, isAnyOf } from '@reduxjs/toolkit';
import type { PushMessage } from '../../domain/crews/pushMessage';
import type { NotificationFeed, Push } from '../../platform/push';
import { createApiClient, type ApiClient } from '../../services/apiClient';
import { readCursor } from '../records/recordLog';
import type { AppThunk } from '../types';
import { createSerialRunner } from './serialRunner';
import { syncFailed, syncRequested, syncSucceeded } from './slice';

/** The server answers a long poll after at most 25 s. */
const pollTimeoutMs = 35_000;

/** Requests a sync, and resolves whether the next one to finish succeeded. */
function syncAndWait(): AppThunk<Promise<boolean>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addListener({
          matcher: isAnyOf(syncSucceeded, syncFailed),
          effect(action, { unsubscribe }) {
            unsubscribe();
            resolve(syncSucceeded.match(action));
          },
        }),
      );
      dispatch(syncRequested());
    });
}

/** Keeps one long poll open until `signal` aborts, and syncs whenever it reports a change. */
function pollForChanges(api: ApiClient, signal: AbortSignal, onSynced: () => void): AppThunk {
  return (dispatch, _getState, { storage }) => {
    // Advanced only here, so that a change pulled by another sync still reaches `onSynced`.
    let since = readCursor(storage) ?? '';
    const requestPoll = createSerialRunner(async () => {
      const result = await api
        .get('/sync/wait', { query: { since }, timeout: pollTimeoutMs })
        .catch(() => null);
      if (!result) {
        return false;
      }
      if (result.hasChanges) {
        if (!(await dispatch(syncAndWait()))) {
          return false;
        }
        since = readCursor(storage) ?? '';
        onSynced();
      }
      requestPoll();
      return true;
    }, signal);
    requestPoll();
  };
}

async function registerPush(push: Push, feed: NotificationFeed, api: ApiClient): Promise<void> {
  try {
    await api.put('/push-token', { body: { token: await push.register(feed) } });
  } catch {
    // The app works without push, and registers again when it next enters the foreground.
  }
}

/** Receives teammates' changes and push messages. Returns the function that stops both. */
export function startLiveUpdates(onMessage: (message: PushMessage) => void): AppThunk<() => void> {
  return (dispatch, _getState, { platform, token, signal: storeSignal }) => {
    const lifetime = new AbortController();
    const api = createApiClient({
      baseUrl: platform.apiUrl,
      token,
      signal: lifetime.signal,
      // The sync meets the same 401, and returns to sign-in.
      onSessionEnded: () => dispatch(syncRequested()),
    });
    const feedListeners: (() => void)[] = [];
    const feed: NotificationFeed = {
      id: platform.generateId(),
      takeMessages: () => api.post('/notifications/take', {}),
      onChange: listener => feedListeners.push(listener),
    };
    const unsubscribe = platform.push.onMessage(onMessage);

    function stopLiveUpdates(): void {
      lifetime.abort();
      unsubscribe();
      storeSignal.removeEventListener('abort', stopLiveUpdates);
    }
    storeSignal.addEventListener('abort', stopLiveUpdates);

    dispatch(pollForChanges(api, lifetime.signal, () => feedListeners.forEach(notify => notify())));
    registerPush(platform.push, feed, api);
    return stopLiveUpdates;
  };
}
