export const mechanicRules = {};
