export const mechanicErrors = {} as const;

export const mechanicFieldErrors = {} as const;
