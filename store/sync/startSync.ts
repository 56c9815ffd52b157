import { addListener } from '@reduxjs/toolkit';
import type { AppThunk } from '../types';
import { sendUploads } from '../uploads/actions';
import { runSync } from './runSync';
import { createSerialRunner } from './serialRunner';
import { connectivityChanged, syncRequested } from './slice';

const pollIntervalMs = 60_000;

/** Keeps the store in sync until it is closed. */
export function startSync(): AppThunk {
  return (dispatch, _getState, { platform, signal }) => {
    // Files have their own runner, so that a slow photo never holds back a mutation.
    const requestSync = createSerialRunner(() => dispatch(runSync()), signal);
    const requestUploads = createSerialRunner(() => dispatch(sendUploads()), signal);
    dispatch(
      addListener({
        actionCreator: syncRequested,
        effect() {
          requestSync();
          requestUploads();
        },
      }),
    );

    const pollTimer = setInterval(() => dispatch(syncRequested()), pollIntervalMs);
    const unsubscribe = platform.connectivity.subscribe(isConnected => {
      dispatch(connectivityChanged(isConnected));
      if (isConnected) {
        dispatch(syncRequested());
      }
    });
    signal.addEventListener('abort', () => {
      clearInterval(pollTimer);
      unsubscribe();
    });
  };
}
