import { buildReferenceBands } from '@/domain/electrolytes/reference-bands';
import { formatQuantity, formatTrimmed } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import {
  ALBUMIN_INPUT,
  SODIUM_INPUT,
  UNUSUAL_LAB_VALUE_MESSAGE,
} from '@/domain/tool/common-inputs';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { type Notice, type Outcome, presentValue } from '@/domain/tool/result';
import type { Step } from '@/domain/tool/steps';

import { calculateAnionGap, correctAnionGap, type Electrolytes } from './calculation';
import { ANION_GAP_GUIDE, ANION_GAP_STRINGS } from './strings';

const GAP_UNIT = 'mEq/L';
const GAP_DECIMALS = 1;
const MAX_NORMAL_GAP_MEQ_L = 12;

const BANDS = buildReferenceBands({
  min: 8,
  max: MAX_NORMAL_GAP_MEQ_L,
  below: { label: 'Baixo', description: 'Hipoalbuminemia, paraproteína, lítio ou erro de medida.' },
  above: { label: 'Elevado', description: 'Acidose lática, cetoacidose, uremia ou intoxicação.' },
});

const inputs = {
  sodiumMeqL: { ...SODIUM_INPUT, hint: 'O valor medido, sem corrigir pela glicose.' },
  chlorideMeqL: {
    kind: 'number',
    label: 'Cloro',
    units: SODIUM_INPUT.units,
    min: 50,
    max: 160,
    cautions: [{ below: 75, above: 130, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  bicarbonateMeqL: {
    kind: 'number',
    label: 'Bicarbonato',
    units: SODIUM_INPUT.units,
    min: 1,
    max: 70,
    cautions: [{ above: 45, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  albuminGDl: {
    ...ALBUMIN_INPUT,
    isOptional: true,
    hint: 'Albumina baixa pode esconder um gap elevado.',
  },
} as const satisfies Inputs;

function buildGapStep(electrolytes: Electrolytes): Step {
  return {
    kind: 'formula',
    title: ANION_GAP_STRINGS.title,
    explanation: 'O principal cátion menos os dois principais ânions, sem o potássio.',
    formula: 'sodiumMeqL - (chlorideMeqL + bicarbonateMeqL)',
    terms: {
      sodiumMeqL: { symbol: 'Na', value: electrolytes.sodiumMeqL, isInput: true },
      chlorideMeqL: { symbol: 'Cl', value: electrolytes.chlorideMeqL, isInput: true },
      bicarbonateMeqL: { symbol: 'HCO₃', value: electrolytes.bicarbonateMeqL, isInput: true },
    },
    result: { value: calculateAnionGap(electrolytes), decimals: GAP_DECIMALS, unit: GAP_UNIT },
  };
}

function buildCorrectionStep(gapMeqL: number, albuminGDl: number): Step {
  return {
    kind: 'formula',
    title: 'Correção pela albumina (Figge)',
    explanation: 'Cada 1\u00A0g/dL de albumina abaixo de 4 reduz o gap em 2,5\u00A0mEq/L.',
    formula: 'gapMeqL + 2.5 * (4 - albuminGDl)',
    terms: {
      gapMeqL: { symbol: 'AG', value: gapMeqL },
      albuminGDl: { symbol: 'albumina', value: albuminGDl, isInput: true },
    },
    result: { value: correctAnionGap(gapMeqL, albuminGDl), decimals: GAP_DECIMALS, unit: GAP_UNIT },
  };
}

function isElevated(gapMeqL: number): boolean {
  return roundTo(gapMeqL, GAP_DECIMALS) > MAX_NORMAL_GAP_MEQ_L;
}

function buildNotices(uncorrectedGapMeqL: number, gapMeqL: number): Notice[] {
  if (roundTo(uncorrectedGapMeqL, GAP_DECIMALS) < 0) {
    return [{ severity: 'warning', text: ANION_GAP_STRINGS.negativeGap }];
  }
  const isMasked = isElevated(gapMeqL) && !isElevated(uncorrectedGapMeqL);
  return isMasked ? [{ severity: 'warning', text: ANION_GAP_STRINGS.maskedGap }] : [];
}

function buildResult({ albuminGDl, ...electrolytes }: InputValues<typeof inputs>): Outcome {
  const uncorrectedGapMeqL = calculateAnionGap(electrolytes);
  const hasAlbumin = albuminGDl !== undefined;
  const gapMeqL = hasAlbumin ? correctAnionGap(uncorrectedGapMeqL, albuminGDl) : uncorrectedGapMeqL;
  return {
    status: 'complete',
    result: {
      title: ANION_GAP_STRINGS.title,
      variant: hasAlbumin ? ANION_GAP_STRINGS.corrected : ANION_GAP_STRINGS.uncorrected,
      ...presentValue(gapMeqL, GAP_DECIMALS, BANDS),
      valueText: formatTrimmed(gapMeqL, GAP_DECIMALS),
      unit: GAP_UNIT,
      summary: hasAlbumin
        ? `${ANION_GAP_STRINGS.uncorrected}: ${formatQuantity(uncorrectedGapMeqL, GAP_UNIT, GAP_DECIMALS)}`
        : ANION_GAP_STRINGS.checkReference,
      notices: buildNotices(uncorrectedGapMeqL, gapMeqL),
      steps: [
        buildGapStep(electrolytes),
        ...(hasAlbumin ? [buildCorrectionStep(uncorrectedGapMeqL, albuminGDl)] : []),
      ],
    },
  };
}

export const anionGapDefinition: ToolDefinition<typeof inputs> = {
  formulaVersion: 1,
  resultTitle: ANION_GAP_STRINGS.title,
  inputs,
  bands: BANDS,
  guide: ANION_GAP_GUIDE,
  exampleInputs: {
    sodiumMeqL: '138',
    chlorideMeqL: '102',
    bicarbonateMeqL: '16',
    albuminGDl: '2,8',
  },
  buildPreview: () => ({ unit: GAP_UNIT }),
  buildResult,
};
