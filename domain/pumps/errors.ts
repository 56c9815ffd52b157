export const pumpErrors = {
  no_head_required: {
    status: 400,
    message: 'The total head is zero or less, so water flows without a pump. Check the rise.',
  },
  brand_locked: { status: 403, message: 'Unlock this brand to see its curves.' },
  plan_brand_chosen: { status: 409, message: 'You already chose the brand included in your plan.' },
} as const;

export const pumpFieldErrors = {
  fitting_size_unlisted: 'The table stops at {{limit}} in pipe. Add these to the pipe length.',
  too_few_points: 'Enter at least {{limit}} points of the curve.',
  too_many_points: 'Enter at most {{limit}} points of the curve.',
  flow_repeated: 'Another point has this flow.',
  head_rises: 'This should go down as flow goes up.',
  curve_exists: 'Your company already has a curve for this pump.',
} as const;
