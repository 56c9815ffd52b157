export const pumpErrors = {
  no_head_required: {
    status: 400,
    message: 'The total head is zero or less, so water flows without a pump. Check the rise.',
  },
  brand_locked: { status: 403, message: 'Unlock this brand to see its curves.' },
  plan_brand_chosen: { status: 409, message: 'You already chose the brand included in your plan.' },
} as const;

export const pumpFieldErrors = {} as const;
