export const billing = {};

export const billingMutationTitles = {};
