export const crewErrors = {} as const;

export const crewFieldErrors = {} as const;
