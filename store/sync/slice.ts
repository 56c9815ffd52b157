import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SyncFailure = 'unreachable' | 'server' | 'device';

export interface SyncState {
  isConnected: boolean;
  isSyncing: boolean;
  /** Why the latest sync failed, or `null` when it succeeded. */
  failure: SyncFailure | null;
  lastSyncedAt: string | null;
  downloadedRecordCount: number;
}

const initialState: SyncState = {
  isConnected: true,
  isSyncing: false,
  failure: null,
  lastSyncedAt: null,
  downloadedRecordCount: 0,
};

/** Starts a sync now, or once more after the one that is running. */
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    downloadProgressed(state, action: PayloadAction<number>) {
      state.downloadedRecordCount = action.payload;
    },
    syncSucceeded(state, action: PayloadAction<string>) {
      state.isSyncing = false;
      state.failure = null;
      state.lastSyncedAt = action.payload;
    },
    syncFailed(state, action: PayloadAction<SyncFailure>) {
      state.isSyncing = false;
      state.failure = action.payload;
    },
  },
  selectors: {
    selectSyncProblem: (state): SyncFailure | null =>
      state.isConnected ? state.failure : 'unreachable',
    selectIsOffline: state => !state.isConnected || state.failure === 'unreachable',
  },
});

export const { connectivityChanged, syncStarted, downloadProgressed, syncSucceeded, syncFailed } =
  syncSlice.actions;
export const { selectSyncProblem, selectIsOffline } = syncSlice.selectors;
