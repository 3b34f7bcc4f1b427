export const vitals = {} as const;
