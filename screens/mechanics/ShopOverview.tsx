import type { ReactElement } from 'react';

/** The mechanic's own work, shown on Today in place of a crew's jobs. */
export function ShopOverview(): ReactElement | null {
  return null;
}
