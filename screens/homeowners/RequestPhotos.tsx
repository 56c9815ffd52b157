import type { ReactElement } from 'react';

/** The photos that a homeowner sent with a service request. */
export function RequestPhotos(_props: { requestId: string }): ReactElement | null {
  return null;
}
