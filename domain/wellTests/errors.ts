export const wellTestErrors = {} as const;

export const wellTestFieldErrors = {} as const;
