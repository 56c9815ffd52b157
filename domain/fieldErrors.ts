import { accountingFieldErrors } from './accounting/errors';
import { billingFieldErrors } from './billing/errors';
import { equipmentFieldErrors } from './equipment/errors';
import { homeownerFieldErrors } from './homeowners/errors';
import { importFieldErrors } from './imports/errors';
import { jobFieldErrors } from './jobs/errors';
import { mechanicFieldErrors } from './mechanics/errors';
import { paymentFieldErrors } from './payments/errors';
import { planFieldErrors } from './plans/errors';
import { pumpFieldErrors } from './pumps/errors';
import { teamFieldErrors } from './team/errors';
import { timeFieldErrors } from './time/errors';
import { wellTestFieldErrors } from './wellTests/errors';
/** English user messages. `{{limit}}` is replaced by the violated bound. */
export const fieldErrorMessages = {
  required: 'Fill this in.',
  invalid: 'This value is not valid.',
  too_short: 'Use at least {{limit}} characters.',
  too_long: 'Use at most {{limit}} characters.',
  not_a_number: 'Enter a number, such as 12.5.',
  not_an_integer: 'Enter a whole number.',
  too_many_decimals: 'Use at most {{limit}} decimal places.',
  not_above: 'Enter more than {{limit}}.',
  below_minimum: 'Enter {{limit}} or more.',
  above_maximum: 'Enter {{limit}} or less.',
  invalid_email: 'Enter an email address, such as name@example.com.',
  invalid_phone: 'Enter a phone number, such as (512) 555-0142.',
  incomplete_code: 'Enter all 6 digits.',
  invalid_time_zone: 'Choose a time zone from the list.',
  below_well_bottom: 'This is deeper than the well ({{limit}} ft).',
  above_static_level: 'This cannot be shallower than the static level ({{limit}} ft).',
  ...jobFieldErrors,
  ...equipmentFieldErrors,
  ...teamFieldErrors,
  ...billingFieldErrors,
  ...planFieldErrors,
  ...pumpFieldErrors,
  ...paymentFieldErrors,
  ...timeFieldErrors,
  ...wellTestFieldErrors,
  ...homeownerFieldErrors,
  ...mechanicFieldErrors,
  ...importFieldErrors,
  ...accountingFieldErrors,
} as const;

export type FieldErrorCode = keyof typeof fieldErrorMessages;
