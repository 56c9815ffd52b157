import { maxClockEventsPerRequest, type QueuedClockEvent } from '../../domain/kiosk/roster';
import type { KeyValueStorage } from '../../platform/storage';
import { readJson, writeJson } from '../jsonStorage';
import { historyRetentionMs } from '../outbox/outboxStorage';
import type { AppThunk, RootState } from '../types';

interface SentEvent {
  event: QueuedClockEvent;
  sentAtMs: number;
}

const sentEventsKey = 'sent-events';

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

function readSentEvents(storage: KeyValueStorage): SentEvent[] {
  return readJson<SentEvent[]>(storage, sentEventsKey) ?? [];
}

/** Keeps `events`, which the server has recorded, for `historyRetentionMs`. */
export function appendSentEvents(storage: KeyValueStorage, events: QueuedClockEvent[]): void {
  if (events.length > 0) {
    const nowMs = Date.now();
    writeJson(storage, sentEventsKey, [
      ...readSentEvents(storage).filter(({ sentAtMs }) => nowMs - sentAtMs <= historyRetentionMs),
      ...events.map(event => ({ event, sentAtMs: nowMs })),
    ]);
  }
}

/** Puts the sent events in front of the queue. The server ignores those that it still has. */
export function requeueSentEvents(): AppThunk {
  return (dispatch, _getState, { storage }) => {
    const sentEvents = readSentEvents(storage).map(({ event }) => event);
    dispatch(
      updateEvents(events => [
        ...new Map([...sentEvents, ...events].map(event => [event.id, event])).values(),
      ]),
    );
  };
}

/** Splits `events` into requests, in order. No events give no batch. */
export function splitIntoBatches<Event>(events: Event[]): Event[][] {
  const batches: Event[][] = [];
  for (let start = 0; start < events.length; start += maxClockEventsPerRequest) {
    batches.push(events.slice(start, start + maxClockEventsPerRequest));
  }
  return batches;
}
