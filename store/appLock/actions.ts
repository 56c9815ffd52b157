import { maxPinAttempts } from '../../domain/appLock';
import type { BiometricPrompt } from '../../platform/biometrics';
import { expireSession } from '../session/actions';
import type { AppThunk } from '../types';
import { hashPin, hashToken } from './hashes';
import { appLockChanged } from './slice';
import { readLock, selectBiometricItemName, updateLock, writeLock } from './storedLock';

/** Starts locked, unless the member has just signed in with their password and second step. */
export function loadAppLock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { token }) => {
    const lock = getState().session.account?.membership ? await dispatch(readLock()) : null;
    if (!lock || !token) {
      dispatch(appLockChanged({ status: 'off' }));
      return;
    }
    const { remainingAttempts, usesBiometrics } = lock;
    const tokenHash = hashToken(token);
    if (tokenHash === lock.tokenHash) {
      dispatch(appLockChanged({ status: 'locked', remainingAttempts, usesBiometrics }));
    } else if (remainingAttempts === 0) {
      dispatch(appLockChanged({ status: 'needsNewPin' }));
    } else {
      await dispatch(writeLock({ ...lock, tokenHash, remainingAttempts: maxPinAttempts }));
      dispatch(appLockChanged({ status: 'unlocked', usesBiometrics }));
    }
  };
}

/** Turns the lock on, or replaces its PIN. */
export function savePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, token }) => {
    const salt = platform.generateId();
    await dispatch(
      writeLock({
        salt,
        pinHash: hashPin(pin, salt),
        remainingAttempts: maxPinAttempts,
        usesBiometrics: getState().appLock.usesBiometrics,
        tokenHash: hashToken(token ?? ''),
      }),
    );
    dispatch(appLockChanged({ status: 'unlocked', remainingAttempts: maxPinAttempts }));
  };
}

function unlockApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(updateLock(() => ({ remainingAttempts: maxPinAttempts })));
    dispatch(appLockChanged({ status: 'unlocked', remainingAttempts: maxPinAttempts }));
  };
}

/** Unlocks the app when `pin` is correct. The last wrong attempt locks it until a new sign-in. */
export function verifyPin(pin: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    // The attempt is stored before the comparison, so that killing the app cannot undo it.
    const lock = await dispatch(
      updateLock(stored => ({ remainingAttempts: Math.max(stored.remainingAttempts - 1, 0) })),
    );
    if (lock.remainingAttempts > 0 && hashPin(pin, lock.salt) === lock.pinHash) {
      await dispatch(unlockApp());
      return true;
    }
    const remainingAttempts = lock.remainingAttempts - 1;
    dispatch(
      appLockChanged(
        remainingAttempts > 0 ? { remainingAttempts } : { remainingAttempts: 0, status: 'locked' },
      ),
    );
    return false;
  };
}

export function unlockWithBiometrics(prompt: BiometricPrompt): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const { usesBiometrics, remainingAttempts } = getState().appLock;
    const itemName = selectBiometricItemName(getState());
    const isAllowed = usesBiometrics && remainingAttempts > 0;
    if (isAllowed && (await platform.biometrics.verify(itemName, prompt))) {
      await dispatch(unlockApp());
    }
  };
}

/** Resolves `false`, and changes nothing, when the biometric check does not pass. */
export function enableBiometrics(prompt: BiometricPrompt): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { platform }) => {
    if (!(await platform.biometrics.register(selectBiometricItemName(getState()), prompt))) {
      return false;
    }
    await dispatch(updateLock(() => ({ usesBiometrics: true })));
    dispatch(appLockChanged({ usesBiometrics: true }));
    return true;
  };
}

export function disableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    await dispatch(updateLock(() => ({ usesBiometrics: false })));
    dispatch(appLockChanged({ usesBiometrics: false }));
    await platform.biometrics.unregister(selectBiometricItemName(getState()));
  };
}

/**
 * Returns to sign-in and keeps the member's records and outbox. The lock is exhausted, not
 * deleted, so that a crash before the session is cleared leaves the app locked.
 */
export function startPinRecovery(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(updateLock(() => ({ remainingAttempts: 0 })));
    await dispatch(expireSession(null));
  };
}
