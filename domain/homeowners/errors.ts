export const homeownerErrors = {} as const;

export const homeownerFieldErrors = {} as const;
