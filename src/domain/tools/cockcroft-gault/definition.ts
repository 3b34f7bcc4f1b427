import { appendUnit, formatNumber, formatQuantity } from '@/domain/numbers/format-number';
import { buildClearanceRow, compareEquations, summarizeRows } from '@/domain/renal/comparison';
import { calculateCockcroftGault, type RenalPatient } from '@/domain/renal/equations';
import { RENAL_INPUTS } from '@/domain/renal/inputs';
import { CLEARANCE_UNIT, EQUATION_LABELS } from '@/domain/renal/strings';
import { ADULT_HEIGHT_INPUT, ADULT_WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import {
  type DetailGroup,
  type DetailRow,
  type Notice,
  type Outcome,
  presentValue,
} from '@/domain/tool/result';

import { calculateDosingWeights, type DosingWeights, WEIGHT_BASES } from './dosing-weights';
import { buildClearanceStep, buildWeightSteps } from './steps';
import { CLEARANCE_STRINGS, COCKCROFT_GAULT_GUIDE, WEIGHT_BASIS_LABELS } from './strings';

const OBESITY_BMI_KG_M2 = 30;

const inputs = {
  ...RENAL_INPUTS,
  weightKg: ADULT_WEIGHT_INPUT,
  heightCm: {
    ...ADULT_HEIGHT_INPUT,
    isOptional: true,
    // Devine's ideal weight falls to zero near 100 cm.
    min: 130,
    cautions: [
      { below: 152, message: 'Abaixo de 152\u00A0cm, a fórmula subestima o peso ideal.' },
      ...ADULT_HEIGHT_INPUT.cautions,
    ],
    hint: 'Na obesidade, o peso real superestima o clearance. A altura dá os pesos ideal e ajustado.',
  },
} as const satisfies Inputs;

function buildWeightGroup(
  patient: RenalPatient,
  { weightsKg, usualBasis, bmiKgM2 }: DosingWeights,
): DetailGroup {
  return {
    title: CLEARANCE_STRINGS.weightGroupTitle,
    rows: WEIGHT_BASES.flatMap((basis): DetailRow[] => {
      const weightKg = weightsKg[basis];
      if (weightKg === undefined) return [];
      return [
        {
          ...buildClearanceRow(WEIGHT_BASIS_LABELS[basis], patient, weightKg),
          caption: formatQuantity(weightKg, 'kg', 1),
          status:
            basis === usualBasis
              ? { label: CLEARANCE_STRINGS.usualBasis, severity: 'neutral' }
              : undefined,
        },
      ];
    }),
    footnote: CLEARANCE_STRINGS.describeWeightRule(formatNumber(bmiKgM2, 1)),
  };
}

function summarizeDosingWeights(
  patient: RenalPatient,
  { weightsKg: { ideal, adjusted } }: DosingWeights,
): string {
  const formatClearance = (weightKg: number): string =>
    formatNumber(calculateCockcroftGault(patient, weightKg));
  const adjustedText = adjusted === undefined ? '' : ` · ajustado: ${formatClearance(adjusted)}`;
  return appendUnit(`Pelo peso ideal: ${formatClearance(ideal)}${adjustedText}`, CLEARANCE_UNIT);
}

function buildObesityNotices(
  patient: RenalPatient,
  { weightsKg, bmiKgM2 }: DosingWeights,
): Notice[] {
  if (bmiKgM2 < OBESITY_BMI_KG_M2 || weightsKg.adjusted === undefined) return [];
  const clearanceText = formatQuantity(
    calculateCockcroftGault(patient, weightsKg.adjusted),
    CLEARANCE_UNIT,
  );
  return [{ severity: 'warning', text: CLEARANCE_STRINGS.describeOverestimate(clearanceText) }];
}

function buildResult({ weightKg, heightCm, ...patient }: InputValues<typeof inputs>): Outcome {
  const comparison = compareEquations(EQUATION_LABELS.cockcroftGault, patient, weightKg);
  const result = {
    title: CLEARANCE_STRINGS.title,
    variant: WEIGHT_BASIS_LABELS.actual,
    ...presentValue(calculateCockcroftGault(patient, weightKg), 0),
    unit: CLEARANCE_UNIT,
    summary: summarizeRows(comparison.rows),
    details: [comparison],
    steps: [buildClearanceStep(patient, weightKg)],
  };
  if (heightCm === undefined) return { status: 'complete', result };

  const dosingWeights = calculateDosingWeights(patient.sex, { weightKg, heightCm });
  const weightGroup = buildWeightGroup(patient, dosingWeights);
  return {
    status: 'complete',
    result: {
      ...result,
      summary: summarizeDosingWeights(patient, dosingWeights),
      notices: buildObesityNotices(patient, dosingWeights),
      details: [weightGroup, ...result.details],
      steps: [...result.steps, ...buildWeightSteps(patient.sex, dosingWeights)],
    },
  };
}

export const cockcroftGaultDefinition: ToolDefinition<typeof inputs> = {
  formulaVersion: 1,
  resultTitle: CLEARANCE_STRINGS.title,
  inputs,
  bands: [],
  guide: COCKCROFT_GAULT_GUIDE,
  exampleInputs: {
    sex: 'female',
    ageYears: '72',
    creatinineMgDl: '1,3',
    weightKg: '78',
    heightCm: '165',
  },
  buildPreview: () => ({ unit: CLEARANCE_UNIT }),
  buildResult,
};
