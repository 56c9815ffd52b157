import type { Job, JobStatus, ServiceRequest } from '../jobs/records';

export const maxRequestPhotoCount = 5;

/** The steps that a homeowner sees, in order. */
export const requestSteps = ['sent', 'accepted', 'scheduled', 'started', 'done'] as const;
export type RequestProgress = (typeof requestSteps)[number] | 'closed';

const progressByJobStatus: Record<JobStatus, RequestProgress> = {
  requested: 'accepted',
  scheduled: 'scheduled',
  in_progress: 'started',
  done: 'done',
  invoiced: 'done',
  cancelled: 'closed',
};

/** `job` is the record of `request.jobId`. */
export function getRequestProgress(request: ServiceRequest, job: Job | undefined): RequestProgress {
  if (job) {
    return progressByJobStatus[job.status];
  }
  return request.status === 'closed' ? 'closed' : 'sent';
}
