import { CALCIUM_UNITS, convertToCanonical } from '@/domain/numbers/units';
import { correctCalcium } from '@/domain/tools/corrected-calcium/calculation';

export function calculateCase(inputs) {
  const calciumMgDl =
    inputs.calciumMgDl ?? convertToCanonical(inputs.calciumMmolL, CALCIUM_UNITS[1]);
  return { correctedCalciumMgDl: correctCalcium(calciumMgDl, inputs.albuminGDl) };
}
