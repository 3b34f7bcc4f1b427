import type { ChartPoint } from '@/domain/curves/chart';
import type { LmsScore } from '@/domain/curves/lms';
import {
  formatMeasurement,
  formatPercentile,
  formatZScore,
  Z_SCORE_DECIMALS,
} from '@/domain/curves/strings';
import type { Unit } from '@/domain/numbers/units';
import type { Preview, ToolContext, ToolDefinition } from '@/domain/tool/definition';
import {
  type InvalidOutcome,
  type NotApplicableOutcome,
  type Outcome,
  presentValue,
} from '@/domain/tool/result';

import { calculateAge, lacksAgeDays, requiresAgeDays } from './age';
import { classifyZScore, getBands } from './bands';
import {
  type Child,
  coversAge,
  type Indicator,
  isImplausible,
  scoreIndicators,
  usesRecumbentLength,
} from './calculation';
import { buildGrowthPoint } from './chart';
import { buildFindings } from './findings';
import { getMeasurementUnit, growthInputs, type GrowthValues } from './inputs';
import { buildGrowthSteps } from './steps';
import { formatAge, GROWTH_GUIDE, GROWTH_STRINGS, INDICATOR_LABELS } from './strings';

const USE_BMI_ACTION = { label: GROWTH_STRINGS.useBmi, entries: { indicator: 'bmiForAge' } };

function findAgeErrors(values: Partial<GrowthValues>): InvalidOutcome['errors'] | undefined {
  const { birthDate, measurementDate, ageYears = 0, ageMonths = 0, ageDays = 0 } = values;
  if (birthDate && measurementDate && measurementDate < birthDate) {
    return { measurementDate: GROWTH_STRINGS.measuredBeforeBirth };
  }
  if (ageYears > 0 && ageMonths > 11) return { ageMonths: GROWTH_STRINGS.tooManyMonths };
  if (ageYears + ageMonths > 0 && ageDays > 30) return { ageDays: GROWTH_STRINGS.tooManyDays };
  return undefined;
}

function checkValues(
  values: Partial<GrowthValues>,
): InvalidOutcome | NotApplicableOutcome | undefined {
  const errors = findAgeErrors(values);
  if (errors) return { status: 'invalid', errors };

  const { indicator } = values;
  const age = calculateAge(values);
  if (!age || !indicator || lacksAgeDays(values, age)) return undefined;
  if (age.days < 0) {
    return {
      status: 'notApplicable',
      reason: GROWTH_STRINGS.beforeTerm,
      alternative: { label: GROWTH_STRINGS.openFenton, toolId: 'fenton' },
    };
  }
  if (coversAge(indicator, age.days)) return undefined;
  if (!coversAge('bmiForAge', age.days))
    return { status: 'notApplicable', reason: GROWTH_STRINGS.beyondNineteenYears };
  return {
    status: 'notApplicable',
    reason: GROWTH_STRINGS.beyondFiveYears,
    alternative: indicator === 'headCircumferenceForAge' ? undefined : USE_BMI_ACTION,
  };
}

function buildPreview(values: Partial<GrowthValues>): Preview {
  const age = calculateAge(values);
  const captions: Record<string, string> = {};
  if (age && age.chronologicalDays >= 0)
    captions.measurementDate = formatAge(age.chronologicalDays);
  captions.ageMonths = values.ageYears ? GROWTH_STRINGS.extraMonths : GROWTH_STRINGS.totalMonths;
  if (!age || requiresAgeDays(values, age)) captions.ageDays = GROWTH_STRINGS.daysRequired;
  if (age && age.correctionDays > 0 && age.days >= 0) {
    captions.gestationalWeeks = GROWTH_STRINGS.describeCorrectedAge(formatAge(age.days));
  }
  const isCorrectionExpired = values.gestationalWeeks !== undefined && age?.correctionDays === 0;
  return {
    unit: GROWTH_STRINGS.zScoreUnit,
    summary: age && lacksAgeDays(values, age) ? GROWTH_STRINGS.daysMissing : undefined,
    bands: values.indicator && getBands(values.indicator, age?.days ?? 0),
    captions,
    notices: isCorrectionExpired
      ? [{ severity: 'warning', text: GROWTH_STRINGS.correctionExpired }]
      : [],
  };
}

function describeScore(indicator: Indicator, score: LmsScore, unit: Unit): string {
  if (isImplausible(indicator, score.zScore)) return GROWTH_STRINGS.implausibleSummary;
  const percentileText = formatPercentile(score.percentile);
  return indicator === 'bmiForAge'
    ? GROWTH_STRINGS.describeBmiSummary(percentileText, formatMeasurement(score.measurement, unit))
    : GROWTH_STRINGS.describeSummary(percentileText, formatMeasurement(score.lookup.m, unit));
}

function buildResult(values: GrowthValues, { units }: ToolContext): Outcome<ChartPoint> {
  const { indicator } = values;
  const age = calculateAge(values);
  if (!age || lacksAgeDays(values, age)) return { status: 'incomplete', missingKeys: ['ageDays'] };

  const child: Child = { ...values, ageDays: age.days };
  const scores = scoreIndicators(child);
  const score = scores.find((candidate) => candidate.indicator === indicator)?.score;
  // checkValues has accepted the age, so only a length or height can be outside its table.
  if (!score) {
    return {
      status: 'notApplicable',
      reason: usesRecumbentLength(age.days)
        ? GROWTH_STRINGS.beyondLengthRange
        : GROWTH_STRINGS.beyondHeightRange,
      alternative: USE_BMI_ACTION,
    };
  }

  const ageText = formatAge(age.days);
  return {
    status: 'complete',
    result: {
      title: INDICATOR_LABELS[indicator],
      variant: age.correctionDays > 0 ? GROWTH_STRINGS.describeCorrectedVariant(ageText) : ageText,
      ...presentValue(score.zScore, Z_SCORE_DECIMALS),
      classification: classifyZScore(indicator, age.days, score.zScore),
      valueText: formatZScore(score.zScore),
      unit: GROWTH_STRINGS.zScoreUnit,
      summary: describeScore(indicator, score, getMeasurementUnit(indicator, units)),
      ...buildFindings(indicator, scores, child, units),
      steps: buildGrowthSteps(values, age, child, score),
      output: buildGrowthPoint(indicator, age.days, score, units),
    },
  };
}

export const growthDefinition: ToolDefinition<typeof growthInputs, ChartPoint> = {
  formulaVersion: 1,
  resultTitle: GROWTH_STRINGS.resultTitle,
  inputs: growthInputs,
  bands: getBands('weightForAge', 0),
  guide: GROWTH_GUIDE,
  exampleInputs: {
    sex: 'male',
    birthDate: '10/03/2023',
    measurementDate: '10/03/2024',
    ageMonths: '12',
    weightKg: '9,6',
    lengthHeightCm: '74',
    headCircumferenceCm: '46,5',
  },
  checkValues,
  buildPreview,
  buildResult,
};
