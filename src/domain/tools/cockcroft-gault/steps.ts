import { BASE_IDEAL_WEIGHT_KG } from '@/domain/anthropometry/body-size';
import {
  calculateCockcroftGault,
  COCKCROFT_GAULT_SEX_FACTORS,
  type RenalPatient,
} from '@/domain/renal/equations';
import { buildRenalTerms } from '@/domain/renal/inputs';
import { CLEARANCE_UNIT } from '@/domain/renal/strings';
import type { Sex } from '@/domain/tool/common-inputs';
import type { FormulaStep } from '@/domain/tool/steps';

import type { DosingWeights } from './dosing-weights';

export function buildClearanceStep(patient: RenalPatient, weightKg: number): FormulaStep {
  return {
    kind: 'formula',
    title: 'Clearance de creatinina',
    explanation: 'Cr é a creatinina sérica, em mg/dL. F vale 0,85 na mulher e 1 no homem.',
    formula: '(140 - ageYears) * weightKg / (72 * creatinineMgDl) * sexFactor',
    terms: {
      ...buildRenalTerms(patient, COCKCROFT_GAULT_SEX_FACTORS[patient.sex]),
      weightKg: { symbol: 'peso', value: weightKg, isInput: true },
    },
    result: {
      value: calculateCockcroftGault(patient, weightKg),
      decimals: 0,
      unit: CLEARANCE_UNIT,
    },
  };
}

export function buildWeightSteps(sex: Sex, { heightCm, weightsKg }: DosingWeights): FormulaStep[] {
  const terms = {
    baseWeightKg: { symbol: 'base', value: BASE_IDEAL_WEIGHT_KG[sex] },
    heightCm: { symbol: 'altura', value: heightCm, isInput: true },
    weightKg: { symbol: 'peso', value: weightsKg.actual, isInput: true },
    idealWeightKg: { symbol: 'ideal', value: weightsKg.ideal, decimals: 1 },
  };
  const idealStep: FormulaStep = {
    kind: 'formula',
    title: 'Peso ideal (Devine)',
    explanation:
      'A base é 45,5\u00A0kg na mulher e 50\u00A0kg no homem. O resultado substitui o peso na equação.',
    formula: 'baseWeightKg + 2.3 * (heightCm / 2.54 - 60)',
    terms,
    result: { value: weightsKg.ideal, decimals: 1, unit: 'kg' },
  };
  if (weightsKg.adjusted === undefined) return [idealStep];
  return [
    idealStep,
    {
      kind: 'formula',
      title: 'Peso ajustado',
      explanation: 'Conta 40% do que excede o peso ideal.',
      formula: 'idealWeightKg + 0.4 * (weightKg - idealWeightKg)',
      terms,
      result: { value: weightsKg.adjusted, decimals: 1, unit: 'kg' },
    },
  ];
}
