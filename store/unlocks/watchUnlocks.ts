import { addListener } from '@reduxjs/toolkit';
import { getPermanentRefusal } from '../../services/apiError';
import { removeLockedCurves } from '../catalog/actions';
import { createSerialRunner } from '../sync/serialRunner';
import { syncRequested, syncSucceeded } from '../sync/slice';
import type { AppThunk } from '../types';
import { receiptsInvalidated, refreshPurchases } from './actions';

const checkIntervalMs = 15 * 60 * 1000;

/**
 * Re-reads the store's receipts after the first sync of each launch, and every `checkIntervalMs`
 * from then on. Removes the curves of expired brands, which needs no connection.
 */
export function watchUnlocks(): AppThunk {
  return (dispatch, _getState, { signal }) => {
    let nextCheckAtMs = 0;

    // It always resolves `true`, because the next sync is the retry.
    const requestCheck = createSerialRunner(async () => {
      if (Date.now() >= nextCheckAtMs) {
        nextCheckAtMs = Date.now() + checkIntervalMs;
        await dispatch(refreshPurchases()).catch(error => {
          if (!getPermanentRefusal(error)) {
            nextCheckAtMs = 0;
          }
        });
      }
      return true;
    }, signal);

    dispatch(addListener({ actionCreator: syncSucceeded, effect: requestCheck }));
    dispatch(
      addListener({
        actionCreator: receiptsInvalidated,
        effect() {
          nextCheckAtMs = 0;
        },
      }),
    );
    dispatch(
      addListener({ actionCreator: syncRequested, effect: () => dispatch(removeLockedCurves()) }),
    );
    dispatch(removeLockedCurves());
  };
}
