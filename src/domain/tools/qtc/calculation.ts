export const QTC_METHODS = ['bazett', 'fridericia', 'framingham'] as const;

export type QtcMethod = (typeof QTC_METHODS)[number];

export function calculateRrSeconds(heartRateBpm: number): number {
  return 60 / heartRateBpm;
}

/** Returns ms. */
export function calculateQtc(method: QtcMethod, qtMs: number, rrSeconds: number): number {
  switch (method) {
    case 'bazett':
      return qtMs / Math.sqrt(rrSeconds);
    case 'fridericia':
      return qtMs / Math.cbrt(rrSeconds);
    case 'framingham':
      // The published 0.154 applies to a QT in seconds.
      return qtMs + 154 * (1 - rrSeconds);
  }
}
