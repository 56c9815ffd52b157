export const wellTests = {};

export const wellTestMutationTitles = {};
