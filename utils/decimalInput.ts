const hasDecimalComma = (1.5).toLocaleString().includes(',');

/**
 * In a region with a decimal comma, the number keypad has no point, and "6,625" would be parsed
 * as 6625. There the comma key enters a point.
 */
export function normalizeDecimalInput(text: string, isCommaDecimal = hasDecimalComma): string {
  return isCommaDecimal ? text.replace(/,/g, '.') : text;
}
