import { defineGfrTool } from '@/domain/renal/define-gfr-tool';
import { calculateCkdEpi, CKD_EPI_CONSTANTS } from '@/domain/renal/equations';
import { buildRenalTerms } from '@/domain/renal/inputs';
import { EQUATION_LABELS } from '@/domain/renal/strings';

import { CKD_EPI_GUIDE } from './strings';

export const ckdEpiDefinition = defineGfrTool({
  label: EQUATION_LABELS.ckdEpi,
  formulaVersion: 1,
  guide: CKD_EPI_GUIDE,
  constantsStep: {
    kind: 'text',
    title: 'Constantes de cada sexo',
    explanation: 'Mulher: κ = 0,7; α = −0,241; F = 1,012.\nHomem: κ = 0,9; α = −0,302; F = 1.',
  },
  calculateGfr: calculateCkdEpi,
  buildFormula(patient) {
    const { kappa, alpha, sexFactor } = CKD_EPI_CONSTANTS[patient.sex];
    return {
      formula:
        '142 * min(creatinineMgDl / kappa, 1) ** alpha * max(creatinineMgDl / kappa, 1) ** -1.200 * 0.9938 ** ageYears * sexFactor',
      terms: {
        ...buildRenalTerms(patient, sexFactor),
        kappa: { symbol: 'κ', value: kappa },
        alpha: { symbol: 'α', value: alpha },
      },
    };
  },
});
