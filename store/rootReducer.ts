import { combineReducers, createReducer } from '@reduxjs/toolkit';
import { appLockSlice } from './appLock/slice';
import { catalogSlice } from './catalog/slice';
import { kioskSlice } from './kiosk/slice';
import { preferencesSlice } from './preferences/slice';
import { replicaReducer } from './records/replica';
import type { SessionState } from './session/sessionStorage';
import { syncSlice } from './sync/slice';
import { uploadsSlice } from './uploads/slice';

const signedOutState: SessionState = { account: null, endReason: null };

export const rootReducer = combineReducers({
  session: createReducer(signedOutState, () => undefined),
  replica: replicaReducer,
  sync: syncSlice.reducer,
  catalog: catalogSlice.reducer,
  uploads: uploadsSlice.reducer,
  appLock: appLockSlice.reducer,
  kiosk: kioskSlice.reducer,
  preferences: preferencesSlice.reducer,
});
