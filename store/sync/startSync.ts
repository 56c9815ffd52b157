import { addListener } from '@reduxjs/toolkit';
import type { AppThunk } from '../types';
import { createSerialRunner } from './serialRunner';
import { connectivityChanged, syncRequested } from './slice';

const pollIntervalMs = 60_000;

/**
 * Runs `tasks` at each sync request until the store is closed. Each has its own runner, so that a
 * slow photo never holds back a mutation.
 */
export function startSync(tasks: AppThunk<Promise<boolean>>[]): AppThunk {
  return (dispatch, _getState, { platform, signal }) => {
    const runners = tasks.map(task => createSerialRunner(() => dispatch(task), signal));
    dispatch(
      addListener({
        actionCreator: syncRequested,
        effect: () => runners.forEach(requestRun => requestRun()),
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
