export const minPinLength = 4;
export const maxPinLength = 6;

/** PBKDF2 takes about 250 ms on Hermes. Stored hashes depend on this value. */
export const pinHashIterationCount = 5000;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= minPinLength && pin.length <= maxPinLength;
}
