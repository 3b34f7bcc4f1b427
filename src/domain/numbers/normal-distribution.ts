import erf from '@stdlib/math-base-special-erf';

/** Returns the probability that a standard normal variable is at most zScore. */
export function calculateNormalCdf(zScore: number): number {
  return (1 + erf(zScore / Math.SQRT2)) / 2;
}
