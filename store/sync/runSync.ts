import { ApiError, isUnreachable } from '../../services/apiError';
import { refreshCatalog } from '../catalog/actions';
import type { AppThunk } from '../types';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { syncFailed, syncStarted, syncSucceeded, type SyncFailure } from './slice';

function classifyFailure(error: unknown): SyncFailure {
  if (isUnreachable(error)) {
    return 'unreachable';
  }
  return error instanceof ApiError ? 'server' : 'device';
}

/** Runs `sync` and reports its progress. Resolves `false` on a failure, which discards nothing. */
export function trackSync(sync: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(syncStarted());
    try {
      await dispatch(sync);
      dispatch(syncSucceeded(new Date().toISOString()));
      return true;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'device') {
        platform.crashReporter.reportError(error);
      }
      dispatch(syncFailed(failure));
      return false;
    }
  };
}

/** Pushes and pulls until nothing is queued. */
export function runSync(): AppThunk<Promise<boolean>> {
  return trackSync(async (dispatch, getState) => {
    do {
      await dispatch(pushOutbox());
      await dispatch(pullChanges());
    } while (getState().replica.outbox.some(entry => entry.status === 'queued'));
    await dispatch(refreshCatalog());
  });
}
