import type { KioskRoster } from '../../domain/kiosk/roster';
import { hasPermission } from '../../domain/permissions';
import { readJson, writeJson } from '../jsonStorage';
import { selectActor } from '../session/selectors';
import { checkStorageFormat } from '../storageFormat';
import { trackSync } from '../sync/runSync';
import { syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { waitUntil } from '../waitUntil';
import { appendSentEvents, readEvents, removeEvents, splitIntoBatches } from './eventQueue';
import { kioskChanged } from './slice';

const rosterKey = 'roster';

export function loadKiosk(): AppThunk {
  return (dispatch, _getState, { storage }) => {
    checkStorageFormat(storage);
    const roster = readJson<KioskRoster>(storage, rosterKey) ?? null;
    dispatch(kioskChanged({ roster, events: dispatch(readEvents()) }));
  };
}

/** Sends the queued events and refreshes the roster. Resolves `false` to be retried. */
export function syncKiosk(): AppThunk<Promise<boolean>> {
  return trackSync(async (dispatch, _getState, { api, storage }) => {
    const batches = splitIntoBatches(dispatch(readEvents()));
    for (const events of batches.length > 0 ? batches : [[]]) {
      const { recordedIds, roster } = await api.post('/kiosk/sync', { body: { events } });
      // The queue is written last, so that a crash can repeat an event and never lose it.
      writeJson(storage, rosterKey, roster);
      appendSentEvents(
        storage,
        events.filter(event => recordedIds.includes(event.id)),
      );
      dispatch(kioskChanged({ roster, events: dispatch(removeEvents(recordedIds)) }));
    }
  });
}

/** Resolves when a sync has succeeded or failed, or after `timeoutMs`. */
export function refreshKiosk(timeoutMs: number): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(syncRequested());
    return dispatch(waitUntil(state => !state.sync.isSyncing, timeoutMs));
  };
}

/** Sends, as a member, the events that a revoked kiosk of the same company left on this device. */
export function sendRecoveredEvents(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    if (!hasPermission(selectActor(getState()).role, 'time.manage')) {
      return true;
    }
    try {
      for (const events of splitIntoBatches(dispatch(readEvents()))) {
        const { recordedIds } = await api.post('/clock-events/recovered', { body: { events } });
        dispatch(removeEvents(recordedIds));
      }
      return true;
    } catch {
      return false;
    }
  };
}
