export const timeErrors = {} as const;

export const timeFieldErrors = {} as const;
