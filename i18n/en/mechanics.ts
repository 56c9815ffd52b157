export const mechanics = {};

export const mechanicMutationTitles = {};
