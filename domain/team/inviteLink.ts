import { checkAccessCode, formatAccessCode } from '../auth/accessCode';

const linkPrefix = 'wellhead://join/';

export function buildInviteLink(code: string): string {
  return `${linkPrefix}${code}`;
}

/** Returns the code in `url`, or `null` when `url` is not an invite link. */
export function parseInviteLink(url: string): string | null {
  if (!url.startsWith(linkPrefix)) {
    return null;
  }
  const code = url.slice(linkPrefix.length).replace(/[?#].*/, '');
  return checkAccessCode(code) ? null : formatAccessCode(code);
}
