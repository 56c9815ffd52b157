import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppPlatform } from '../platform/appPlatform';
import type { KeyValueStorage } from '../platform/storage';
import type { ApiClient } from '../services/apiClient';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** What thunks depend on. Each store has its own, bound to one session. */
export interface StoreContext {
  platform: AppPlatform;
  api: ApiClient;
  token: string | null;
  /** The signed-in member's own encrypted storage. */
  storage: KeyValueStorage;
  /** Storage that is shared by everyone who signs in on this phone. */
  deviceStorage: KeyValueStorage;
  /** Aborted when this store is closed. */
  signal: AbortSignal;
  /** Closes this store, runs `changeSession`, and opens a store for the resulting session. */
  restart(changeSession: () => Promise<void>): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
