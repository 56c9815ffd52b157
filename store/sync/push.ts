import { maxMutationsPerPush } from '../../domain/mutations';
import type { ApiSchemas } from '../../services/apiClient';
import { ApiError } from '../../services/apiError';
import { replaceOutbox } from '../outbox/actions';
import type { OutboxEntry } from '../outbox/entries';
import { writeOutbox } from '../outbox/outboxStorage';
import { readCursor } from '../records/recordLog';
import { replicaUpdated } from '../records/replica';
import type { AppThunk } from '../types';

type MutationResult = ApiSchemas['MutationResult'];
type Refusal = Omit<Extract<MutationResult, { outcome: 'rejected' }>, 'id'>;

// Small enough to upload inside the request timeout on a weak signal.
const maxBatchCharacters = 250_000;

function takeBatch(outbox: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of outbox.filter(({ status }) => status === 'queued')) {
    if (batch.length === maxMutationsPerPush || characterCount > maxBatchCharacters) {
      break;
    }
    batch.push(entry);
    characterCount += JSON.stringify(entry).length;
  }
  return batch;
}

function recordResults(outbox: OutboxEntry[], results: MutationResult[]): OutboxEntry[] {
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

/** The server's reason for refusing a request as malformed or too large, if it did. */
function getRequestRefusal(error: unknown): Refusal | null {
  return error instanceof ApiError && error.body && (error.status === 400 || error.status === 413)
    ? { outcome: 'rejected', status: error.status, error: error.body }
    : null;
}

function saveResults(results: MutationResult[]): AppThunk {
  return (dispatch, getState, { storage }) => {
    const outbox = recordResults(getState().replica.outbox, results);
    if (results.some(result => result.outcome === 'rejected')) {
      dispatch(replaceOutbox(outbox));
    } else {
      // An applied entry keeps its pending result, so the outbox needs no replay.
      writeOutbox(storage, outbox);
      dispatch(replicaUpdated({ outbox }));
    }
  };
}

/** Resolves `false`, with nothing applied, when the server asks for a pull first. */
function pushBatch(batch: OutboxEntry[]): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api, storage }) => {
    const mutations = batch.map(({ id, type, input, occurredAt }) => ({
      id,
      type,
      input,
      occurredAt,
    }));
    try {
      const body = { cursor: readCursor(storage), mutations };
      const { results, reset } = await api.post('/sync', { body });
      dispatch(saveResults(results));
      return !reset;
    } catch (error) {
      const refusal = getRequestRefusal(error);
      if (!refusal) {
        throw error;
      }
      if (batch.length === 1) {
        dispatch(saveResults(batch.map(({ id }) => ({ id, ...refusal }))));
        return true;
      }
      // One malformed entry fails its whole request, so the batch is halved until it is alone.
      const middleIndex = Math.ceil(batch.length / 2);
      return (
        (await dispatch(pushBatch(batch.slice(0, middleIndex)))) &&
        dispatch(pushBatch(batch.slice(middleIndex)))
      );
    }
  };
}

/** Sends the queued entries in order. Stops early when the server asks for a pull first. */
export function pushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let batch = takeBatch(getState().replica.outbox);
    while (batch.length > 0 && (await dispatch(pushBatch(batch)))) {
      batch = takeBatch(getState().replica.outbox);
    }
  };
}
