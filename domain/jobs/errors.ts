export const jobErrors = {
  job_status_conflict: {
    status: 409,
    message: 'This job’s status has changed, so that is no longer possible.',
  },
} as const;

export const jobFieldErrors = {} as const;
