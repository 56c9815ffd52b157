import type { ErrorBody } from '../../domain/errors';
import type { Keychain } from '../../platform/keychain';
import type { KeyValueStorage } from '../../platform/storage';
import type { ApiSchemas } from '../../services/apiClient';
import { readJson, writeJson, writeUnlessFull } from '../jsonStorage';

export type Account = ApiSchemas['Account'];

export interface Session {
  token: string;
  account: Account;
}

/** Fixed for the life of a store: a change of session opens a new store. */
export interface SessionState {
  account: Account | null;
  /** Present while the device is a kiosk, which has no account. */
  kioskCompanyId?: string;
  /** Why the server ended the previous session, to be shown at sign-in. */
  endReason: ErrorBody | null;
}

const tokenSecretName = 'session-token';
const sessionKey = 'session';

export async function readSession(
  deviceStorage: KeyValueStorage,
  keychain: Keychain,
): Promise<{ token: string | null; state: SessionState }> {
  const stored = readJson<SessionState>(deviceStorage, sessionKey);
  // The iOS keychain outlives an uninstall, so a token without its account is ignored.
  const hasSession = stored?.account || stored?.kioskCompanyId;
  const token = hasSession ? await keychain.getSecret(tokenSecretName) : null;
  const state = token && stored ? stored : { account: null, endReason: stored?.endReason ?? null };
  return { token, state };
}

export async function writeSession(
  deviceStorage: KeyValueStorage,
  keychain: Keychain,
  { token, account, kioskCompanyId }: { token: string } & Omit<SessionState, 'endReason'>,
): Promise<void> {
  // The old account goes first, so that a crash cannot pair it with the new token.
  deviceStorage.remove(sessionKey);
  await keychain.setSecret(tokenSecretName, token);
  writeJson(deviceStorage, sessionKey, { account, kioskCompanyId, endReason: null });
}

export async function clearSession(
  deviceStorage: KeyValueStorage,
  keychain: Keychain,
  endReason: ErrorBody | null,
): Promise<void> {
  deviceStorage.remove(sessionKey);
  writeUnlessFull(() => writeJson(deviceStorage, sessionKey, { account: null, endReason }));
  await keychain.deleteSecret(tokenSecretName);
}
