export const accountingErrors = {} as const;

export const accountingFieldErrors = {} as const;
