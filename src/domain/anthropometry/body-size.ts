import type { Sex } from '@/domain/tool/common-inputs';

export interface BodySize {
  weightKg: number;
  heightCm: number;
}

/** The ideal weight at a height of 60 inches. */
export const BASE_IDEAL_WEIGHT_KG: Record<Sex, number> = { male: 50, female: 45.5 };

/** Returns kg/m². */
export function calculateBmi({ weightKg, heightCm }: BodySize): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** Returns the weight in kg that gives bmiKgM2 at heightCm. */
export function calculateWeightAtBmi(bmiKgM2: number, heightCm: number): number {
  return bmiKgM2 * (heightCm / 100) ** 2;
}

/** Mosteller, 1987. Returns m². */
export function calculateBsa({ weightKg, heightCm }: BodySize): number {
  return Math.sqrt((heightCm * weightKg) / 3600);
}

/** Devine, 1974. Returns kg. */
export function calculateIdealWeight(sex: Sex, heightCm: number): number {
  return BASE_IDEAL_WEIGHT_KG[sex] + 2.3 * (heightCm / 2.54 - 60);
}

export function calculateAdjustedWeight(actualWeightKg: number, idealWeightKg: number): number {
  return idealWeightKg + 0.4 * (actualWeightKg - idealWeightKg);
}
