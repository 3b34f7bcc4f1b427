import { findBand, type RangeBand } from '@/domain/tool/bands';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import { type Outcome, presentValue } from '@/domain/tool/result';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import {
  calculateMeld,
  MAX_MELD_POINTS,
  MELD_VARIANTS,
  type MeldPatient,
  type MeldVariant,
} from './calculation';
import { meldInputs } from './inputs';
import { buildMeldSteps } from './steps';
import { MELD_GUIDE, MELD_STRINGS, VARIANT_LABELS } from './strings';

const { describeMortality } = MELD_STRINGS;
const RESULT_UNIT = TOOL_STRINGS.describeMaximum(String(MAX_MELD_POINTS));

/** Wiesner, 2003. */
const ORIGINAL_BANDS: readonly RangeBand[] = [
  {
    min: 6,
    label: 'Baixo risco',
    severity: 'normal',
    rangeText: '6 a 9',
    description: describeMortality('1,9%'),
  },
  {
    min: 10,
    label: 'Risco moderado',
    severity: 'warning',
    rangeText: '10 a 19',
    description: describeMortality('6,0%'),
  },
  {
    min: 20,
    label: 'Alto risco',
    severity: 'critical',
    rangeText: '20 a 29',
    description: describeMortality('19,6%'),
  },
  {
    min: 30,
    label: 'Risco muito alto',
    severity: 'critical',
    rangeText: '30 a 39',
    description: describeMortality('52,6%'),
  },
  {
    min: 40,
    label: 'Risco extremo',
    severity: 'critical',
    rangeText: '40',
    description: describeMortality('71,3%'),
  },
];

/** The mortality figures were measured for the original score only. */
function getBands(variant: MeldVariant | undefined): readonly RangeBand[] {
  return variant === 'original'
    ? ORIGINAL_BANDS
    : ORIGINAL_BANDS.map((band) => ({ ...band, description: undefined }));
}

/** Each variant asks for every input of the variants that precede it. */
function describeEarlierVariants(variant: MeldVariant, patient: MeldPatient): string {
  return MELD_VARIANTS.slice(0, MELD_VARIANTS.indexOf(variant))
    .map((earlier) => `${VARIANT_LABELS[earlier]} ${calculateMeld(earlier, patient)}`)
    .join(' · ');
}

function buildResult({
  variant,
  dialysis,
  ageGroup,
  ...values
}: InputValues<typeof meldInputs>): Outcome {
  const patient = {
    ...values,
    isOnDialysis: dialysis === 'yes',
    isAdolescent: ageGroup === 'adolescent',
  };
  const totalPoints = calculateMeld(variant, patient);
  return {
    status: 'complete',
    result: {
      title: TOOL_STRINGS.total,
      variant: VARIANT_LABELS[variant],
      ...presentValue(totalPoints, 0, getBands(variant)),
      unit: RESULT_UNIT,
      summary:
        variant === 'original'
          ? findBand(ORIGINAL_BANDS, totalPoints).description
          : describeEarlierVariants(variant, patient),
      notices: [{ severity: 'neutral', text: MELD_STRINGS.notPriority }],
      steps: buildMeldSteps(variant, patient),
    },
  };
}

export const meldDefinition: ToolDefinition<typeof meldInputs> = {
  formulaVersion: 1,
  resultTitle: TOOL_STRINGS.total,
  inputs: meldInputs,
  bands: ORIGINAL_BANDS,
  guide: MELD_GUIDE,
  exampleInputs: {
    bilirubinMgDl: '2,8',
    inr: '1,9',
    creatinineMgDl: '0,8',
    sodiumMeqL: '130',
    albuminGDl: '2,7',
    dialysis: 'no',
    ageGroup: 'adult',
    sex: 'female',
  },
  buildPreview: ({ variant }) => ({ unit: RESULT_UNIT, bands: getBands(variant) }),
  buildResult,
};
