import type { MutationInput, MutationType } from '../domain/mutations';
import { useAppSelector } from '../store/hooks';
import { selectOutboxEntry } from '../store/outbox/selectors';

/** What was typed into the rejected outbox entry that an editor corrects. */
export function useRejectedInput<T extends MutationType>(
  rejectedId: string | undefined,
): MutationInput<T> | undefined {
  const entry = useAppSelector(state => selectOutboxEntry(state, rejectedId));
  return entry?.input as MutationInput<T> | undefined;
}
