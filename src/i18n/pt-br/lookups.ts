export const lookups = {} as const;
