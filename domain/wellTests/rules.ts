export const wellTestRules = {};
