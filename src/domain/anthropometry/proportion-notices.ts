import type { Notice } from '@/domain/tool/result';

import { type BodySize, calculateBmi } from './body-size';

/** Wide enough for an extremely preterm infant and for severe obesity. */
const PLAUSIBLE_BMI_KG_M2 = { min: 5, max: 80 };

/** Warns when weight and height are each valid but implausible together, as when swapped. */
export function buildProportionNotices(bodySize: BodySize): Notice[] {
  const bmiKgM2 = calculateBmi(bodySize);
  if (bmiKgM2 >= PLAUSIBLE_BMI_KG_M2.min && bmiKgM2 <= PLAUSIBLE_BMI_KG_M2.max) return [];
  return [
    {
      severity: 'warning',
      text: 'Este peso é improvável para esta altura. Confira os valores e as unidades.',
    },
  ];
}
