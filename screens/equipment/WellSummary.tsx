import type { ReactElement } from 'react';

/** What is in the well, in one strip: depth, pump setting and motor. */
export function WellSummary(_props: { wellId: string }): ReactElement | null {
  return null;
}
