export const timeRules = {};
