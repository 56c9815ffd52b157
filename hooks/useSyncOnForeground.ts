import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { syncRequested } from '../store/sync/slice';

export function useSyncOnForeground(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(syncRequested());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
