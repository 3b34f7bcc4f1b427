import { buildReferenceBands } from '@/domain/electrolytes/reference-bands';
import { formatNumber, formatTrimmed } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import { GLUCOSE_UNITS } from '@/domain/numbers/units';
import { type Band, findBand } from '@/domain/tool/bands';
import { SODIUM_INPUT, UNUSUAL_LAB_VALUE_MESSAGE } from '@/domain/tool/common-inputs';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { Inputs } from '@/domain/tool/inputs';
import { type DetailRow, type Notice, type Outcome, presentValue } from '@/domain/tool/result';
import type { Step } from '@/domain/tool/steps';

import {
  BASELINE_GLUCOSE_MG_DL,
  calculateGlucoseExcess,
  correctSodium,
  SODIUM_FACTORS,
  type SodiumMethod,
  type SodiumSample,
} from './calculation';
import { CORRECTED_SODIUM_GUIDE, METHOD_LABELS, SODIUM_STRINGS } from './strings';

const SODIUM_UNIT = 'mEq/L';

const BANDS = buildReferenceBands({
  min: 135,
  max: 145,
  below: { label: 'Hiponatremia' },
  above: { label: 'Hipernatremia' },
});

const inputs = {
  sodiumMeqL: SODIUM_INPUT,
  glucoseMgDl: {
    kind: 'number',
    label: 'Glicose',
    units: GLUCOSE_UNITS,
    min: 20,
    max: 2700,
    cautions: [{ below: 70, above: 1500, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
} as const satisfies Inputs;

function findSodiumBand(method: SodiumMethod, sample: SodiumSample): Band {
  return findBand(BANDS, roundTo(correctSodium(method, sample), 0));
}

function buildMethodRow(method: SodiumMethod, sample: SodiumSample): DetailRow {
  const { label, severity } = findSodiumBand(method, sample);
  return {
    label: METHOD_LABELS[method],
    caption: `Fator ${formatTrimmed(SODIUM_FACTORS[method])}`,
    valueText: formatNumber(correctSodium(method, sample)),
    unit: SODIUM_UNIT,
    status: { label, severity },
  };
}

function buildNotices(sample: SodiumSample): Notice[] {
  if (sample.glucoseMgDl <= BASELINE_GLUCOSE_MG_DL)
    return [{ severity: 'neutral', text: SODIUM_STRINGS.noCorrection }];
  const katzBand = findSodiumBand('katz', sample);
  const hillierBand = findSodiumBand('hillier', sample);
  if (katzBand === hillierBand) return [];
  return [
    {
      severity: 'warning',
      text: SODIUM_STRINGS.describeDisagreement(katzBand.label, hillierBand.label),
    },
  ];
}

function buildExcessStep(glucoseMgDl: number): Step {
  return {
    kind: 'formula',
    title: 'Excesso de glicose',
    explanation: 'A glicose acima de 100\u00A0mg/dL puxa água das células e dilui o sódio.',
    formula: `max(glucoseMgDl - ${BASELINE_GLUCOSE_MG_DL}, 0)`,
    terms: { glucoseMgDl: { symbol: 'glicose', value: glucoseMgDl, isInput: true } },
    result: { value: calculateGlucoseExcess(glucoseMgDl), decimals: 1, unit: 'mg/dL' },
  };
}

function buildCorrectionStep(method: SodiumMethod, sample: SodiumSample): Step {
  return {
    kind: 'formula',
    title: `Correção de ${METHOD_LABELS[method]}`,
    formula: `sodiumMeqL + ${SODIUM_FACTORS[method]} * (excessMgDl / 100)`,
    terms: {
      sodiumMeqL: { symbol: 'Na', value: sample.sodiumMeqL, isInput: true },
      excessMgDl: { symbol: 'excesso', value: calculateGlucoseExcess(sample.glucoseMgDl) },
    },
    result: { value: correctSodium(method, sample), decimals: 0, unit: SODIUM_UNIT },
  };
}

function buildResult(sample: SodiumSample): Outcome {
  const hillierRow = buildMethodRow('hillier', sample);
  return {
    status: 'complete',
    result: {
      title: SODIUM_STRINGS.title,
      variant: SODIUM_STRINGS.variant,
      ...presentValue(correctSodium('katz', sample), 0, BANDS),
      unit: SODIUM_UNIT,
      summary: SODIUM_STRINGS.describeHillier(hillierRow.valueText),
      notices: buildNotices(sample),
      details: [
        {
          title: SODIUM_STRINGS.comparisonTitle,
          rows: [buildMethodRow('katz', sample), hillierRow],
        },
      ],
      steps: [
        buildExcessStep(sample.glucoseMgDl),
        buildCorrectionStep('katz', sample),
        buildCorrectionStep('hillier', sample),
      ],
    },
  };
}

export const correctedSodiumDefinition: ToolDefinition<typeof inputs> = {
  formulaVersion: 1,
  resultTitle: SODIUM_STRINGS.title,
  inputs,
  bands: BANDS,
  guide: CORRECTED_SODIUM_GUIDE,
  exampleInputs: { sodiumMeqL: '126', glucoseMgDl: '600' },
  buildPreview: () => ({ unit: SODIUM_UNIT }),
  buildResult,
};
