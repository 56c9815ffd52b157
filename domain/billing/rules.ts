export const billingRules = {};
