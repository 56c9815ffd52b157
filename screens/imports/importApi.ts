import type { ApiSchemas } from '../../services/apiClient';

export type ImportSummary = ApiSchemas['Import'];
export type ImportRow = ApiSchemas['ImportRow'];

/** Uploading, previewing or undoing a large file takes longer than other requests. */
export const importTimeoutMs = 300_000;
