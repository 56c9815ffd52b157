import { useEffect, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { syncRequested } from '../store/sync/slice';

/** The `refreshControl` of a list. It spins only for a sync that the user pulled for. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { primary } = usePalette();
  const [wasPulled, setWasPulled] = useState(false);
  const isRefreshing = useAppSelector(state => wasPulled && state.sync.isSyncing);

  useEffect(() => {
    if (wasPulled && !isRefreshing) {
      setWasPulled(false);
    }
  }, [wasPulled, isRefreshing]);

  function handleRefresh(): void {
    dispatch(syncRequested());
    setWasPulled(true);
  }
  return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={primary} />;
}
