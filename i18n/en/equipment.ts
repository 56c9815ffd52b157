export const equipment = {};

export const equipmentMutationTitles = {};
