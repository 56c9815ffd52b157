export const maxKioskPinAttempts = 5;

const minuteMs = 60_000;
const firstLockoutMinutes = 5;
const maxLockoutMinutes = 60;

/** The consecutive wrong entries of one PIN. */
export interface PinFailures {
  count: number;
  lastFailedAtMs: number;
}

/**
 * The minutes until the next attempt is allowed, rounded up, or 0. The lockout starts at
 * `maxKioskPinAttempts` failures and doubles with each further one.
 */
export function getLockoutMinutes({ count, lastFailedAtMs }: PinFailures, nowMs: number): number {
  if (count < maxKioskPinAttempts) {
    return 0;
  }
  const durationMinutes = Math.min(
    firstLockoutMinutes * 2 ** (count - maxKioskPinAttempts),
    maxLockoutMinutes,
  );
  return Math.max(Math.ceil(durationMinutes - (nowMs - lastFailedAtMs) / minuteMs), 0);
}
