import { DomainError } from './errors';
import type { FieldErrorCode } from './fieldErrors';

export interface Violation {
  code: FieldErrorCode;
  limit?: number;
}

export interface FieldError extends Violation {
  field: string;
}

export type ViolationsByField = Record<string, Violation | null>;

export const maxLengths = { name: 200, phone: 40, email: 254, address: 500, notes: 10_000 };

export function listFieldErrors(violations: ViolationsByField): FieldError[] {
  const fieldErrors: FieldError[] = [];
  for (const field of Object.keys(violations)) {
    const violation = violations[field];
    if (violation) {
      fieldErrors.push({ field, ...violation });
    }
  }
  return fieldErrors;
}

/** Throws `invalid_input` with one field error for each non-null entry of `violations`. */
export function assertValid(violations: ViolationsByField): void {
  const fieldErrors = listFieldErrors(violations);
  if (fieldErrors.length > 0) {
    throw new DomainError('invalid_input', fieldErrors);
  }
}

interface TextConstraints {
  required?: boolean;
  maxLength: number;
}

export function checkText(value: string, constraints: TextConstraints): Violation | null {
  if (constraints.required && value.trim() === '') {
    return { code: 'required' };
  }
  if (value.length > constraints.maxLength) {
    return { code: 'too_long', limit: constraints.maxLength };
  }
  return null;
}

export function checkEmail(value: string, { required = false } = {}): Violation | null {
  const violation = checkText(value, { required, maxLength: maxLengths.email });
  if (violation || value === '') {
    return violation;
  }
  return /^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>]+$/.test(value) ? null : { code: 'invalid_email' };
}

/** Accepts any spelling with at least seven digits, including extensions. */
export function checkPhone(value: string, { required = false } = {}): Violation | null {
  const violation = checkText(value, { required, maxLength: maxLengths.phone });
  if (violation || value === '') {
    return violation;
  }
  return value.replace(/\D/g, '').length >= 7 ? null : { code: 'invalid_phone' };
}

interface NumberConstraints {
  required?: boolean;
  above?: number;
  min?: number;
  max: number;
  decimalPlaces?: number;
}

/** `null` is an empty field and `NaN` is text that did not parse as a number. */
export function checkNumber(
  value: number | null,
  constraints: NumberConstraints,
): Violation | null {
  const { required, above, min, max, decimalPlaces } = constraints;
  if (value === null) {
    return required ? { code: 'required' } : null;
  }
  if (!Number.isFinite(value)) {
    return { code: 'not_a_number' };
  }
  if (above !== undefined && value <= above) {
    return { code: 'not_above', limit: above };
  }
  if (min !== undefined && value < min) {
    return { code: 'below_minimum', limit: min };
  }
  if (value > max) {
    return { code: 'above_maximum', limit: max };
  }
  if (decimalPlaces !== undefined && Number(value.toFixed(decimalPlaces)) !== value) {
    return decimalPlaces === 0
      ? { code: 'not_an_integer' }
      : { code: 'too_many_decimals', limit: decimalPlaces };
  }
  return null;
}
