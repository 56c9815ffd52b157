import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { pinHashIterationCount } from '../../domain/pin';

/** Encrypted storage and an attempt limit, more than this hash, protect so short a secret. */
export function hashPin(pin: string, salt: string): string {
  return btoa(String.fromCharCode(...pbkdf2(sha256, pin, salt, { c: pinHashIterationCount })));
}

export function hashToken(token: string): string {
  return btoa(String.fromCharCode(...sha256(new TextEncoder().encode(token))));
}
