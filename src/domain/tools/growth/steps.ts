import type { LmsScore } from '@/domain/curves/lms';
import { buildLmsSteps } from '@/domain/curves/lms-steps';
import { formatDate } from '@/domain/dates/date-text';
import type { FormulaStep, FormulaTerm, Step } from '@/domain/tool/steps';
import { formatDays } from '@/domain/tools/gestational-age/strings';

import type { Age } from './age';
import {
  type Child,
  DAYS_PER_MONTH,
  getAdjustedLengthHeightCm,
  getPositionAdjustmentCm,
  type Indicator,
  usesReference2007,
} from './calculation';
import { getMeasurementUnit, type GrowthValues } from './inputs';
import { MEASUREMENT_LABELS, STEP_STRINGS } from './strings';

const { symbols } = STEP_STRINGS;

function createInputTerm(symbol: string, value = 0): FormulaTerm {
  return { symbol, value, isInput: true };
}

function buildAgeStep(values: GrowthValues, age: Age): Step {
  const { birthDate, measurementDate } = values;
  if (birthDate && measurementDate) {
    return {
      kind: 'text',
      title: STEP_STRINGS.age,
      explanation: STEP_STRINGS.datedAgeExplanation,
      note: STEP_STRINGS.describeInterval(
        formatDate(birthDate),
        formatDate(measurementDate),
        formatDays(age.chronologicalDays),
      ),
    };
  }
  return {
    kind: 'formula',
    title: STEP_STRINGS.age,
    explanation: STEP_STRINGS.typedAgeExplanation,
    formula: `(12 * years + months) * ${DAYS_PER_MONTH} + days`,
    terms: {
      years: createInputTerm(symbols.years, values.ageYears),
      months: createInputTerm(symbols.months, values.ageMonths),
      days: createInputTerm(symbols.days, values.ageDays),
    },
    result: { value: age.chronologicalDays, decimals: 0, unit: symbols.days },
  };
}

function buildCorrectionStep(values: GrowthValues, age: Age): FormulaStep {
  return {
    kind: 'formula',
    title: STEP_STRINGS.correctedAge,
    explanation: STEP_STRINGS.correctedAgeExplanation,
    formula: 'ageDays - (280 - 7 * weeks - days)',
    terms: {
      ageDays: { symbol: symbols.age, value: age.chronologicalDays, decimals: 0 },
      weeks: createInputTerm(symbols.weeks, values.gestationalWeeks),
      days: createInputTerm(symbols.days, values.gestationalDays),
    },
    result: { value: age.days, decimals: 0, unit: symbols.days },
  };
}

function buildMonthsStep(age: Age): FormulaStep {
  return {
    kind: 'formula',
    title: STEP_STRINGS.months,
    explanation: STEP_STRINGS.monthsExplanation,
    formula: `ageDays / ${DAYS_PER_MONTH}`,
    terms: { ageDays: { symbol: symbols.days, value: age.days } },
    result: { value: age.days / DAYS_PER_MONTH, decimals: 2, unit: symbols.months },
  };
}

/** Builds the position adjustment and the BMI, where indicator needs them. */
function buildBodySizeSteps(indicator: Indicator, child: Child, score: LmsScore): FormulaStep[] {
  const heightCm = getAdjustedLengthHeightCm(child);
  if (heightCm === undefined) return [];
  const adjustmentCm = getPositionAdjustmentCm(child);
  const steps: FormulaStep[] = [];
  if (adjustmentCm !== 0) {
    steps.push({
      kind: 'formula',
      title: STEP_STRINGS.position,
      explanation: STEP_STRINGS.positionExplanation,
      formula: `measuredCm ${adjustmentCm > 0 ? '+' : '-'} ${Math.abs(adjustmentCm)}`,
      terms: {
        measuredCm: createInputTerm(MEASUREMENT_LABELS.lengthHeightForAge, child.lengthHeightCm),
      },
      result: { value: heightCm, decimals: 2, unit: 'cm' },
    });
  }
  if (indicator === 'bmiForAge') {
    steps.push({
      kind: 'formula',
      title: MEASUREMENT_LABELS.bmiForAge,
      formula: 'weightKg / heightM ** 2',
      terms: {
        weightKg: createInputTerm(MEASUREMENT_LABELS.weightForAge, child.weightKg),
        heightM: createInputTerm(MEASUREMENT_LABELS.lengthHeightForAge, heightCm / 100),
      },
      result: { value: score.measurement, decimals: 3, unit: getMeasurementUnit(indicator).label },
    });
  }
  return steps;
}

export function buildGrowthSteps(
  values: GrowthValues,
  age: Age,
  child: Child,
  score: LmsScore,
): Step[] {
  const { indicator } = values;
  const isMonthly = usesReference2007(indicator, age.days);
  const ageLabel = isMonthly ? symbols.months : symbols.days;
  return [
    buildAgeStep(values, age),
    ...(age.correctionDays > 0 ? [buildCorrectionStep(values, age)] : []),
    ...(isMonthly ? [buildMonthsStep(age)] : []),
    ...buildBodySizeSteps(indicator, child, score),
    ...buildLmsSteps(score, {
      symbol: MEASUREMENT_LABELS[indicator],
      unitLabel: getMeasurementUnit(indicator).label,
      medianDecimals: 4,
      positionLabel: indicator === 'weightForLengthHeight' ? 'cm' : ageLabel,
    }),
  ];
}
