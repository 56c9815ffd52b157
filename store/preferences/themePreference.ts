import type { ThemeMode } from '../../theme';
import { readJson, writeJson } from '../jsonStorage';
import type { AppThunk } from '../types';

/** Kept for the device and not for a member, so that it also applies at sign-in. */
export type ThemePreference = ThemeMode | 'system';

const themeKey = 'theme';

/** A kiosk is always dark, because its screen is on all day. */
export function readThemePreference(): AppThunk<ThemePreference> {
  return (_dispatch, getState, { deviceStorage }) =>
    getState().session.kioskCompanyId
      ? 'dark'
      : (readJson<ThemePreference>(deviceStorage, themeKey) ?? 'system');
}

export function saveThemePreference(preference: ThemePreference): AppThunk {
  return (_dispatch, _getState, { deviceStorage }) =>
    writeJson(deviceStorage, themeKey, preference);
}
