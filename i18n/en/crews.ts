export const crews = {};

export const crewMutationTitles = {};
