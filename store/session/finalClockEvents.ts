import type { QueuedClockEvent } from '../../domain/kiosk/roster';
import { createApiClient } from '../../services/apiClient';
import { getPermanentRefusal } from '../../services/apiError';
import { splitIntoBatches } from '../kiosk/eventQueue';
import type { OutboxEntry } from '../outbox/entries';
import type { AppThunk } from '../types';

function listUnsentClockEvents(outbox: OutboxEntry[]): Omit<QueuedClockEvent, 'memberId'>[] {
  return outbox.flatMap(entry => {
    if (entry.status !== 'queued' || (entry.type !== 'clockIn' && entry.type !== 'clockOut')) {
      return [];
    }
    const direction = entry.type === 'clockIn' ? 'in' : 'out';
    return [{ id: entry.id, shiftId: entry.input.id, direction, at: entry.input.at }];
  });
}

/** Resolves `true` when the server has accepted or refused every unsent clock event. */
export function sendFinalClockEvents(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { platform, token, signal }) => {
    // A client of its own, because a 401 on the store's would start this again without end.
    const api = createApiClient({
      baseUrl: platform.apiUrl,
      token,
      signal,
      onSessionEnded: () => undefined,
    });
    const unsentEvents = listUnsentClockEvents(getState().replica.outbox);
    for (const events of splitIntoBatches(unsentEvents)) {
      try {
        await api.post('/clock-events/final', { body: { events } });
      } catch (error) {
        if (!getPermanentRefusal(error)) {
          return false;
        }
      }
    }
    // The member can have clocked in or out during the request.
    return listUnsentClockEvents(getState().replica.outbox).length === unsentEvents.length;
  };
}
