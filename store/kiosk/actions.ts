import { DomainError } from '../../domain/errors';
import {
  resolveOpenShift,
  type KioskMember,
  type QueuedClockEvent,
} from '../../domain/kiosk/roster';
import { requestTimeoutMs } from '../../services/apiClient';
import { selectQueuedCount, selectRejectedCount } from '../outbox/selectors';
import { eraseSession, logoutTimeoutMs, switchToKioskSession } from '../session/actions';
import { selectActor } from '../session/selectors';
import { selectSyncProblem, syncRequested } from '../sync/slice';
import type { AppThunk, RootState } from '../types';
import { waitUntil } from '../waitUntil';
import { updateEvents } from './eventQueue';
import { kioskChanged, selectKioskMember } from './slice';
import { refreshKiosk } from './sync';

const outboxTimeoutMs = 60_000;

function assertNothingUnsent(state: RootState): void {
  if (selectQueuedCount(state) + selectRejectedCount(state) > 0) {
    throw new DomainError('unsent_changes');
  }
}

/** Sends the member's changes and photos, and then replaces their session with a kiosk's. */
export function startKiosk(name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    dispatch(syncRequested());
    await dispatch(
      waitUntil(
        state =>
          selectQueuedCount(state) === 0 ||
          (!state.sync.isSyncing && selectSyncProblem(state) !== null),
        outboxTimeoutMs,
      ),
    );
    assertNothingUnsent(getState());
    const { token } = await api.post('/kiosks', { body: { name } });
    // The member can have left the screen and changed something during the request.
    assertNothingUnsent(getState());
    await dispatch(switchToKioskSession(token, selectActor(getState()).companyId));
  };
}

/** Clocks `member` out of their open shift, or in. Returns the event once it is stored. */
export function queueClockEvent(member: KioskMember): AppThunk<QueuedClockEvent> {
  return (dispatch, getState, { platform }) => {
    const openShift = resolveOpenShift(member, getState().kiosk.events);
    const event: QueuedClockEvent = {
      id: platform.generateId(),
      memberId: member.id,
      shiftId: openShift?.id ?? platform.generateId(),
      direction: openShift ? 'out' : 'in',
      at: new Date().toISOString(),
    };
    dispatch(kioskChanged({ events: dispatch(updateEvents(events => [...events, event])) }));
    dispatch(syncRequested());
    return event;
  };
}

/** Returns to sign-in, once the PIN of `ownerId` is verified. Throws while events cannot be sent. */
export function leaveKiosk(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    // Verifying the PIN refreshes the roster, which can reveal a change of role.
    if (!selectKioskMember(getState(), ownerId)?.isOwner) {
      throw new DomainError('forbidden');
    }
    if (getState().kiosk.events.length > 0) {
      await dispatch(refreshKiosk(requestTimeoutMs));
      const { kiosk, sync } = getState();
      if (kiosk.events.length > 0 && (sync.isSyncing || sync.failure !== null)) {
        throw new DomainError('unsent_clock_events');
      }
    }
    // Leaving works offline. The token is deleted either way, and the office can revoke it.
    await api.delete('/kiosk', { timeout: logoutTimeoutMs }).catch(() => undefined);
    await dispatch(eraseSession(null));
  };
}
