import { accountingErrors } from './accounting/errors';
import { authErrors } from './auth/errors';
import { billingErrors } from './billing/errors';
import { crewErrors } from './crews/errors';
import { equipmentErrors } from './equipment/errors';
import { fieldErrorMessages } from './fieldErrors';
import { homeownerErrors } from './homeowners/errors';
import { importErrors } from './imports/errors';
import { jobErrors } from './jobs/errors';
import { mechanicErrors } from './mechanics/errors';
import { paymentErrors } from './payments/errors';
import { planErrors } from './plans/errors';
import { pumpErrors } from './pumps/errors';
import { teamErrors } from './team/errors';
import { timeErrors } from './time/errors';
import type { FieldError } from './validation';
import { wellTestErrors } from './wellTests/errors';

const commonErrors = {
  invalid_input: { status: 400, message: 'Check the highlighted fields.' },
  malformed_request: { status: 400, message: 'The server could not read that request.' },
  forbidden: { status: 403, message: 'Your role does not allow this. Ask an owner for access.' },
  not_found: { status: 404, message: 'That record is no longer available.' },
  already_exists: { status: 409, message: 'That record was already saved.' },
  conflict: { status: 409, message: 'That change conflicts with another record.' },
  too_large: { status: 413, message: 'That is too large to send.' },
  unsupported_image: { status: 415, message: 'Choose a JPEG, PNG or WebP picture.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again.' },
  service_unavailable: {
    status: 503,
    message: 'Wellhead is briefly unavailable. Try again in a minute.',
  },
} as const;

/** The HTTP status and English user message of every stable error code. */
export const errorCatalog = {
  ...commonErrors,
  ...authErrors,
  ...pumpErrors,
  ...crewErrors,
  ...jobErrors,
  ...equipmentErrors,
  ...teamErrors,
  ...billingErrors,
  ...planErrors,
  ...paymentErrors,
  ...timeErrors,
  ...wellTestErrors,
  ...homeownerErrors,
  ...mechanicErrors,
  ...importErrors,
  ...accountingErrors,
};

export type ErrorCode = keyof typeof errorCatalog;

/** An expected refusal, as opposed to a defect. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors: FieldError[];

  constructor(code: ErrorCode, fieldErrors: FieldError[] = []) {
    super(errorCatalog[code].message);
    this.name = 'DomainError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** The JSON shape of an error in a response and in a rejected mutation. */
export interface ErrorBody {
  code: string;
  message: string;
  fieldErrors: { field: string; code: string; limit?: number; message: string }[];
}

export function toErrorBody(error: DomainError): ErrorBody {
  return {
    code: error.code,
    message: error.message,
    fieldErrors: error.fieldErrors.map(fieldError => ({
      ...fieldError,
      message: fieldErrorMessages[fieldError.code].replace('{{limit}}', String(fieldError.limit)),
    })),
  };
}
