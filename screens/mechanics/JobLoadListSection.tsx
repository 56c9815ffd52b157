import type { ReactElement } from 'react';
import type { Job } from '../../domain/jobs/records';

/** What goes on the truck for a job. */
export function JobLoadListSection(_props: { job: Job }): ReactElement | null {
  return null;
}
