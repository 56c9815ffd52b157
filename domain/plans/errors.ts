export const planErrors = {} as const;

export const planFieldErrors = {} as const;
