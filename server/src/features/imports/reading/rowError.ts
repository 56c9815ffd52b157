import type { ImportMessage } from '@domain/imports/messages';

/** Skips one row. Its `reason` is shown to the user, and names the value and the fix. */
export class RowError extends Error {
  readonly reason: ImportMessage;

  constructor(reason: ImportMessage) {
    super(reason.code);
    this.reason = reason;
  }
}

const maxQuotedLength = 60;

export function quoteValue(value: unknown): string {
  const text = String(value);
  return `“${text.length > maxQuotedLength ? `${text.slice(0, maxQuotedLength).toWellFormed()}…` : text}”`;
}
