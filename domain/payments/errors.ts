export const paymentErrors = {} as const;

export const paymentFieldErrors = {} as const;
