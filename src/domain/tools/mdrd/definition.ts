import { defineGfrTool } from '@/domain/renal/define-gfr-tool';
import { calculateMdrd, MDRD_SEX_FACTORS } from '@/domain/renal/equations';
import { buildRenalTerms } from '@/domain/renal/inputs';
import { EQUATION_LABELS } from '@/domain/renal/strings';

import { MDRD_GUIDE } from './strings';

export const mdrdDefinition = defineGfrTool({
  label: EQUATION_LABELS.mdrd,
  formulaVersion: 1,
  guide: MDRD_GUIDE,
  constantsStep: {
    kind: 'text',
    title: 'Fator de cada sexo',
    explanation: 'Mulher: F = 0,742. Homem: F = 1.',
  },
  calculateGfr: calculateMdrd,
  buildFormula: (patient) => ({
    formula: '175 * creatinineMgDl ** -1.154 * ageYears ** -0.203 * sexFactor',
    terms: buildRenalTerms(patient, MDRD_SEX_FACTORS[patient.sex]),
  }),
});
