import { useEffect, useState } from 'react';
import type { ApiSchemas } from '../../services/apiClient';
import { useApi, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';

const debounceMs = 400;

/** Asks the server which locked models match. Empty while typing, offline or after a failure. */
export function useLockedMatches(flowGpm: number, tdhFt: number): ApiSchemas['LockedMatch'][] {
  const api = useApi();
  const isOffline = useAppSelector(selectIsOffline);
  const [response, setResponse] = useState({
    flowGpm: 0,
    tdhFt: 0,
    matches: [] as ApiSchemas['LockedMatch'][],
  });

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      // The locked rows are complete without model names, so a failure needs no message.
      const matches = await api
        .get('/catalog/locked-matches', { query: { flowGpm, tdhFt } })
        .catch(() => []);
      if (isCurrent) {
        setResponse({ flowGpm, tdhFt, matches });
      }
    }, debounceMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, flowGpm, tdhFt, isOffline]);

  return response.flowGpm === flowGpm && response.tdhFt === tdhFt ? response.matches : [];
}
