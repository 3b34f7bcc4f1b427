export const snap = {} as const;
