import {
  type BodySize,
  calculateAdjustedWeight,
  calculateBmi,
  calculateIdealWeight,
} from '@/domain/anthropometry/body-size';
import { roundTo } from '@/domain/numbers/rounding';
import type { Sex } from '@/domain/tool/common-inputs';

export const WEIGHT_BASES = ['actual', 'ideal', 'adjusted'] as const;

type WeightBasis = (typeof WEIGHT_BASES)[number];

export interface DosingWeights {
  heightCm: number;
  /** Rounded as displayed. */
  bmiKgM2: number;
  /** The adjusted weight exists only when the actual weight exceeds the ideal one. */
  weightsKg: { actual: number; ideal: number; adjusted?: number };
  usualBasis: WeightBasis;
}

function selectUsualBasis(bmiKgM2: number, exceedsIdealWeight: boolean): WeightBasis {
  if (bmiKgM2 < 18.5 || !exceedsIdealWeight) return 'actual';
  return bmiKgM2 < 25 ? 'ideal' : 'adjusted';
}

export function calculateDosingWeights(sex: Sex, bodySize: BodySize): DosingWeights {
  const { weightKg, heightCm } = bodySize;
  const idealWeightKg = calculateIdealWeight(sex, heightCm);
  const exceedsIdealWeight = weightKg > idealWeightKg;
  const bmiKgM2 = roundTo(calculateBmi(bodySize), 1);
  return {
    heightCm,
    bmiKgM2,
    weightsKg: {
      actual: weightKg,
      ideal: idealWeightKg,
      adjusted: exceedsIdealWeight ? calculateAdjustedWeight(weightKg, idealWeightKg) : undefined,
    },
    usualBasis: selectUsualBasis(bmiKgM2, exceedsIdealWeight),
  };
}
