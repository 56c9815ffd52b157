import type { FlowTest, FlowTestPhase } from './records';

const minuteMs = 60_000;

export type FlowTestStatus = FlowTestPhase | 'finished';

export function getFlowTestStatus({ pumpStoppedAt, finishedAt }: FlowTest): FlowTestStatus {
  if (finishedAt !== null) {
    return 'finished';
  }
  return pumpStoppedAt === null ? 'pumping' : 'recovery';
}

/** Never negative, because the instants can come from two phones whose clocks differ. */
export function countMinutesBetween(start: string, end: string): number {
  return Math.max(0, Date.parse(end) - Date.parse(start)) / minuteMs;
}

export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + Math.round(minutes * minuteMs)).toISOString();
}

/** The duration of `phase` at the instant `now`. It derives from stored instants only. */
export function getPhaseMinutes(test: FlowTest, phase: FlowTestPhase, now: string): number {
  const pumpingEnd = test.pumpStoppedAt ?? now;
  return phase === 'pumping'
    ? countMinutesBetween(test.startedAt, pumpingEnd)
    : countMinutesBetween(pumpingEnd, test.finishedAt ?? now);
}

/** Elapsed times are entered and shown in tenths of a minute. */
export function roundMinutes(minutes: number): number {
  return Math.round(minutes * 10) / 10;
}
