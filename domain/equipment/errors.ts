export const equipmentErrors = {} as const;

export const equipmentFieldErrors = {} as const;
