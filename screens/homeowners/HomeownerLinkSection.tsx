import type { ReactElement } from 'react';

/** Invites a customer to the homeowner app, or unlinks them. */
export function HomeownerLinkSection(_props: { customerId: string }): ReactElement | null {
  return null;
}
