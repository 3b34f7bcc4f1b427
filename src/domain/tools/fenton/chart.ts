import type { FentonMeasure } from '@/data/curves/curve-tables';
import type { AxisRange, Chart } from '@/domain/curves/chart';
import { buildLmsCurves, type CurveSet } from '@/domain/curves/lms-curves';
import type { Unit } from '@/domain/numbers/units';
import type { Sex } from '@/domain/tool/common-inputs';
import { DAYS_PER_WEEK, splitAge } from '@/domain/tools/gestational-age/calculation';

import { FIRST_WEEKS, LAST_WEEK, lookUpFentonLms } from './calculation';
import { fentonInputs } from './inputs';
import { FENTON_STRINGS, formatWeeks } from './strings';

const CURVE_SET: CurveSet = {
  labels: ['P3', 'P10', 'P50', 'P90', 'P97'],
  normalRange: ['P10', 'P90'],
};

const FULL_RANGE: AxisRange = { min: 22, max: LAST_WEEK, tickInterval: 4 };
const EARLY_RANGE: AxisRange = { min: 22, max: 32, tickInterval: 2 };
const MIDDLE_RANGE: AxisRange = { min: 28, max: 42, tickInterval: 2 };
const LATE_RANGE: AxisRange = { min: 36, max: LAST_WEEK, tickInterval: 2 };

/** Returns the same object for every week of a range, so that it can key a memoized chart. */
export function selectWeekRange(completedWeeks: number | undefined): AxisRange {
  if (completedWeeks === undefined) return FULL_RANGE;
  if (completedWeeks < 30) return EARLY_RANGE;
  return completedWeeks < 40 ? MIDDLE_RANGE : LATE_RANGE;
}

function formatAgeWeeks(ageWeeks: number): string {
  const { completedWeeks, remainderDays } = splitAge(Math.round(ageWeeks * DAYS_PER_WEEK));
  return formatWeeks(completedWeeks, remainderDays);
}

export function buildFentonChart(
  measure: FentonMeasure,
  sex: Sex,
  weekRange: AxisRange,
  unit: Unit,
): Chart {
  return {
    xAxis: {
      ...weekRange,
      min: Math.max(weekRange.min, FIRST_WEEKS[measure]),
      title: FENTON_STRINGS.ageAxis,
      readoutInterval: 1 / DAYS_PER_WEEK,
      formatValue: formatAgeWeeks,
    },
    yAxis: { title: fentonInputs[measure].label, unitLabel: unit.label, decimals: unit.decimals },
    ...buildLmsCurves(CURVE_SET, (ageWeeks) => lookUpFentonLms(measure, sex, ageWeeks), unit),
  };
}
