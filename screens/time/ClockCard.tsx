import type { ReactElement } from 'react';

/** The clock in and out button on Today, with the running time. */
export function ClockCard(): ReactElement | null {
  return null;
}
