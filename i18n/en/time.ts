export const time = {};

export const timeMutationTitles = {};
