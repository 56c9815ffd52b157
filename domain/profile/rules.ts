export const profileRules = {};
