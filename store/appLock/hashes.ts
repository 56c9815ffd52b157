import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

/** About 250 ms on Hermes. The keychain and the attempt limit are what protect so short a secret. */
const pinIterationCount = 5000;

export function hashPin(pin: string, salt: string): string {
  return btoa(String.fromCharCode(...pbkdf2(sha256, pin, salt, { c: pinIterationCount })));
}

export function hashToken(token: string): string {
  return btoa(String.fromCharCode(...sha256(new TextEncoder().encode(token))));
}
