export const crewErrors = {
  crew_archived: { status: 409, message: 'That crew is archived. Choose another crew.' },
  job_not_movable: {
    status: 409,
    message: 'A finished or cancelled job cannot be moved. Reopen it first.',
  },
} as const;
