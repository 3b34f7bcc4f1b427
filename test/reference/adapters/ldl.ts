import { CHOLESTEROL_UNITS, convertToCanonical, TRIGLYCERIDE_UNITS } from '@/domain/numbers/units';
import {
  calculateLdl,
  calculateNonHdl,
  lookUpMartinHopkinsFactor,
} from '@/domain/tools/ldl/calculation';

export function calculateCase(inputs) {
  const panel = {
    totalCholesterolMgDl:
      inputs.totalCholesterolMgDl ??
      convertToCanonical(inputs.totalCholesterolMmolL, CHOLESTEROL_UNITS[1]),
    hdlMgDl: inputs.hdlMgDl ?? convertToCanonical(inputs.hdlMmolL, CHOLESTEROL_UNITS[1]),
    triglyceridesMgDl:
      inputs.triglyceridesMgDl ??
      convertToCanonical(inputs.triglyceridesMmolL, TRIGLYCERIDE_UNITS[1]),
  };
  const nonHdlMgDl = inputs.nonHdlMgDl ?? calculateNonHdl(panel);
  return {
    nonHdlMgDl,
    martinHopkinsFactor:
      lookUpMartinHopkinsFactor(panel.triglyceridesMgDl, nonHdlMgDl)?.factor ?? null,
    friedewaldLdlMgDl: calculateLdl('friedewald', panel),
    martinHopkinsLdlMgDl: calculateLdl('martinHopkins', panel),
    sampsonLdlMgDl: calculateLdl('sampson', panel),
  };
}
