export const homeownerErrors = {
  connect_required: {
    status: 403,
    message: 'The Connect add-on is off, so homeowner links and well care are read-only.',
  },
  checkup_already_booked: { status: 409, message: 'That checkup already has a job.' },
  too_many_requests: {
    status: 429,
    message: 'You’ve sent several requests just now. Call us, or try again in 15 minutes.',
  },
} as const;

export const homeownerFieldErrors = {
  linked_to_other_customer: 'Another customer already signs in with this.',
  too_many_photos: 'Choose at most {{limit}} photos.',
  photo_too_large: 'Each photo can be at most {{limit}} MB.',
} as const;
