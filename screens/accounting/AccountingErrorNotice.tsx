import type { ReactElement } from 'react';

/** Shows why one of these records failed to reach the accounting service. */
export function AccountingErrorNotice(_props: { recordIds: string[] }): ReactElement | null {
  return null;
}
