import { DomainError, errorCatalog, toErrorBody } from '@domain/errors';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { isRejectedData } from '../db/database';
import { isDatabaseOutage } from '../db/outage';
import { isWriteQueueFull } from '../records/companyWrite';

/** Returns the refusal that `error` stands for, or `null` when it is a defect or an outage. */
export function toRefusal(error: unknown): DomainError | null {
  if (error instanceof DomainError) {
    return error;
  }
  return isRejectedData(error) ? new DomainError('conflict') : null;
}

/** Express reports a bad escape in a path, or a bad range of a static file, with a 4xx `status`. */
function isMalformedRequest(error: Error): boolean {
  const { status, expose } = error as { status?: number; expose?: boolean };
  return error instanceof URIError ? status === 400 : expose === true;
}

/** Logs what the operator should know of `error`, and returns what the caller is told. */
function reportError(error: Error, logger: Logger): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (isMalformedRequest(error)) {
    // It is not logged, because its message quotes the path, which can hold a link's token.
    return new DomainError('malformed_request');
  }
  if (isDatabaseOutage(error) || isWriteQueueFull(error)) {
    logger.warn({ reason: String(error) }, 'Service unavailable');
    return new DomainError('service_unavailable');
  }
  // Only the stack is logged: the other properties of a database error quote row contents.
  logger.error({ stack: error.stack }, 'Unexpected error');
  return toRefusal(error) ?? new DomainError('internal_error');
}

export function createErrorHandler(
  sendError: (response: Response, error: DomainError) => void,
): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express counts the parameters.
  return (error: Error, request, response, _next) => {
    const reportedError = reportError(error, request.log);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // The failed handler may already have described the file that it meant to send.
    ['Cache-Control', 'Content-Disposition', 'Content-Type'].forEach(name =>
      response.removeHeader(name),
    );
    sendError(response.status(errorCatalog[reportedError.code].status), reportedError);
  };
}

export const handleError = createErrorHandler((response, error) =>
  response.json(toErrorBody(error)),
);
