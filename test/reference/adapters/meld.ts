import { BILIRUBIN_UNITS, convertToCanonical, CREATININE_UNITS } from '@/domain/numbers/units';
import { calculateMeld } from '@/domain/tools/meld/calculation';

export function calculateCase(inputs) {
  return {
    totalPoints: calculateMeld(inputs.variant, {
      bilirubinMgDl:
        inputs.bilirubinMgDl ?? convertToCanonical(inputs.bilirubinUmolL, BILIRUBIN_UNITS[1]),
      creatinineMgDl:
        inputs.creatinineMgDl ?? convertToCanonical(inputs.creatinineUmolL, CREATININE_UNITS[1]),
      inr: inputs.inr,
      isOnDialysis: inputs.dialysis,
      sodiumMeqL: inputs.sodiumMeqL ?? undefined,
      albuminGDl: inputs.albuminGDl ?? undefined,
      sex: inputs.sex ?? undefined,
    }),
  };
}
