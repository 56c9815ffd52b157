export const billingErrors = {} as const;

export const billingFieldErrors = {} as const;
