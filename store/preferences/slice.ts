import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultPipeOptionId } from '../../domain/pumps/pipeOptions';
import type { KeyValueStorage } from '../../platform/storage';
import { readJson, writeJson } from '../jsonStorage';
import type { AppThunk } from '../types';

/** A member's choices on this phone. They do not sync. */
export interface Preferences {
  hasStartedSetup: boolean;
  isChecklistHidden: boolean;
  pipeOptionId: string;
}

const preferencesKey = 'preferences';

const initialState: Preferences = {
  hasStartedSetup: false,
  isChecklistHidden: false,
  pipeOptionId: defaultPipeOptionId,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function readPreferences(storage: KeyValueStorage): Partial<Preferences> {
  return readJson<Preferences>(storage, preferencesKey) ?? {};
}

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { storage, platform }) => {
    dispatch(preferencesChanged(changes));
    try {
      writeJson(storage, preferencesKey, getState().preferences);
    } catch (error) {
      // The choice still holds until the app is closed, so it is no reason to interrupt the user.
      platform.crashReporter.reportError(error);
    }
  };
}
