export const homeowners = {};

export const homeownerMutationTitles = {};
