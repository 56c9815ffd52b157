import {
  getLockoutMinutes,
  maxKioskPinAttempts,
  type PinFailures,
} from '../../domain/kiosk/pinAttempts';
import { hashPin } from '../appLock/hashes';
import { readJson, writeJson } from '../jsonStorage';
import type { AppThunk } from '../types';
import { selectKioskMember } from './slice';
import { refreshKiosk } from './sync';

/** Short, because a weak signal must not hold up the people in line. */
const refreshTimeoutMs = 2000;

export type PinResult =
  | { outcome: 'accepted' | 'noPin' }
  | { outcome: 'wrong'; remainingAttempts: number }
  | { outcome: 'lockedOut'; minutes: number };

/** Refreshes the roster first, so that a deactivation, a new PIN or a phone's clock-in counts. */
export function verifyKioskPin(memberId: string, pin: string): AppThunk<Promise<PinResult>> {
  return async (dispatch, getState, { storage }) => {
    await dispatch(refreshKiosk(refreshTimeoutMs));
    const storedPin = selectKioskMember(getState(), memberId)?.pin;
    if (!storedPin) {
      return { outcome: 'noPin' };
    }

    // Keyed by the salt, so that setting a new PIN ends a lockout.
    const failuresKey = `pin-failures.${storedPin.salt}`;
    const nowMs = Date.now();
    const previous = readJson<PinFailures>(storage, failuresKey) ?? { count: 0, lastFailedAtMs: 0 };
    const remainingMinutes = getLockoutMinutes(previous, nowMs);
    if (remainingMinutes > 0) {
      return { outcome: 'lockedOut', minutes: remainingMinutes };
    }

    // The attempt is stored before the comparison, so that killing the app cannot undo it.
    const failures = { count: previous.count + 1, lastFailedAtMs: nowMs };
    writeJson(storage, failuresKey, failures);
    if (hashPin(pin, storedPin.salt) === storedPin.hash) {
      storage.remove(failuresKey);
      return { outcome: 'accepted' };
    }
    return failures.count < maxKioskPinAttempts
      ? { outcome: 'wrong', remainingAttempts: maxKioskPinAttempts - failures.count }
      : { outcome: 'lockedOut', minutes: getLockoutMinutes(failures, nowMs) };
  };
}
