import { normalizePhone, normalizeText } from '@domain/customers/searchText';
import type { ImportFieldValue, ImportMessage } from '@domain/imports/messages';
import { describeValue } from './valueText';

function isBlank(value: unknown): boolean {
  return value === null || value === '';
}

function isContained(field: string, value: unknown, storedValue: unknown): boolean {
  if (typeof value !== 'string' || typeof storedValue !== 'string') {
    return value === storedValue;
  }
  const normalize = field === 'phone' ? normalizePhone : normalizeText;
  return normalize(storedValue).includes(normalize(value));
}

/**
 * Compares the `fields` of a row with the record that the row matched. A record that `isFillable`
 * takes the values that it lacks, as `patch`. Every other difference is reported in `messages`.
 */
export function compareFields<Fields extends object>(
  fields: Fields,
  record: Fields,
  isFillable: boolean,
): { patch: Partial<Fields>; messages: ImportMessage[] } {
  const patch: Record<string, unknown> = {};
  const unusedValues: ImportFieldValue[] = [];
  for (const [field, value] of Object.entries(fields)) {
    const storedValue = record[field as keyof Fields];
    if (isBlank(value) || isContained(field, value, storedValue)) {
      continue;
    }
    if (isFillable && isBlank(storedValue)) {
      patch[field] = value;
    } else if (isFillable && /notes$/i.test(field)) {
      patch[field] = [...new Set(`${storedValue}\n${value}`.split('\n'))].join('\n');
    } else {
      unusedValues.push(describeValue(field, value));
    }
  }
  const message: ImportMessage = { code: 'record_kept', fields: unusedValues };
  return { patch: patch as Partial<Fields>, messages: unusedValues.length > 0 ? [message] : [] };
}
