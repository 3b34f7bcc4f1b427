import type { FormulaStep, Step } from '@/domain/tool/steps';

import {
  calculateMeld,
  calculateTerms,
  calculateUnroundedMeld,
  CREATININE_CAPS_MG_DL,
  MAX_MELD_POINTS,
  MAX_POINTS_WITHOUT_SODIUM,
  type MeldPatient,
  type MeldVariant,
} from './calculation';
import { VARIANT_LABELS } from './strings';

const EQUATIONS: Record<MeldVariant, Pick<FormulaStep, 'formula' | 'explanation'>> = {
  original: {
    formula: '9.57 * ln(creatinineMgDl) + 3.78 * ln(bilirubinMgDl) + 11.2 * ln(inr) + 6.43',
  },
  'meld-na': {
    formula:
      'originalPoints + 1.32 * sodiumDeficitMeqL - 0.033 * originalPoints * sodiumDeficitMeqL',
    explanation:
      'Parte do MELD original, arredondado e limitado a 40. O sódio só conta com MELD acima de 11.',
  },
  'meld-3': {
    formula:
      'sexPoints + 4.56 * ln(bilirubinMgDl) + 0.82 * sodiumDeficitMeqL - 0.24 * sodiumDeficitMeqL * ln(bilirubinMgDl) + 9.09 * ln(inr) + 11.14 * ln(creatinineMgDl) + 1.85 * albuminDeficitGDl - 1.83 * albuminDeficitGDl * ln(creatinineMgDl) + 6',
    explanation: 'S vale 0 em homens adultos e 1,33 em mulheres ou dos 12 aos 17 anos.',
  },
};

function buildLimitSteps(variant: MeldVariant, patient: MeldPatient): Step[] {
  const terms = calculateTerms(variant, patient);
  const capMgDl = CREATININE_CAPS_MG_DL[variant];
  const creatinineText = {
    title: `Creatinina entre 1 e ${capMgDl}`,
    explanation: 'Em diálise, usa-se o limite superior.',
  };
  const steps: Step[] = [
    {
      kind: 'formula',
      title: 'Bilirrubina de no mínimo 1',
      explanation: 'O piso de 1 evita logaritmos negativos.',
      formula: 'max(bilirubinMgDl, 1)',
      terms: { bilirubinMgDl: { symbol: 'BT', value: patient.bilirubinMgDl, isInput: true } },
      result: { value: terms.bilirubinMgDl, decimals: 3, unit: 'mg/dL' },
    },
    {
      kind: 'formula',
      title: 'INR de no mínimo 1',
      formula: 'max(inr, 1)',
      terms: { inr: { symbol: 'INR', value: patient.inr, isInput: true } },
      result: { value: terms.inr, decimals: 3 },
    },
    patient.isOnDialysis
      ? {
          kind: 'text',
          ...creatinineText,
          note: `Paciente em diálise: Cr = ${capMgDl}\u00A0mg/dL.`,
        }
      : {
          kind: 'formula',
          ...creatinineText,
          formula: `min(max(creatinineMgDl, 1), ${capMgDl})`,
          terms: { creatinineMgDl: { symbol: 'Cr', value: patient.creatinineMgDl, isInput: true } },
          result: { value: terms.creatinineMgDl, decimals: 3, unit: 'mg/dL' },
        },
  ];
  if (patient.sodiumMeqL !== undefined) {
    steps.push({
      kind: 'formula',
      title: 'Déficit de sódio (N)',
      explanation: 'O sódio é limitado à faixa de 125 a 137\u00A0mEq/L.',
      formula: '137 - min(max(sodiumMeqL, 125), 137)',
      terms: { sodiumMeqL: { symbol: 'Na', value: patient.sodiumMeqL, isInput: true } },
      result: { value: terms.sodiumDeficitMeqL, decimals: 3 },
    });
  }
  if (patient.albuminGDl !== undefined) {
    steps.push({
      kind: 'formula',
      title: 'Déficit de albumina (A)',
      explanation: 'A albumina é limitada à faixa de 1,5 a 3,5\u00A0g/dL.',
      formula: '3.5 - min(max(albuminGDl, 1.5), 3.5)',
      terms: { albuminGDl: { symbol: 'Alb', value: patient.albuminGDl, isInput: true } },
      result: { value: terms.albuminDeficitGDl, decimals: 3 },
    });
  }
  return steps;
}

function buildEquationStep(variant: MeldVariant, patient: MeldPatient): Step {
  const title = VARIANT_LABELS[variant];
  const { formula, explanation } = EQUATIONS[variant];
  const originalPoints = calculateMeld('original', patient);
  if (variant === 'meld-na' && originalPoints <= MAX_POINTS_WITHOUT_SODIUM) {
    const note = `Com MELD original de ${originalPoints}, o escore não muda.`;
    return { kind: 'text', title, explanation, note };
  }
  const terms = calculateTerms(variant, patient);
  return {
    kind: 'formula',
    title,
    explanation,
    formula,
    terms: {
      bilirubinMgDl: { symbol: 'BT', value: terms.bilirubinMgDl, isInput: true },
      inr: { symbol: 'INR', value: terms.inr, isInput: true },
      creatinineMgDl: { symbol: 'Cr', value: terms.creatinineMgDl, isInput: true },
      sodiumDeficitMeqL: { symbol: 'N', value: terms.sodiumDeficitMeqL },
      albuminDeficitGDl: { symbol: 'A', value: terms.albuminDeficitGDl },
      sexPoints: { symbol: 'S', value: terms.sexPoints },
      originalPoints: { symbol: 'MELD', value: originalPoints },
    },
    result: { value: calculateUnroundedMeld(variant, patient), decimals: 3 },
  };
}

export function buildMeldSteps(variant: MeldVariant, patient: MeldPatient): Step[] {
  const unroundedPoints = calculateUnroundedMeld(variant, patient);
  return [
    ...buildLimitSteps(variant, patient),
    ...(variant === 'meld-na' ? [buildEquationStep('original', patient)] : []),
    buildEquationStep(variant, patient),
    {
      kind: 'formula',
      title: `Teto de ${MAX_MELD_POINTS} e arredondamento`,
      formula: `min(points, ${MAX_MELD_POINTS})`,
      terms: { points: { symbol: 'escore', value: unroundedPoints } },
      result: { value: Math.min(unroundedPoints, MAX_MELD_POINTS), decimals: 0 },
    },
  ];
}
