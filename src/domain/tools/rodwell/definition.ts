import { sumValues } from '@/domain/numbers/arithmetic';
import { formatQuantity } from '@/domain/numbers/format-number';
import { removeFloatError } from '@/domain/numbers/rounding';
import type { RangeBand } from '@/domain/tool/bands';
import type { ToolDefinition } from '@/domain/tool/definition';
import {
  type DetailRow,
  type InvalidOutcome,
  type Notice,
  type Outcome,
  presentValue,
} from '@/domain/tool/result';
import { classifyPoints } from '@/domain/tool/score';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import { calculateRodwell, type RodwellSample } from './calculation';
import { type CriterionDescription, describeCriteria } from './criteria';
import { IMMATURE_KEYS, rodwellInputs, type RodwellValues } from './inputs';
import { buildImmatureStep, buildIndexSteps, buildReferenceSteps, buildSumStep } from './steps';
import { describeReference, RODWELL_GUIDE, RODWELL_STRINGS } from './strings';

const POSITIVE_MIN_POINTS = 3;
const POINT_RANGE = { minPoints: 0, maxPoints: 7 };
const RESULT_UNIT = TOOL_STRINGS.describeMaximum(String(POINT_RANGE.maxPoints));

const BANDS: readonly RangeBand[] = [
  {
    min: 0,
    label: 'Sepse improvável',
    severity: 'normal',
    rangeText: '0 a 2',
    description: 'Sepse ausente em 99% dos casos.',
  },
  {
    min: POSITIVE_MIN_POINTS,
    label: 'Triagem positiva',
    severity: 'critical',
    rangeText: '3 a 7',
    description: 'Sepse presente em 31% dos casos.',
  },
];

function sumImmaturePercent(values: Partial<RodwellValues>): number {
  return sumValues(IMMATURE_KEYS.map((key) => values[key] ?? 0));
}

function checkValues(values: Partial<RodwellValues>): InvalidOutcome | undefined {
  const totalPercent = removeFloatError(
    (values.segmentedPercent ?? 0) + sumImmaturePercent(values),
  );
  const lastFilledKey = IMMATURE_KEYS.findLast((key) => values[key]);
  if (totalPercent <= 100 || !lastFilledKey) return undefined;
  const message = RODWELL_STRINGS.describeExcess(formatQuantity(totalPercent, '%', 2));
  return { status: 'invalid', errors: { [lastFilledKey]: message } };
}

function buildNotices({ segmentedPercent, immaturePercent }: RodwellSample): Notice[] {
  if (segmentedPercent > 0) return [];
  return immaturePercent > 0
    ? [{ severity: 'warning', text: RODWELL_STRINGS.noMatureNeutrophils }]
    : [{ severity: 'critical', text: RODWELL_STRINGS.noNeutrophils }];
}

function buildCriterionRow({ isMet, ...row }: CriterionDescription): DetailRow {
  return { ...row, status: isMet ? { label: '+1', severity: 'warning' } : undefined };
}

function buildResult(values: RodwellValues): Outcome {
  const sample = {
    ...values,
    immaturePercent: sumImmaturePercent(values),
    hasDegenerativeChanges: values.degenerativeChanges === 'yes',
  };
  const score = calculateRodwell(sample);
  const criteria = describeCriteria(sample, score);
  // Three criteria need neutrophils, so a low total without any must not read as reassuring.
  const isUnderestimated = score.neutrophilsPerMm3 === 0 && score.totalPoints < POSITIVE_MIN_POINTS;
  return {
    status: 'complete',
    result: {
      title: TOOL_STRINGS.total,
      ...presentValue(score.totalPoints, 0),
      unit: RESULT_UNIT,
      classification: isUnderestimated
        ? undefined
        : classifyPoints(BANDS, score.totalPoints, POINT_RANGE),
      summary: isUnderestimated ? RODWELL_STRINGS.underestimated : describeReference(score),
      notices: buildNotices(sample),
      details: [{ title: RODWELL_STRINGS.criteriaTitle, rows: criteria.map(buildCriterionRow) }],
      steps: [
        buildImmatureStep(values, sample.immaturePercent),
        ...buildIndexSteps(sample, score),
        ...buildReferenceSteps(score),
        buildSumStep(criteria, score.totalPoints),
      ],
    },
  };
}

export const rodwellDefinition: ToolDefinition<typeof rodwellInputs> = {
  formulaVersion: 1,
  resultTitle: TOOL_STRINGS.total,
  inputs: rodwellInputs,
  bands: BANDS,
  guide: RODWELL_GUIDE,
  exampleInputs: {
    ageHours: '26',
    birthWeightG: '2900',
    leukocytesPerMm3: '18000',
    segmentedPercent: '48',
    bandPercent: '14',
    metamyelocytePercent: '2',
    plateletsPerMm3: '135000',
    degenerativeChanges: 'no',
  },
  checkValues,
  buildPreview: () => ({ unit: RESULT_UNIT }),
  buildResult,
};
