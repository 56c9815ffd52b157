import type { ReactElement } from 'react';
import type { Job } from '../../domain/jobs/records';

/** The equipment that went in and came out on a job, with the action that logs more. */
export function JobEquipmentSection(_props: { job: Job }): ReactElement | null {
  return null;
}
