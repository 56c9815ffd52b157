import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorBody } from '../../domain/errors';

/** An image in durable storage on this phone. */
export interface Upload {
  fileId: string;
  status: 'queued' | 'uploaded' | 'rejected';
  /** When `status` last changed. */
  updatedAt: string;
  error?: ErrorBody;
}

export interface UploadsState {
  items: Upload[];
  /** The upload in flight, with the part that is sent, from 0 to 1. */
  active: { fileId: string; progress: number } | null;
}

const initialState: UploadsState = { items: [], active: null };

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsReplaced(state, action: PayloadAction<Upload[]>) {
      state.items = action.payload;
    },
    activeUploadChanged(state, action: PayloadAction<UploadsState['active']>) {
      state.active = action.payload;
    },
  },
  selectors: {
    selectUpload: (state, fileId: string) => state.items.find(upload => upload.fileId === fileId),
  },
});

export const { uploadsReplaced, activeUploadChanged } = uploadsSlice.actions;
export const { selectUpload } = uploadsSlice.selectors;
