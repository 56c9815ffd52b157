import { useCallback } from 'react';
import type { Mutation } from '../domain/mutations';
import { useAppDispatch } from '../store/hooks';
import { submitMutations } from '../store/outbox/actions';
import { formatError } from '../utils/errorText';
import { showErrorToast } from '../utils/toasts';

/** For a one-tap change outside a form. Shows a refusal as a toast, and returns whether it was queued. */
export function useSubmitMutations(): (...mutations: Mutation[]) => boolean {
  const dispatch = useAppDispatch();
  return useCallback(
    (...mutations) => {
      try {
        dispatch(submitMutations(mutations));
        return true;
      } catch (error) {
        showErrorToast(formatError(error));
        return false;
      }
    },
    [dispatch],
  );
}
