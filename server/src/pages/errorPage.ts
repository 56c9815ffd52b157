import { DomainError, errorCatalog, toErrorBody, type ErrorCode } from '@domain/errors';
import type { Response } from 'express';
import { createErrorHandler } from '../http/errorHandler';
import { sendPage } from './sendPage';

const notFoundText = { title: 'Page not found', message: 'Check the link, and try again.' };

function describeError(code: ErrorCode): { title: string; message: string } {
  if (code === 'not_found') {
    return notFoundText;
  }
  const { status, message } = errorCatalog[code];
  return { title: status >= 500 ? 'Something went wrong' : 'That didn’t work', message };
}

export const handlePageError = createErrorHandler((response, { code }) =>
  sendPage(response, 'error', describeError(code)),
);

/**
 * For showing a form again: sets the status of the refusal `error` and returns its message.
 * Rethrows any other error, which then reaches the error page.
 */
export function reportRefusal(response: Response, error: unknown): string {
  if (!(error instanceof DomainError)) {
    throw error;
  }
  response.status(errorCatalog[error.code].status);
  const { message, fieldErrors } = toErrorBody(error);
  return fieldErrors[0]?.message ?? message;
}
