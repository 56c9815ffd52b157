const decimalPattern = /^-?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?|\.\d+)$/;
const fractionPattern = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;

/**
 * Parses typed text such as `1,250`, `$1,250.50` or `.5`.
 * Returns `null` for blank text and `NaN` for anything ambiguous, such as `12,5` or `1e3`.
 */
export function parseNumberInput(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  const digits = text.trim().replace(/^(-?)\$\s*/, '$1');
  return decimalPattern.test(digits) ? Number(digits.replace(/,/g, '')) : NaN;
}

/** Like `parseNumberInput`, and also accepts fractions such as `1 1/4` or `6-5/8`. */
export function parseInchesInput(text: string): number | null {
  const match = fractionPattern.exec(text.trim());
  if (!match) {
    return parseNumberInput(text);
  }
  const [, whole = '0', numerator, denominator] = match;
  // In "11/4" the space of "1 1/4" is probably missing, so an improper fraction is refused.
  if (Number(numerator) >= Number(denominator)) {
    return NaN;
  }
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Parses a dollar amount to integer cents. A fraction of a cent gives `NaN`. */
export function parseCentsInput(text: string): number | null {
  const dollars = parseNumberInput(text);
  if (dollars === null) {
    return null;
  }
  return Number(dollars.toFixed(2)) === dollars ? Math.round(dollars * 100) : NaN;
}
