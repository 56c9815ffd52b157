import { i18n } from '../../i18n';
import { chooseLanguage, type Language } from '../../i18n/languages';
import { readJson, writeJson } from '../jsonStorage';
import type { AppThunk } from '../types';

/** Kept for the device and not for a member, so that it also applies at sign-in and in a kiosk. */
export type LanguagePreference = Language | 'system';

const languageKey = 'language';

export function readLanguagePreference(): AppThunk<LanguagePreference> {
  return (_dispatch, _getState, { deviceStorage }) =>
    readJson<LanguagePreference>(deviceStorage, languageKey) ?? 'system';
}

export function applyLanguagePreference(preference: LanguagePreference): AppThunk {
  return (_dispatch, _getState, { platform }) => {
    i18n.changeLanguage(
      preference === 'system' ? chooseLanguage(platform.getPreferredLanguages()) : preference,
    );
  };
}

export function saveLanguagePreference(preference: LanguagePreference): AppThunk {
  return (_dispatch, _getState, { deviceStorage }) =>
    writeJson(deviceStorage, languageKey, preference);
}
