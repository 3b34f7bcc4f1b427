import type { Chart, ChartPoint } from '@/domain/curves/chart';
import type { Lms, LmsScore } from '@/domain/curves/lms';
import { buildLmsCurves, type CurveSet } from '@/domain/curves/lms-curves';
import { formatMeasurement } from '@/domain/curves/strings';
import { clampValue } from '@/domain/numbers/arithmetic';
import { formatQuantity } from '@/domain/numbers/format-number';
import { convertFromCanonical, convertToCanonical, type Unit } from '@/domain/numbers/units';
import { findBand } from '@/domain/tool/bands';
import type { Sex } from '@/domain/tool/common-inputs';
import type { ToolContext } from '@/domain/tool/definition';

import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from './age';
import {
  type AgeIndicator,
  DAYS_PER_MONTH,
  END_OF_REFERENCE_DAYS,
  FIRST_STANDING_DAY,
  FIVE_YEARS_DAYS,
  getScoredAgeDays,
  hasReference2007,
  type Indicator,
  LAST_STANDARD_DAY,
  locateAge,
  locateLengthHeight,
  lookUpWhoLms,
  usesRecumbentLength,
} from './calculation';
import { getMeasurementUnit } from './inputs';
import { formatAge, GROWTH_STRINGS, MEASUREMENT_LABELS } from './strings';

export const CURVE_SCALES = ['zScore', 'percentile'] as const;

export type CurveScale = (typeof CURVE_SCALES)[number];

/** The ages of one chart, in days. No range spans a change of table, where the curves jump. */
interface AgeRange {
  min: number;
  max: number;
  /** The last age that is read, when max already belongs to the next table. */
  lastDay?: number;
  axis: { title: string; daysPerUnit: number; tickInterval: number; readoutInterval: number };
}

interface GrowthChartOptions {
  indicator: Indicator;
  sex: Sex;
  ageRange: AgeRange;
  scale: CurveScale;
  measurementUnit: Unit;
  lengthUnit: Unit;
}

/** An x axis and the reference along it, in canonical units. */
interface Reference {
  xAxis: Chart['xAxis'];
  getLms: (x: number) => Lms;
}

const MONTH_AXIS = {
  title: GROWTH_STRINGS.ageInMonths,
  daysPerUnit: DAYS_PER_MONTH,
  tickInterval: 3,
  readoutInterval: 0.5,
};
const YEAR_AXIS = {
  title: GROWTH_STRINGS.ageInYears,
  daysPerUnit: DAYS_PER_YEAR,
  tickInterval: 1,
  readoutInterval: 1 / MONTHS_PER_YEAR,
};

const FIRST_SEMESTER: AgeRange = {
  min: 0,
  max: 6 * DAYS_PER_MONTH,
  axis: { ...MONTH_AXIS, tickInterval: 1, readoutInterval: 0.1 },
};
const UNDER_TWO: AgeRange = {
  min: 0,
  max: 2 * DAYS_PER_YEAR,
  lastDay: FIRST_STANDING_DAY - 1,
  axis: MONTH_AXIS,
};
const TWO_TO_FIVE: AgeRange = {
  min: UNDER_TWO.max,
  max: FIVE_YEARS_DAYS,
  lastDay: Math.floor(FIVE_YEARS_DAYS),
  axis: { ...YEAR_AXIS, tickInterval: 0.5 },
};
const TWO_TO_END_OF_STANDARDS: AgeRange = {
  min: UNDER_TWO.max,
  max: LAST_STANDARD_DAY,
  axis: TWO_TO_FIVE.axis,
};
const FIVE_TO_TEN: AgeRange = { min: FIVE_YEARS_DAYS, max: 10 * DAYS_PER_YEAR, axis: YEAR_AXIS };
const TEN_TO_NINETEEN: AgeRange = {
  min: FIVE_TO_TEN.max,
  max: END_OF_REFERENCE_DAYS,
  axis: YEAR_AXIS,
};

const PERCENTILE_LABELS = ['P3', 'P15', 'P50', 'P85', 'P97'] as const;
const CURVE_SETS: Record<CurveScale, CurveSet> = {
  zScore: { labels: ['−3', '−2', '0', '+2', '+3'], normalRange: ['−2', '+2'] },
  percentile: { labels: PERCENTILE_LABELS, normalRange: ['P3', 'P97'] },
};
/** BMI and weight-for-length/height have a further cut-off at +1. */
const BODY_MASS_CURVE_SETS: Record<CurveScale, CurveSet> = {
  zScore: { labels: ['−3', '−2', '−1', '0', '+1', '+2', '+3'], normalRange: ['−2', '+1'] },
  percentile: { labels: PERCENTILE_LABELS, normalRange: ['P3', 'P85'] },
};

/** Returns the same object for every age of a range, so that it can key a memoized chart. */
export function selectAgeRange(indicator: Indicator, ageDays: number | undefined): AgeRange {
  if (ageDays === undefined) return UNDER_TWO;
  if (ageDays < FIRST_SEMESTER.max) return FIRST_SEMESTER;
  const laterRanges = hasReference2007(indicator)
    ? [TWO_TO_FIVE, FIVE_TO_TEN, TEN_TO_NINETEEN]
    : [TWO_TO_END_OF_STANDARDS];
  return findBand([UNDER_TWO, ...laterRanges], ageDays);
}

function buildAgeReference(
  indicator: AgeIndicator,
  { sex, ageRange }: GrowthChartOptions,
): Reference {
  const {
    min,
    max,
    lastDay = max,
    axis: { daysPerUnit, ...axis },
  } = ageRange;
  const firstDay = getScoredAgeDays(indicator, min);
  return {
    xAxis: {
      ...axis,
      min: min / daysPerUnit,
      max: max / daysPerUnit,
      formatValue: (x) => formatAge(x * daysPerUnit),
    },
    getLms: (x) =>
      lookUpWhoLms(sex, locateAge(indicator, clampValue(x * daysPerUnit, firstDay, lastDay))),
  };
}

function buildLengthReference({ sex, ageRange, lengthUnit }: GrowthChartOptions): Reference {
  const { name, minCm, maxCm } = usesRecumbentLength(ageRange.min)
    ? { name: GROWTH_STRINGS.length, minCm: 45, maxCm: 110 }
    : { name: GROWTH_STRINGS.height, minCm: 65, maxCm: 120 };
  return {
    xAxis: {
      title: `${name} (${lengthUnit.label})`,
      min: convertFromCanonical(minCm, lengthUnit),
      max: convertFromCanonical(maxCm, lengthUnit),
      tickInterval: Math.round(convertFromCanonical(10, lengthUnit)),
      readoutInterval: 0.5,
      formatValue: (x) => formatQuantity(x, lengthUnit.label, lengthUnit.decimals),
    },
    getLms: (x) =>
      lookUpWhoLms(sex, locateLengthHeight(convertToCanonical(x, lengthUnit), ageRange.min)),
  };
}

export function buildGrowthChart(options: GrowthChartOptions): Chart {
  const { indicator, scale, measurementUnit } = options;
  const { xAxis, getLms } =
    indicator === 'weightForLengthHeight'
      ? buildLengthReference(options)
      : buildAgeReference(indicator, options);
  const isBodyMass = indicator === 'bmiForAge' || indicator === 'weightForLengthHeight';
  return {
    xAxis,
    yAxis: { title: MEASUREMENT_LABELS[indicator], unitLabel: measurementUnit.label, decimals: 1 },
    ...buildLmsCurves(
      (isBodyMass ? BODY_MASS_CURVE_SETS : CURVE_SETS)[scale],
      getLms,
      measurementUnit,
    ),
  };
}

export function buildGrowthPoint(
  indicator: Indicator,
  ageDays: number,
  { measurement, lookup }: LmsScore,
  units: ToolContext['units'],
): ChartPoint {
  const unit = getMeasurementUnit(indicator, units);
  const lengthUnit = getMeasurementUnit('lengthHeightForAge', units);
  const [x, xText] =
    indicator === 'weightForLengthHeight'
      ? [
          convertFromCanonical(lookup.position, lengthUnit),
          formatMeasurement(lookup.position, lengthUnit),
        ]
      : [ageDays / selectAgeRange(indicator, ageDays).axis.daysPerUnit, formatAge(ageDays)];
  return {
    x,
    y: convertFromCanonical(measurement, unit),
    label: `${xText} · ${formatMeasurement(measurement, unit)}`,
  };
}
