import type { Violation } from '../validation';

// An access code is typed or read aloud: an invite code, a recovery code or a reset code.

/** Crockford's Base32, which leaves out I, L, O and U. Twelve characters hold 60 bits. */
export const accessCodeAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const accessCodeLength = 12;

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
export function normalizeAccessCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatAccessCode(code: string): string {
  return normalizeAccessCode(code).replace(/(.{4})(?!$)/g, '$1-');
}

export function checkAccessCode(text: string): Violation | null {
  return normalizeAccessCode(text).length === accessCodeLength
    ? null
    : { code: 'incomplete_access_code', limit: accessCodeLength };
}
