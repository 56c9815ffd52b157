import {
  deliveryFailureMessages,
  type DeliveryFailureCode,
} from '../domain/billing/deliveryFailures';
import {
  DomainError,
  errorCatalog,
  toErrorBody,
  type ErrorBody,
  type ErrorCode,
} from '../domain/errors';
import { fieldErrorMessages, type FieldErrorCode } from '../domain/fieldErrors';
import { i18n } from '../i18n';
import { ApiError, isUnreachable } from '../services/apiError';
import { StorageWriteError } from '../store/jsonStorage';

type FieldErrorText = { code: string; limit?: number; message?: string };

/** The refusal in `error`, whether a rule on the phone or the server made it. */
export function getErrorBody(error: unknown): ErrorBody | null {
  if (error instanceof DomainError) {
    return toErrorBody(error);
  }
  return error instanceof ApiError ? error.body : null;
}

export function formatFieldError({ code, limit, message = '' }: FieldErrorText): string {
  return code in fieldErrorMessages
    ? i18n.t(`fieldErrors.${code as FieldErrorCode}`, { limit })
    : message;
}

/** Translates a known code, and otherwise shows the server's message. */
export function formatErrorBody({ code, message, fieldErrors }: ErrorBody): string {
  if (code === 'invalid_input' && fieldErrors[0]) {
    return formatFieldError(fieldErrors[0]);
  }
  return code in errorCatalog ? i18n.t(`errors.${code as ErrorCode}`) : message;
}

export function formatError(error: unknown): string {
  const body = getErrorBody(error);
  if (body) {
    return formatErrorBody(body);
  }
  if (isUnreachable(error)) {
    return i18n.t('common.unreachable');
  }
  return i18n.t(
    error instanceof StorageWriteError ? 'common.storageFull' : 'common.unexpectedError',
  );
}

/** Translates a known code, and otherwise shows `reason` as it is. */
export function formatDeliveryFailure(reason: string): string {
  return reason in deliveryFailureMessages
    ? i18n.t(`billing.send.failures.${reason as DeliveryFailureCode}`)
    : reason;
}
