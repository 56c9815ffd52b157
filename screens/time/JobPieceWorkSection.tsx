import type { ReactElement } from 'react';
import type { Job } from '../../domain/jobs/records';

/** The piece work logged on a job. */
export function JobPieceWorkSection(_props: { job: Job }): ReactElement | null {
  return null;
}
