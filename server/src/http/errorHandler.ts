import { DomainError, errorCatalog, toErrorBody } from '@domain/errors';
import type { ErrorRequestHandler } from 'express';
import { isRejectedData } from '../db/database';

/** Returns the refusal that `error` stands for, or `null` when it is a defect or an outage. */
export function toRefusal(error: unknown): DomainError | null {
  if (error instanceof DomainError) {
    return error;
  }
  if (error instanceof URIError) {
    return new DomainError('malformed_request');
  }
  return isRejectedData(error) ? new DomainError('conflict') : null;
}

export const handleError: ErrorRequestHandler = (error: Error, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  if (!(error instanceof DomainError)) {
    // Only the stack is logged: the other properties of a database error quote row contents.
    request.log.error({ stack: error.stack }, 'Unexpected error');
  }
  const refusal = toRefusal(error) ?? new DomainError('internal_error');
  response.status(errorCatalog[refusal.code].status).json(toErrorBody(refusal));
};
