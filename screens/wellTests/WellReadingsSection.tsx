import type { ReactElement } from 'react';

/** The latest readings and flow tests of a well. */
export function WellReadingsSection(_props: { wellId: string }): ReactElement | null {
  return null;
}
