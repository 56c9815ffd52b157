import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { maxPinAttempts } from '../../domain/appLock';

/** `needsNewPin` follows the sign-in that recovers from a forgotten PIN. */
export type AppLockStatus = 'loading' | 'off' | 'unlocked' | 'locked' | 'needsNewPin';

export interface AppLockState {
  status: AppLockStatus;
  remainingAttempts: number;
  usesBiometrics: boolean;
}

const initialState: AppLockState = {
  status: 'loading',
  remainingAttempts: maxPinAttempts,
  usesBiometrics: false,
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLockChanged: (state, action: PayloadAction<Partial<AppLockState>>) => ({
      ...state,
      ...action.payload,
    }),
    lockTimeoutExpired(state) {
      if (state.status === 'unlocked') {
        state.status = 'locked';
      }
    },
  },
  selectors: {
    selectIsAppLockOn: state => state.status === 'unlocked' || state.status === 'locked',
  },
});

export const { appLockChanged, lockTimeoutExpired } = appLockSlice.actions;
export const { selectIsAppLockOn } = appLockSlice.selectors;
