export const settings = {};

export const profileMutationTitles = {};
