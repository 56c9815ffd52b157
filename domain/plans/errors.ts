export const planErrors = {
  receipt_invalid: {
    status: 400,
    message: 'That purchase could not be verified with the store, so nothing was unlocked.',
  },
  receipt_sandbox: { status: 400, message: 'That is a test purchase, which unlocks nothing here.' },
  purchase_of_other_user: {
    status: 403,
    message: 'That subscription was bought with another Wellhead account. Sign in with that one.',
  },
  store_refused: {
    status: 402,
    message: 'The store did not complete the purchase. Check your payment method and try again.',
  },
  store_unreachable: {
    status: 503,
    message: 'Can’t reach the store. Check your signal and try again.',
  },
  store_unavailable: { status: 503, message: 'Subscriptions are not available right now.' },
  owner_required: {
    status: 403,
    message: 'Only an owner can manage the plan. Ask an owner of your company.',
  },
  second_step_required: {
    status: 403,
    message: 'Sign in to the Wellhead app first to set up two-step sign-in.',
  },
  form_expired: { status: 403, message: 'That page was out of date, so nothing was changed.' },
} as const;

export const planFieldErrors = {
  below_used_seats: 'Your team uses {{limit}} seats. Remove a member or an invite first.',
} as const;
