import type { ErrorBody } from '../../domain/errors';
import type { AppThunk } from '../types';
import { clearSession, writeSession, type Account, type Session } from './sessionStorage';

export function startSession(session: Session): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { deviceStorage, platform, restart }) =>
    restart(() => writeSession(deviceStorage, platform.keychain, session));
}

/** Continues the session with a changed account, such as after creating or joining a company. */
export function replaceAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { token }) => {
    if (token) {
      await dispatch(startSession({ token, account }));
    }
  };
}

/** The server refused the token. The member's records and outbox stay for their next sign-in. */
export function expireSession(reason: ErrorBody | null): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { deviceStorage, platform, restart }) =>
    restart(() => clearSession(deviceStorage, platform.keychain, reason));
}

/** Erases the member's records, outbox and photos from the phone, and returns to sign-in. */
export function eraseSession(reason: ErrorBody | null): AppThunk<Promise<void>> {
  return (_dispatch, getState, { deviceStorage, storage, platform, restart }) =>
    restart(async () => {
      await clearSession(deviceStorage, platform.keychain, reason);
      getState().uploads.items.forEach(upload => platform.localFiles.deleteFile(upload.fileId));
      storage.clearAll();
    });
}

const logoutTimeoutMs = 3000;

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    // Signing out must work offline. The token is deleted either way, and expires on the server.
    await api.post('/auth/logout', { timeout: logoutTimeoutMs }).catch(() => undefined);
    await dispatch(eraseSession(null));
  };
}
