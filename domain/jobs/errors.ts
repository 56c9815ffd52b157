export const jobErrors = {
  job_status_conflict: {
    status: 409,
    message: 'This job’s status has changed, so that is no longer possible.',
  },
  job_cancelled: {
    status: 409,
    message: 'This job was cancelled. Reopen it, then try again.',
  },
  job_lines_invoiced: {
    status: 409,
    message: 'This job is already invoiced. Make the change on its invoice.',
  },
  request_already_converted: {
    status: 409,
    message: 'Someone has already made a job from this request.',
  },
} as const;

export const jobFieldErrors = {
  arrival_end_not_after_start: 'Choose a later time.',
  well_at_other_site: 'Choose a well at this address.',
  well_has_job_equipment: 'Equipment was logged on this job, so its well cannot change.',
  belongs_to_other_customer: 'This belongs to another customer.',
} as const;
