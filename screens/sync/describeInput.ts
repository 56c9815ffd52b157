import { formatCents, formatNumber, joinDetails } from '../../domain/format';
import type { Mutation } from '../../domain/mutations';

/** IDs and the values of enumerations, which mean nothing to the user. */
const internalFieldPattern =
  /^(id|svgPath|type|status|role|method|source|direction|order|phase|failureReason)$|Ids?$|At$/;

function listTypedValues(value: unknown, field: string): string[] {
  if (internalFieldPattern.test(field)) {
    return [];
  }
  if (typeof value === 'number') {
    return [field.endsWith('Cents') ? formatCents(value) : formatNumber(value, 6)];
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([childField, child]) =>
      listTypedValues(child, childField),
    );
  }
  return typeof value === 'string' ? [value] : [];
}

/** What the user typed into a mutation, on one line. */
export function describeInput({ input }: Mutation): string {
  return joinDetails(...listTypedValues(input, ''));
}
