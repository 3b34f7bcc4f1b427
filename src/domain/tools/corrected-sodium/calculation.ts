export const BASELINE_GLUCOSE_MG_DL = 100;

/** mEq/L of sodium for each 100 mg/dL of glucose: Katz, 1973, and Hillier, 1999. */
export const SODIUM_FACTORS = { katz: 1.6, hillier: 2.4 };

export type SodiumMethod = keyof typeof SODIUM_FACTORS;

export interface SodiumSample {
  sodiumMeqL: number;
  glucoseMgDl: number;
}

/** Returns mEq/L. A glucose at or under the baseline leaves the sodium unchanged. */
export function correctSodium(
  method: SodiumMethod,
  { sodiumMeqL, glucoseMgDl }: SodiumSample,
): number {
  return sodiumMeqL + SODIUM_FACTORS[method] * (calculateGlucoseExcess(glucoseMgDl) / 100);
}

export function calculateGlucoseExcess(glucoseMgDl: number): number {
  return Math.max(glucoseMgDl - BASELINE_GLUCOSE_MG_DL, 0);
}
