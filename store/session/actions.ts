import type { ErrorBody } from '../../domain/errors';
import { getPermanentRefusal } from '../../services/apiError';
import { writeUnlessFull } from '../jsonStorage';
import { requeueSentEvents } from '../kiosk/eventQueue';
import type { AppThunk } from '../types';
import { sendFinalClockEvents } from './finalClockEvents';
import { clearSession, writeSession, type Account, type Session } from './sessionStorage';

export function startSession(session: Session): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { deviceStorage, platform, restart }) =>
    restart(() => writeSession(deviceStorage, platform.keychain, session));
}

/** Answers the second step with a six-digit code or a recovery code. */
export function completeSignIn(challengeToken: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform }) => {
    const body = { challengeToken, code, deviceName: platform.deviceName };
    await dispatch(startSession(await api.post('/auth/verify', { body })));
  };
}

function replaceAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { token }) => {
    if (token) {
      await dispatch(startSession({ token, account }));
    }
  };
}

/** Continues the session in the company that `request` creates or joins. */
export function enterCompany(request: Promise<Account>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const account = await request.catch(async error => {
      // An earlier attempt may have succeeded, with its response lost.
      const currentAccount = getPermanentRefusal(error) && (await api.get('/account', {}));
      if (!currentAccount?.membership) {
        throw error;
      }
      return currentAccount;
    });
    await dispatch(replaceAccount(account));
  };
}

/** For a user with no company, who may have been invited or reactivated since signing in. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const account = await api.get('/account', {});
    const knownCompanyName = getState().session.account?.invitation?.companyName;
    if (account.membership || account.invitation?.companyName !== knownCompanyName) {
      await dispatch(replaceAccount(account));
    }
  };
}

/**
 * The company has ended this member's access, so none of its records may stay on the phone. While
 * their clock events cannot be sent, nothing is erased, and the next refused sync tries again.
 */
function endDeactivatedSession(reason: ErrorBody): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { signal }) => {
    const canErase = await dispatch(sendFinalClockEvents());
    // Several refused requests can each get here, and only the first ends the session.
    if (canErase && !signal.aborted) {
      await dispatch(eraseSession(reason));
    }
  };
}

/**
 * Restoring a backup revokes every kiosk, so its recent events are queued again. While a full
 * device cannot store them, nothing is erased, and the next refused sync tries again.
 */
function endRevokedKioskSession(reason: ErrorBody): AppThunk<Promise<void>> {
  return async dispatch => {
    if (writeUnlessFull(() => dispatch(requeueSentEvents()))) {
      await dispatch(eraseSession(reason));
    }
  };
}

/** Returns to sign-in. Unless they were deactivated, the member's records and outbox stay. */
export function expireSession(reason: ErrorBody | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceStorage, platform, restart }) => {
    if (reason?.code === 'member_deactivated') {
      await dispatch(endDeactivatedSession(reason));
    } else if (reason?.code === 'kiosk_revoked') {
      await dispatch(endRevokedKioskSession(reason));
    } else if (!getState().session.kioskCompanyId) {
      // Any other 401, such as a captive portal's, must not unlock a kiosk.
      await restart(() => clearSession(deviceStorage, platform.keychain, reason));
    }
  };
}

function eraseSessionData(reason: ErrorBody | null): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { deviceStorage, storage, platform }) => {
    // The session goes last, so that a crash cannot leave records on a phone that is signed out.
    getState().uploads.items.forEach(upload => platform.localFiles.deleteFile(upload.fileId));
    storage.clearAll();
    await clearSession(deviceStorage, platform.keychain, reason);
  };
}

/** Erases the session's records, outbox and photos from the phone, and returns to sign-in. */
export function eraseSession(reason: ErrorBody | null): AppThunk<Promise<void>> {
  return (dispatch, _getState, { restart }) => restart(() => dispatch(eraseSessionData(reason)));
}

/** Erases first, so that a crash cannot leave the member's records on a kiosk. */
export function switchToKioskSession(
  token: string,
  kioskCompanyId: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { deviceStorage, platform, restart }) =>
    restart(async () => {
      await dispatch(eraseSessionData(null));
      await writeSession(deviceStorage, platform.keychain, {
        token,
        account: null,
        kioskCompanyId,
      });
    });
}

export const logoutTimeoutMs = 3000;

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    // Signing out must work offline. The token is deleted either way, and expires on the server.
    await api.post('/auth/logout', { timeout: logoutTimeoutMs }).catch(() => undefined);
    await dispatch(eraseSession(null));
  };
}
