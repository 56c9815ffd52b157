export const teamRules = {};
