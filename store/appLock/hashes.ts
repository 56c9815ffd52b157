// @noble/hashes is required on first use, so that a launch without a PIN does not evaluate it.

/** About 250 ms on Hermes. The keychain and the attempt limit are what protect so short a secret. */
const pinIterationCount = 5000;

export function hashPin(pin: string, salt: string): string {
  const { pbkdf2 } = require('@noble/hashes/pbkdf2.js');
  const { sha256 } = require('@noble/hashes/sha2.js');
  return btoa(String.fromCharCode(...pbkdf2(sha256, pin, salt, { c: pinIterationCount })));
}

export function hashToken(token: string): string {
  const { sha256 } = require('@noble/hashes/sha2.js');
  return btoa(String.fromCharCode(...sha256(new TextEncoder().encode(token))));
}
