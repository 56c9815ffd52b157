import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from './types';

/** Resolves when `condition` holds or after `timeoutMs`, whichever comes first. */
export function waitUntil(
  condition: (state: RootState) => boolean,
  timeoutMs: number,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (condition(getState())) {
        resolve();
        return;
      }
      const timer = setTimeout(stopWaiting, timeoutMs);
      // The listener middleware returns this function, which the type of `dispatch` does not know.
      const unsubscribe = dispatch(
        addListener({ predicate: () => condition(getState()), effect: stopWaiting }),
      ) as unknown as UnsubscribeListener;

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
}
