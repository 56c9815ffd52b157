/** Skips one row. `message` is shown to the user, and names the value and the fix. */
export class RowError extends Error {}

const maxQuotedLength = 60;

export function quoteValue(value: unknown): string {
  const text = String(value);
  return `“${text.length > maxQuotedLength ? `${text.slice(0, maxQuotedLength).toWellFormed()}…` : text}”`;
}
