/** For display only. Zero-width spaces let a long address wrap between its parts. */
export function formatWrappableEmail(email: string): string {
  return email.replace(/[@.]/g, '\u200b$&');
}
