import {
  type BodySize,
  calculateBmi,
  calculateWeightAtBmi,
} from '@/domain/anthropometry/body-size';
import { buildProportionNotices } from '@/domain/anthropometry/proportion-notices';
import { appendUnit, formatNumber } from '@/domain/numbers/format-number';
import { convertFromCanonical, findUnit, WEIGHT_UNITS } from '@/domain/numbers/units';
import { ADULT_HEIGHT_INPUT, ADULT_WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { type NotApplicableOutcome, type Outcome, presentValue } from '@/domain/tool/result';
import type { Step } from '@/domain/tool/steps';

import { BMI_REFERENCES } from './bands';
import { BMI_GUIDE } from './strings';

const RESULT_TITLE = 'IMC';
const BMI_UNIT = 'kg/m²';

const CHILD_OUTCOME: NotApplicableOutcome = {
  status: 'notApplicable',
  reason: 'Em crianças e adolescentes, o IMC é classificado por idade e sexo.',
  alternative: { label: 'Abrir curvas de crescimento', toolId: 'growth' },
};

/** A child's measurements would fail the adult limits, and that error would hide CHILD_OUTCOME. */
const UNLESS_CHILD = { ageGroup: ['', 'adult', 'elderly'] };

const inputs = {
  ageGroup: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Faixa etária',
    hint: 'Adulto: 19 a 59 anos. Idoso: 60 ou mais.',
    options: [
      { value: 'child', label: 'Até 18 anos' },
      { value: 'adult', label: 'Adulto' },
      { value: 'elderly', label: 'Idoso' },
    ],
  },
  weightKg: { ...ADULT_WEIGHT_INPUT, visibleWhen: UNLESS_CHILD },
  heightCm: { ...ADULT_HEIGHT_INPUT, visibleWhen: UNLESS_CHILD },
} as const satisfies Inputs;

function buildSteps({ weightKg, heightCm }: BodySize, bmiKgM2: number): Step[] {
  const heightM = heightCm / 100;
  return [
    {
      kind: 'formula',
      title: 'Altura em metros',
      formula: 'heightCm / 100',
      terms: { heightCm: { symbol: 'cm', value: heightCm, isInput: true } },
      result: { value: heightM, decimals: 3, unit: 'm' },
    },
    {
      kind: 'formula',
      title: 'Índice de massa corporal',
      formula: 'weightKg / heightM ** 2',
      terms: {
        weightKg: { symbol: 'peso', value: weightKg, isInput: true },
        heightM: { symbol: 'altura', value: heightM },
      },
      result: { value: bmiKgM2, decimals: 1, unit: BMI_UNIT },
    },
  ];
}

function buildResult(
  { ageGroup, weightKg, heightCm }: InputValues<typeof inputs>,
  context: ToolContext,
): Outcome {
  if (ageGroup === 'child' || weightKg === undefined || heightCm === undefined)
    return CHILD_OUTCOME;
  const bodySize = { weightKg, heightCm };
  const { name, bands, normalRangeKgM2 } = BMI_REFERENCES[ageGroup];
  const bmiKgM2 = calculateBmi(bodySize);
  const weightUnit = findUnit(WEIGHT_UNITS, context.units.weightKg);
  const normalWeightsText = normalRangeKgM2
    .map((limitKgM2) => convertFromCanonical(calculateWeightAtBmi(limitKgM2, heightCm), weightUnit))
    .map((weight) => formatNumber(weight, 1))
    .join(' a ');
  return {
    status: 'complete',
    result: {
      title: RESULT_TITLE,
      variant: name,
      ...presentValue(bmiKgM2, 1, bands),
      unit: BMI_UNIT,
      summary: `Eutrofia nesta altura: ${appendUnit(normalWeightsText, weightUnit.label)}`,
      notices: buildProportionNotices(bodySize),
      steps: buildSteps(bodySize, bmiKgM2),
    },
  };
}

export const bmiDefinition: ToolDefinition<typeof inputs> = {
  formulaVersion: 1,
  resultTitle: RESULT_TITLE,
  inputs,
  bands: BMI_REFERENCES.adult.bands,
  guide: BMI_GUIDE,
  exampleInputs: { ageGroup: 'adult', weightKg: '78', heightCm: '172' },
  buildPreview: ({ ageGroup = 'adult' }) => ({
    unit: BMI_UNIT,
    bands: ageGroup === 'child' ? [] : BMI_REFERENCES[ageGroup].bands,
  }),
  buildResult,
};
