import type { ReactElement } from 'react';
import type { Job } from '../../domain/jobs/records';

/** The job's quote and invoice, or the action that creates its invoice. */
export function JobBillingSection(_props: { job: Job }): ReactElement | null {
  return null;
}
