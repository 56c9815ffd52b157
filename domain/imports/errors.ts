export const importErrors = {} as const;

export const importFieldErrors = {} as const;
