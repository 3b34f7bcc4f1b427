import type { FentonMeasure } from '@/data/curves/curve-tables';
import type { ChartPoint } from '@/domain/curves/chart';
import type { LmsScore } from '@/domain/curves/lms';
import { buildLmsSteps } from '@/domain/curves/lms-steps';
import {
  formatMeasurement,
  formatPercentile,
  formatZScore,
  PERCENTILE_DECIMALS,
} from '@/domain/curves/strings';
import { convertFromCanonical, type Unit } from '@/domain/numbers/units';
import type { ToolContext, ToolDefinition } from '@/domain/tool/definition';
import { type DetailRow, type Notice, type Outcome, presentValue } from '@/domain/tool/result';
import type { Step } from '@/domain/tool/steps';

import { calculateAgeWeeks, FENTON_MEASURES, LAST_WEEK, scoreFenton } from './calculation';
import { fentonInputs, type FentonValues, getMeasureUnit } from './inputs';
import { FENTON_GUIDE, FENTON_STRINGS, formatWeeks, SIZE_BANDS } from './strings';

type PointsByMeasure = Partial<Record<FentonMeasure, ChartPoint>>;

/** An entered measurement. Its score is null outside its curves. */
interface Assessment {
  measure: FentonMeasure;
  unit: Unit;
  score: LmsScore | null;
}

const TERM_WEEKS = 37;
const MAX_PLAUSIBLE_Z_SCORE = 5;

function isImplausible({ zScore }: LmsScore): boolean {
  return Math.abs(zScore) > MAX_PLAUSIBLE_Z_SCORE;
}

function describeScore(score: LmsScore, unit: Unit): string {
  const zScoreText = formatZScore(score.zScore);
  return isImplausible(score)
    ? FENTON_STRINGS.describeImplausibleScore(zScoreText)
    : FENTON_STRINGS.describeScore(zScoreText, formatMeasurement(score.lookup.m, unit));
}

function buildDetailRow({ measure, unit, score }: Assessment): DetailRow {
  const { label } = fentonInputs[measure];
  if (!score) return { label, caption: FENTON_STRINGS.beforeFirstWeek, valueText: '—' };
  return {
    label,
    caption: describeScore(score, unit),
    valueText: formatPercentile(score.percentile),
    unit: FENTON_STRINGS.percentileUnit,
  };
}

function buildNotices(assessments: Assessment[], ageWeeks: number): Notice[] {
  const notices = assessments
    .filter(({ score }) => score && isImplausible(score))
    .map(({ measure }): Notice => ({
      severity: 'warning',
      text: FENTON_STRINGS.describeImplausible(fentonInputs[measure].label),
    }));
  if (ageWeeks >= TERM_WEEKS)
    notices.push({ severity: 'neutral', text: FENTON_STRINGS.approximateAtTerm });
  return notices;
}

function buildPoints(assessments: Assessment[], ageText: string): PointsByMeasure {
  const points: PointsByMeasure = {};
  for (const { measure, unit, score } of assessments) {
    if (!score) continue;
    points[measure] = {
      x: score.lookup.position,
      y: convertFromCanonical(score.measurement, unit),
      label: `${ageText} · ${formatMeasurement(score.measurement, unit)}`,
    };
  }
  return points;
}

function buildAgeStep({ gestationalWeeks, gestationalDays }: FentonValues, ageWeeks: number): Step {
  const weeks = { symbol: FENTON_STRINGS.weeks, value: gestationalWeeks, isInput: true };
  const step = {
    kind: 'formula',
    title: FENTON_STRINGS.ageStep,
    result: { value: ageWeeks, decimals: 2 },
  } as const;
  if (gestationalDays === undefined && gestationalWeeks < LAST_WEEK) {
    return {
      ...step,
      explanation: FENTON_STRINGS.midWeek,
      formula: 'weeks + 0.5',
      terms: { weeks },
    };
  }
  const days = { symbol: FENTON_STRINGS.days, value: gestationalDays ?? 0, isInput: true };
  return { ...step, formula: 'weeks + days / 7', terms: { weeks, days } };
}

function buildResult(values: FentonValues, { units }: ToolContext): Outcome<PointsByMeasure> {
  const { sex, gestationalWeeks, gestationalDays } = values;
  const ageWeeks = calculateAgeWeeks(gestationalWeeks, gestationalDays);
  const assessments = FENTON_MEASURES.filter((measure) => values[measure] !== undefined).map(
    (measure) => ({
      measure,
      unit: getMeasureUnit(measure, units),
      score: scoreFenton(measure, sex, ageWeeks, values[measure]),
    }),
  );
  const [weight, ...otherAssessments] = assessments;
  if (!weight?.score) {
    return {
      status: 'notApplicable',
      reason: FENTON_STRINGS.beyondLastWeek,
      alternative: { label: FENTON_STRINGS.openGrowth, toolId: 'growth' },
    };
  }

  const { score, unit } = weight;
  const ageText = formatWeeks(gestationalWeeks, gestationalDays);
  const rows = otherAssessments.map(buildDetailRow);
  return {
    status: 'complete',
    result: {
      title: FENTON_STRINGS.resultTitle,
      variant: ageText,
      ...presentValue(score.percentile, PERCENTILE_DECIMALS, SIZE_BANDS),
      valueText: formatPercentile(score.percentile),
      unit: FENTON_STRINGS.percentileUnit,
      summary: describeScore(score, unit),
      notices: buildNotices(assessments, ageWeeks),
      details: rows.length > 0 ? [{ title: FENTON_STRINGS.otherMeasures, rows }] : [],
      steps: [
        buildAgeStep(values, ageWeeks),
        ...buildLmsSteps(score, {
          symbol: fentonInputs.weightG.label,
          unitLabel: unit.label,
          medianDecimals: 1,
          positionLabel: FENTON_STRINGS.weeks,
        }),
      ],
      output: buildPoints(assessments, ageText),
    },
  };
}

export const fentonDefinition: ToolDefinition<typeof fentonInputs, PointsByMeasure> = {
  formulaVersion: 1,
  resultTitle: FENTON_STRINGS.resultTitle,
  inputs: fentonInputs,
  bands: SIZE_BANDS,
  guide: FENTON_GUIDE,
  exampleInputs: {
    sex: 'female',
    gestationalWeeks: '32',
    gestationalDays: '3',
    weightG: '1650',
    lengthCm: '41',
    headCircumferenceCm: '29,5',
  },
  buildPreview: () => ({ unit: FENTON_STRINGS.percentileUnit }),
  buildResult,
};
