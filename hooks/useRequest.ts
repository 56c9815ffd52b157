import { useState } from 'react';
import { formatError } from '../utils/errorText';

export interface RequestState<Args extends unknown[]> {
  /** Never rejects. A failure sets `errorText`. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  errorText: string | null;
  clearError(): void;
}

/** Tracks an action that the user starts and that can be slow or fail. */
export function useRequest<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown> | void,
): RequestState<Args> {
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    setIsPending(true);
    setErrorText(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorText(formatError(error));
    } finally {
      setIsPending(false);
    }
  }
  return { run, isPending, errorText, clearError: () => setErrorText(null) };
}
