import { maxMutationsPerPush } from '../../domain/mutations';
import type { ApiSchemas } from '../../services/apiClient';
import { replaceOutbox } from '../outbox/actions';
import type { OutboxEntry } from '../outbox/entries';
import { readCursor } from '../records/recordLog';
import type { AppThunk } from '../types';

// Small enough to upload inside the request timeout on a weak signal.
const maxBatchCharacters = 200_000;

function takeBatch(outbox: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of outbox.filter(({ status }) => status === 'queued')) {
    if (batch.length === maxMutationsPerPush || characterCount > maxBatchCharacters) {
      break;
    }
    batch.push(entry);
    characterCount += JSON.stringify(entry.input).length;
  }
  return batch;
}

function recordResults(
  outbox: OutboxEntry[],
  results: ApiSchemas['MutationResult'][],
): OutboxEntry[] {
  const resultsById = new Map(results.map(result => [result.id, result]));
  return outbox.map(entry => {
    const result = resultsById.get(entry.id);
    if (!result) {
      return entry;
    }
    return result.outcome === 'applied'
      ? { ...entry, status: 'applied' }
      : { ...entry, status: 'rejected', error: result.error };
  });
}

/** Sends the queued entries in order. Stops early when the server asks for a pull first. */
export function pushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    let batch = takeBatch(getState().replica.outbox);
    while (batch.length > 0) {
      const mutations = batch.map(({ id, type, input, occurredAt }) => ({
        id,
        type,
        input,
        occurredAt,
      }));
      const { results, reset } = await api.post('/sync', {
        body: { cursor: readCursor(storage), mutations },
      });
      if (reset) {
        return;
      }
      dispatch(replaceOutbox(recordResults(getState().replica.outbox, results)));
      batch = takeBatch(getState().replica.outbox);
    }
  };
}
