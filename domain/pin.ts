export const minPinLength = 4;
export const maxPinLength = 6;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= minPinLength && pin.length <= maxPinLength;
}
