import { formatCents, formatNumber, joinDetails } from '../../domain/format';
import type { Mutation } from '../../domain/mutations';
import { formatDateAs, formatTimeOfDay } from '../../utils/format';

/** IDs, instants, the values of enumerations and other fields that the user did not type. */
const internalFieldPattern =
  /^(id|svgPath|type|status|role|method|source|direction|order|phase|failureReason|color|shownTaxRate)$|Ids?$|At$/;

function formatNumberValue(value: number, field: string): string {
  if (field.endsWith('Cents')) {
    return formatCents(value);
  }
  return /year$/i.test(field) ? String(value) : formatNumber(value, 6);
}

function formatTextValue(value: string, field: string): string {
  if (/date$/i.test(field)) {
    return formatDateAs(value, 'monthDayYear');
  }
  return field.startsWith('arrival') ? formatTimeOfDay(value) : value;
}

function listTypedValues(value: unknown, field: string): string[] {
  if (internalFieldPattern.test(field)) {
    return [];
  }
  if (typeof value === 'number') {
    return [formatNumberValue(value, field)];
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([childField, child]) =>
      listTypedValues(child, childField),
    );
  }
  return typeof value === 'string' ? [formatTextValue(value, field)] : [];
}

/** What the user typed into a mutation, on one line. */
export function describeInput({ input }: Mutation): string {
  return joinDetails(...listTypedValues(input, ''));
}
