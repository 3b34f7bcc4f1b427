import type { RangeBand } from '@/domain/tool/bands';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import { type Outcome, presentValue } from '@/domain/tool/result';
import { getRateText, listRiskBands } from '@/domain/tool/risk-table';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import {
  calculateMeld,
  MAX_MELD_POINTS,
  MELD_VARIANTS,
  type MeldPatient,
  type MeldVariant,
} from './calculation';
import { meldInputs } from './inputs';
import { MORTALITY } from './mortality';
import { buildMeldSteps } from './steps';
import { MELD_GUIDE, NOT_PRIORITY_TEXT, VARIANT_LABELS } from './strings';

const RESULT_UNIT = TOOL_STRINGS.describeMaximum(String(MAX_MELD_POINTS));

function getBands(variant: MeldVariant | undefined): readonly RangeBand[] {
  return variant === 'original' ? listRiskBands(MORTALITY) : MORTALITY.rows;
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
          ? `${MORTALITY.event}: ${getRateText(MORTALITY, totalPoints)}`
          : describeEarlierVariants(variant, patient),
      notices: [{ severity: 'neutral', text: NOT_PRIORITY_TEXT }],
      steps: buildMeldSteps(variant, patient),
    },
  };
}

export const meldDefinition: ToolDefinition<typeof meldInputs> = {
  formulaVersion: 1,
  resultTitle: TOOL_STRINGS.total,
  inputs: meldInputs,
  bands: getBands('original'),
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
