import { useRef } from 'react';
import type { ClockDirection } from '../../domain/time/clockRules';
import type { Shift } from '../../domain/time/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { usePlatform } from '../../store/hooks';

/** The button changes from Clock in to Clock out in place, so a double tap would do both. */
const debounceMs = 700;

/** A later reading no longer tells where the clock event happened. */
const locationTimeoutMs = 120_000;

export interface Clock {
  clockIn(): void;
  clockOut(shift: Shift): void;
}

/** Queues a clock event at once, and attaches the location when and if it arrives. */
export function useClock(): Clock {
  const submit = useSubmitMutations();
  const { generateId, locator } = usePlatform();
  const lastEventMs = useRef(0);

  async function attachLocation(id: string, direction: ClockDirection): Promise<void> {
    const startMs = Date.now();
    const reading = await locator.readLocation();
    if (reading.outcome === 'located' && Date.now() - startMs < locationTimeoutMs) {
      submit({
        type: 'attachClockLocation',
        input: { id, direction, lat: reading.lat, lng: reading.lng },
      });
    }
  }

  function submitEvent(id: string, direction: ClockDirection): void {
    if (Math.abs(Date.now() - lastEventMs.current) < debounceMs) {
      return;
    }
    const input = { id, at: new Date().toISOString() };
    if (submit(direction === 'in' ? { type: 'clockIn', input } : { type: 'clockOut', input })) {
      lastEventMs.current = Date.now();
      attachLocation(id, direction);
    }
  }

  return {
    clockIn: () => submitEvent(generateId(), 'in'),
    clockOut: shift => submitEvent(shift.id, 'out'),
  };
}
