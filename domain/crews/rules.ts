export const crewRules = {};
