import { DomainError, toErrorBody, type ErrorBody } from '../../domain/errors';
import type { KeyValueStorage } from '../../platform/storage';
import { getPermanentRefusal } from '../../services/apiError';
import { readJson, writeJson } from '../jsonStorage';
import { historyRetentionMs } from '../outbox/outboxStorage';
import { syncRequested } from '../sync/slice';
import type { AppThunk } from '../types';
import { activeUploadChanged, uploadsReplaced, type Upload } from './slice';

const uploadsKey = 'uploads';
const uploadTimeoutMs = 180_000;

export function readUploads(storage: KeyValueStorage): Upload[] {
  return readJson<Upload[]>(storage, uploadsKey) ?? [];
}

function updateUploads(transform: (uploads: Upload[]) => Upload[]): AppThunk {
  return (dispatch, getState, { storage }) => {
    const uploads = transform(getState().uploads.items);
    writeJson(storage, uploadsKey, uploads);
    dispatch(uploadsReplaced(uploads));
  };
}

function setUploadStatus(fileId: string, status: Upload['status'], error?: ErrorBody): AppThunk {
  const updatedAt = new Date().toISOString();
  return updateUploads(uploads =>
    uploads.map(upload =>
      upload.fileId === fileId ? { fileId, status, updatedAt, error } : upload,
    ),
  );
}

/** Moves a picked image to durable storage and queues it. Resolves to its file ID. */
export function queueUpload(sourceUri: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { platform }) => {
    const fileId = platform.generateId();
    await platform.localFiles.importFile(fileId, sourceUri);
    const upload: Upload = { fileId, status: 'queued', updatedAt: new Date().toISOString() };
    try {
      dispatch(updateUploads(uploads => [...uploads, upload]));
    } catch (error) {
      platform.localFiles.deleteFile(fileId);
      throw error;
    }
    dispatch(syncRequested());
    return fileId;
  };
}

export function retryUpload(fileId: string): AppThunk {
  return dispatch => {
    dispatch(setUploadStatus(fileId, 'queued'));
    dispatch(syncRequested());
  };
}

export function discardUpload(fileId: string): AppThunk {
  return (dispatch, _getState, { platform }) => {
    dispatch(updateUploads(uploads => uploads.filter(upload => upload.fileId !== fileId)));
    platform.localFiles.deleteFile(fileId);
  };
}

export function requeueRecentUploads(): AppThunk {
  return (dispatch, getState) => {
    for (const upload of getState().uploads.items.filter(({ status }) => status === 'uploaded')) {
      dispatch(retryUpload(upload.fileId));
    }
  };
}

function sendUpload(fileId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform }) => {
    const part = platform.localFiles.getUploadPart(fileId);
    if (!part) {
      dispatch(setUploadStatus(fileId, 'rejected', toErrorBody(new DomainError('not_found'))));
      return;
    }
    const body = new FormData();
    body.append('file', part);
    try {
      await api.put('/files/{id}', {
        path: { id: fileId },
        body,
        timeout: uploadTimeoutMs,
        onUploadProgress: ({ progress = 0 }) => dispatch(activeUploadChanged({ fileId, progress })),
      });
      dispatch(setUploadStatus(fileId, 'uploaded'));
    } catch (error) {
      const refusal = getPermanentRefusal(error);
      if (!refusal) {
        throw error;
      }
      dispatch(setUploadStatus(fileId, 'rejected', refusal));
    } finally {
      dispatch(activeUploadChanged(null));
    }
  };
}

/** Sends the queued files in order, and deletes old sent ones. Resolves `false` to be retried. */
export function sendUploads(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    try {
      for (const { fileId, status, updatedAt } of getState().uploads.items) {
        if (status === 'queued') {
          await dispatch(sendUpload(fileId));
        } else if (
          status === 'uploaded' &&
          Date.now() - Date.parse(updatedAt) > historyRetentionMs
        ) {
          dispatch(discardUpload(fileId));
        }
      }
      return true;
    } catch {
      return false;
    }
  };
}
