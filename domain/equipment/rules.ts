export const equipmentRules = {};
