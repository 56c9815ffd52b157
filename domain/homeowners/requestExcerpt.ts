const maxExcerptLength = 80;

/** The start of a request's `message` for a list row, cut after a whole word. */
export function formatRequestExcerpt(message: string): string {
  const text = message.trim().replace(/\s+/g, ' ');
  const codePoints = Array.from(text);
  if (codePoints.length <= maxExcerptLength) {
    return text;
  }
  const prefix = codePoints.slice(0, maxExcerptLength).join('');
  return `${prefix.replace(/[.,;:]? \S*$/, '')}…`;
}
