import { convertToCanonical, GLUCOSE_UNITS } from '@/domain/numbers/units';
import { correctSodium } from '@/domain/tools/corrected-sodium/calculation';

export function calculateCase({ method, sodiumMeqL, ...inputs }) {
  const glucoseMgDl =
    inputs.glucoseMgDl ?? convertToCanonical(inputs.glucoseMmolL, GLUCOSE_UNITS[1]);
  return { correctedSodiumMeqL: correctSodium(method, { sodiumMeqL, glucoseMgDl }) };
}
