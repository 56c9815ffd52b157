import { useEffect, useState } from 'react';
import { getPhaseMinutes } from '../../domain/wellTests/flowTestTimer';
import type { FlowTest, FlowTestPhase } from '../../domain/wellTests/records';
import { formatTimer } from './wellTestText';

const refreshIntervalMs = 500;

/** The running time of `phase` as text. The interval only redraws it, and counts nothing. */
export function usePhaseTimer(test: FlowTest, phase: FlowTestPhase): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, []);
  return formatTimer(getPhaseMinutes(test, phase, now));
}
