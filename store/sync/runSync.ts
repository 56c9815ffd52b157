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

/** Pushes and pulls until nothing is queued. Resolves `false` on a failure, which discards nothing. */
export function runSync(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { platform }) => {
    dispatch(syncStarted());
    try {
      do {
        await dispatch(pushOutbox());
        await dispatch(pullChanges());
      } while (getState().replica.outbox.some(entry => entry.status === 'queued'));
      await dispatch(refreshCatalog());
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
