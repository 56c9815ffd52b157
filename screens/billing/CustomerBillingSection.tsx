import type { ReactElement } from 'react';

/** The customer's balance, credit, quotes and invoices. */
export function CustomerBillingSection(_props: { customerId: string }): ReactElement | null {
  return null;
}
