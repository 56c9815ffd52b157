export const lockTimeoutMinutes = 5;
export const maxPinAttempts = 10;

const lockTimeoutMs = lockTimeoutMinutes * 60_000;
/** Allows for the small corrections that network time makes. */
const clockDriftToleranceMs = 2000;

/** The user can set the wall clock. The monotonic clock cannot be set, but can pause in sleep. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** A wall clock that was set backwards hides the time in the background, so it counts as expired. */
export function hasLockTimeoutExpired(leftAt: ClockReading, returnedAt: ClockReading): boolean {
  const wallElapsedMs = returnedAt.wallMs - leftAt.wallMs;
  const monotonicElapsedMs = returnedAt.monotonicMs - leftAt.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - clockDriftToleranceMs;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= lockTimeoutMs;
}
