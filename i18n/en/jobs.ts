export const jobs = {
  statuses: {
    requested: 'Requested',
    scheduled: 'Scheduled',
    in_progress: 'In progress',
    done: 'Done',
    invoiced: 'Invoiced',
    cancelled: 'Cancelled',
  },
};

export const jobMutationTitles = {
  createJob: 'New job',
};
