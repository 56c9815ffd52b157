import { selectActor } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { appLockChanged } from './slice';

/** One member's app lock, as it is kept in the keychain. */
export interface StoredLock {
  salt: string;
  pinHash: string;
  remainingAttempts: number;
  usesBiometrics: boolean;
  /** Identifies the latest session, so that a new sign-in can be told from a cold start. */
  tokenHash: string;
}

function selectSecretName(state: RootState): string {
  return `app-lock.${selectActor(state).memberId}`;
}

export function selectBiometricItemName(state: RootState): string {
  return `${selectSecretName(state)}.biometrics`;
}

export function readLock(): AppThunk<Promise<StoredLock | null>> {
  return async (_dispatch, getState, { platform }) => {
    const secret = await platform.keychain.getSecret(selectSecretName(getState()));
    return secret === null ? null : (JSON.parse(secret) as StoredLock);
  };
}

export function writeLock(lock: StoredLock): AppThunk<Promise<void>> {
  return (_dispatch, getState, { platform }) =>
    platform.keychain.setSecret(selectSecretName(getState()), JSON.stringify(lock));
}

/** Resolves to the lock as it was before `getChanges` was applied. */
export function updateLock(
  getChanges: (lock: StoredLock) => Partial<StoredLock>,
): AppThunk<Promise<StoredLock>> {
  return async dispatch => {
    const lock = await dispatch(readLock());
    if (!lock) {
      throw new Error('The keychain has no app lock for this member');
    }
    await dispatch(writeLock({ ...lock, ...getChanges(lock) }));
    return lock;
  };
}

export function deleteLock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    await platform.biometrics.unregister(selectBiometricItemName(getState()));
    await platform.keychain.deleteSecret(selectSecretName(getState()));
    dispatch(appLockChanged({ status: 'off', usesBiometrics: false }));
  };
}
