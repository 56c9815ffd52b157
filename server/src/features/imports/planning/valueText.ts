import { formatCents } from '@domain/format';
import type { ImportFieldValue } from '@domain/imports/messages';
import { quoteValue } from '../reading/rowError';

export function describeValue(field: string, value: unknown): ImportFieldValue {
  if (typeof value === 'boolean') {
    return { field, value };
  }
  if (value === null || value === undefined || value === '') {
    return { field, value: '' };
  }
  return { field, value: quoteValue(field.endsWith('Cents') ? formatCents(Number(value)) : value) };
}
