import type { ReactElement } from 'react';

/** A well's checkup interval and next checkup. */
export function WellCareSection(_props: { wellId: string }): ReactElement | null {
  return null;
}
