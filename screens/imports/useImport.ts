import { useCallback, useEffect, useState } from 'react';
import { useApi, useAppDispatch } from '../../store/hooks';
import { syncRequested } from '../../store/sync/slice';
import { formatError } from '../../utils/errorText';
import type { ImportSummary } from './importApi';

const pollIntervalMs = 600;

export interface ImportState {
  summary: ImportSummary | null;
  errorText: string | null;
  setSummary(summary: ImportSummary): void;
  reload(): void;
}

/** Loads an import, and polls it while it runs. */
export function useImport(id: string): ImportState {
  const api = useApi();
  const dispatch = useAppDispatch();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const status = summary?.status;

  const reload = useCallback(() => {
    setErrorText(null);
    api
      .get('/imports/{id}', { path: { id } })
      .then(setSummary, error => setErrorText(formatError(error)));
  }, [api, id]);

  useEffect(reload, [reload]);

  // Each response is a new `summary`, which schedules the next request.
  useEffect(() => {
    if (summary?.status !== 'running') {
      return undefined;
    }
    const timer = setTimeout(reload, pollIntervalMs);
    return () => clearTimeout(timer);
  }, [summary, reload]);

  useEffect(() => {
    if (status === 'done' || status === 'undone') {
      dispatch(syncRequested());
    }
  }, [status, dispatch]);

  return { summary, errorText, setSummary, reload };
}
