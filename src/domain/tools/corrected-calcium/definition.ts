import { buildReferenceBands } from '@/domain/electrolytes/reference-bands';
import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import { CALCIUM_UNITS, convertFromCanonical, findUnit, type Unit } from '@/domain/numbers/units';
import type { RangeBand } from '@/domain/tool/bands';
import { ALBUMIN_INPUT, UNUSUAL_LAB_VALUE_MESSAGE } from '@/domain/tool/common-inputs';
import { buildResultConversionSteps } from '@/domain/tool/conversion-steps';
import type { Preview, ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { type Outcome, presentValue } from '@/domain/tool/result';
import type { Step } from '@/domain/tool/steps';

import { correctCalcium } from './calculation';
import { CORRECTED_CALCIUM_GUIDE } from './strings';

const RESULT_TITLE = 'Cálcio corrigido';

const inputs = {
  calciumMgDl: {
    kind: 'number',
    label: 'Cálcio total',
    units: CALCIUM_UNITS,
    min: 3,
    max: 25,
    belowMinHint: 'Use o cálcio total, não o iônico.',
    cautions: [
      {
        below: 6,
        message:
          'Valor muito baixo. Confira a unidade e se é o cálcio total: o iônico não se corrige.',
      },
      { above: 15, message: UNUSUAL_LAB_VALUE_MESSAGE },
    ],
  },
  albuminGDl: ALBUMIN_INPUT,
} as const satisfies Inputs;

type CalciumValues = InputValues<typeof inputs>;

function buildBands(unit: Unit): RangeBand[] {
  return buildReferenceBands({
    min: roundTo(convertFromCanonical(8.5, unit), unit.decimals),
    max: roundTo(convertFromCanonical(10.5, unit), unit.decimals),
    below: { label: 'Hipocalcemia' },
    above: { label: 'Hipercalcemia' },
  });
}

function buildSteps(
  { calciumMgDl, albuminGDl }: CalciumValues,
  correctedMgDl: number,
  unit: Unit,
): Step[] {
  const correctionStep: Step = {
    kind: 'formula',
    title: 'Correção pela albumina',
    explanation:
      'Cada 1\u00A0g/dL de albumina abaixo de 4 reduz o cálcio total em 0,8\u00A0mg/dL, sem mudar o iônico.',
    formula: 'calciumMgDl + 0.8 * (4 - albuminGDl)',
    terms: {
      calciumMgDl: { symbol: 'Ca', value: calciumMgDl, isInput: true },
      albuminGDl: { symbol: 'albumina', value: albuminGDl, isInput: true },
    },
    result: { value: correctedMgDl, decimals: unit.conversion ? 3 : unit.decimals, unit: 'mg/dL' },
  };
  return [
    correctionStep,
    ...buildResultConversionSteps(RESULT_TITLE, { symbol: 'mg/dL', value: correctedMgDl }, unit),
  ];
}

function buildPreview(_values: Partial<CalciumValues>, context: ToolContext): Preview {
  const unit = findUnit(CALCIUM_UNITS, context.units.calciumMgDl);
  return { unit: unit.label, bands: buildBands(unit) };
}

function buildResult(values: CalciumValues, context: ToolContext): Outcome {
  const unit = findUnit(CALCIUM_UNITS, context.units.calciumMgDl);
  const correctedMgDl = correctCalcium(values.calciumMgDl, values.albuminGDl);
  const corrected = presentValue(
    convertFromCanonical(correctedMgDl, unit),
    unit.decimals,
    buildBands(unit),
  );
  const measured = presentValue(convertFromCanonical(values.calciumMgDl, unit), unit.decimals);
  return {
    status: 'complete',
    result: {
      title: RESULT_TITLE,
      variant: 'Payne',
      ...corrected,
      unit: unit.label,
      summary: `Medido: ${measured.valueText} · Correção: ${formatSignedTrimmed(corrected.value - measured.value)}`,
      steps: buildSteps(values, correctedMgDl, unit),
    },
  };
}

export const correctedCalciumDefinition: ToolDefinition<typeof inputs> = {
  formulaVersion: 1,
  resultTitle: RESULT_TITLE,
  inputs,
  bands: buildBands(CALCIUM_UNITS[0]),
  guide: CORRECTED_CALCIUM_GUIDE,
  exampleInputs: { calciumMgDl: '7,8', albuminGDl: '2,5' },
  buildPreview,
  buildResult,
};
