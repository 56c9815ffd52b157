import { errorCatalog, type ErrorCode } from '../../domain/errors';
import { fieldErrorMessages, type FieldErrorCode } from '../../domain/fieldErrors';
import { auth } from './auth';
import { common } from './common';
import { customers } from './customers';
import { more } from './more';
import { setup } from './setup';
import { sizing } from './sizing';
import { sync } from './sync';
import { today } from './today';

// The English error messages are shared with the server, so they live in `domain/`.
const errors = Object.fromEntries(
  Object.entries(errorCatalog).map(([code, { message }]) => [code, message]),
) as Record<ErrorCode, string>;
const fieldErrors: Record<FieldErrorCode, string> = fieldErrorMessages;

export const en = {
  auth,
  common,
  customers,
  errors,
  fieldErrors,
  more,
  setup,
  sizing,
  sync,
  today,
};
