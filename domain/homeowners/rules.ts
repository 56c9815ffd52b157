export const homeownerRules = {};
