export const team = {};

export const teamMutationTitles = {};
