export const teamErrors = {} as const;

export const teamFieldErrors = {} as const;
