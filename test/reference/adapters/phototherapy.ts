import { BILIRUBIN_UNITS } from '@/domain/numbers/units';
import {
  calculateMargin,
  findTreatmentLevel,
  lookUpThresholds,
  requiresSerumConfirmation,
} from '@/domain/tools/phototherapy/calculation';

const [MG_DL] = BILIRUBIN_UNITS;

export function calculateCase(inputs) {
  const thresholds = lookUpThresholds(inputs, inputs.ageHours);
  const bilirubinMgDl = inputs.totalSerumBilirubinMgDl ?? inputs.transcutaneousBilirubinMgDl;
  const comparison = thresholds &&
    bilirubinMgDl && {
      treatmentLevel: findTreatmentLevel(bilirubinMgDl, thresholds, MG_DL),
      phototherapyMarginMgDl: calculateMargin(bilirubinMgDl, thresholds.phototherapy, MG_DL),
      requiresSerumConfirmation: requiresSerumConfirmation(bilirubinMgDl, thresholds),
    };
  return {
    phototherapyThresholdMgDl: thresholds?.phototherapy ?? null,
    escalationThresholdMgDl: thresholds?.escalation ?? null,
    exchangeThresholdMgDl: thresholds?.exchange ?? null,
    ...comparison,
  };
}
