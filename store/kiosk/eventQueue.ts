import { maxClockEventsPerRequest, type QueuedClockEvent } from '../../domain/kiosk/roster';
import { readJson, writeJson } from '../jsonStorage';
import type { AppThunk, RootState } from '../types';

function selectQueueKey({ session }: RootState): string {
  return `kiosk-events.${session.kioskCompanyId ?? session.account?.membership?.companyId}`;
}

/** The queue is in the device's storage, so that it outlives a kiosk session that is revoked. */
export function readEvents(): AppThunk<QueuedClockEvent[]> {
  return (_dispatch, getState, { deviceStorage }) =>
    readJson<QueuedClockEvent[]>(deviceStorage, selectQueueKey(getState())) ?? [];
}

export function updateEvents(
  transform: (events: QueuedClockEvent[]) => QueuedClockEvent[],
): AppThunk<QueuedClockEvent[]> {
  return (dispatch, getState, { deviceStorage }) => {
    const events = transform(dispatch(readEvents()));
    writeJson(deviceStorage, selectQueueKey(getState()), events);
    return events;
  };
}

/** A refused event stays queued, and is sent again with each sync. */
export function removeEvents(recordedIds: string[]): AppThunk<QueuedClockEvent[]> {
  return updateEvents(events => events.filter(event => !recordedIds.includes(event.id)));
}

/** Splits `events` into requests, in order. No events give no batch. */
export function splitIntoBatches<Event>(events: Event[]): Event[][] {
  const batches: Event[][] = [];
  for (let start = 0; start < events.length; start += maxClockEventsPerRequest) {
    batches.push(events.slice(start, start + maxClockEventsPerRequest));
  }
  return batches;
}
