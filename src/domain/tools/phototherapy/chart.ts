import type { AxisRange, Chart, CurveFunction } from '@/domain/curves/chart';
import { convertFromCanonical, type Unit } from '@/domain/numbers/units';

import {
  FIRST_HOUR,
  getThresholds,
  LAST_HOUR,
  type RiskGroup,
  type Treatment,
  TREATMENTS,
} from './calculation';
import { BANDS_BY_LEVEL, formatHours, PHOTOTHERAPY_STRINGS, TREATMENT_STRINGS } from './strings';

const FIVE_DAYS: AxisRange = { min: FIRST_HOUR, max: 120, tickInterval: 24 };
const TWO_DAYS: AxisRange = { min: FIRST_HOUR, max: 48, tickInterval: 6 };
const FOURTEEN_DAYS: AxisRange = { min: FIRST_HOUR, max: LAST_HOUR, tickInterval: 48 };

/** Returns the same object for every age of a range, so that it can key a memoized chart. */
export function selectHourRange(ageHours: number | undefined): AxisRange {
  if (ageHours === undefined) return FIVE_DAYS;
  if (ageHours < 24) return TWO_DAYS;
  return ageHours <= 108 ? FIVE_DAYS : FOURTEEN_DAYS;
}

export function buildPhototherapyChart(
  riskGroup: RiskGroup,
  hourRange: AxisRange,
  unit: Unit,
): Chart {
  const unitsPerMgDl = convertFromCanonical(1, unit);

  /** Joins the hourly thresholds with straight lines, so that the curve is not drawn as steps. */
  function createCurveFunction(treatment: Treatment): CurveFunction {
    return (ageHours) => {
      const lowerMgDl = getThresholds(riskGroup, Math.floor(ageHours))[treatment];
      const upperMgDl = getThresholds(riskGroup, Math.ceil(ageHours))[treatment];
      return (lowerMgDl + (upperMgDl - lowerMgDl) * (ageHours % 1)) * unitsPerMgDl;
    };
  }

  const curves = TREATMENTS.map((treatment) => ({
    label: TREATMENT_STRINGS[treatment].abbreviation,
    name: TREATMENT_STRINGS[treatment].name,
    severity: BANDS_BY_LEVEL[treatment].severity,
    isDashed: treatment === 'escalation',
    getValue: createCurveFunction(treatment),
  }));
  return {
    xAxis: {
      ...hourRange,
      title: PHOTOTHERAPY_STRINGS.ageAxis,
      readoutInterval: 1,
      formatValue: formatHours,
    },
    yAxis: {
      title: PHOTOTHERAPY_STRINGS.bilirubin,
      unitLabel: unit.label,
      decimals: unit.decimals,
    },
    curves,
    normalRange: [
      () => 0,
      (ageHours) => Math.min(...curves.map(({ getValue }) => getValue(ageHours))),
    ],
  };
}
