import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppPlatform } from '../platform/appPlatform';
import type { ApiClient } from '../services/apiClient';
import type { AppDispatch, RootState, StoreContext } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

function useStoreContext(): StoreContext {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, context) => context), [dispatch]);
}

export function usePlatform(): AppPlatform {
  return useStoreContext().platform;
}

/** For calls that need a connection. A change to a record goes through `submitMutations`. */
export function useApi(): ApiClient {
  return useStoreContext().api;
}

export function useSessionToken(): string | null {
  return useStoreContext().token;
}
