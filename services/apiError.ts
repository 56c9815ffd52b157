import type { ErrorBody } from '../domain/errors';

/** A failed request. `status` is `null` when no response arrived, and `body` when it had no JSON. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly body: ErrorBody | null;

  constructor(status: number | null, body: ErrorBody | null) {
    super(status === null ? 'No response from the server' : `Request failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.body = body;
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Returns the server's reason when sending the same request again cannot succeed. */
export function getPermanentRefusal(error: unknown): ErrorBody | null {
  if (!(error instanceof ApiError) || error.status === null) {
    return null;
  }
  const isTemporary = error.status === 401 || error.status === 429 || error.status >= 500;
  return isTemporary ? null : error.body;
}
