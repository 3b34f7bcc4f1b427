import { convertFromCanonical, type Unit } from '@/domain/numbers/units';

import type { Chart, ChartCurve, CurveFunction } from './chart';
import { calculateValueAtZScore, type Lms } from './lms';

const CURVES = {
  '−3': { zScore: -3, severity: 'critical' },
  '−2': { zScore: -2, severity: 'warning' },
  '−1': { zScore: -1, severity: 'neutral', isDashed: true },
  '0': { zScore: 0, severity: 'normal' },
  '+1': { zScore: 1, severity: 'neutral', isDashed: true },
  '+2': { zScore: 2, severity: 'warning' },
  '+3': { zScore: 3, severity: 'critical' },
  P3: { zScore: -1.880794, severity: 'critical' },
  P10: { zScore: -1.281552, severity: 'warning' },
  P15: { zScore: -1.036433, severity: 'neutral', isDashed: true },
  P50: { zScore: 0, severity: 'normal' },
  P85: { zScore: 1.036433, severity: 'neutral', isDashed: true },
  P90: { zScore: 1.281552, severity: 'warning' },
  P97: { zScore: 1.880794, severity: 'critical' },
} as const;

type CurveLabel = keyof typeof CURVES;

export interface CurveSet {
  labels: readonly CurveLabel[];
  normalRange: readonly [CurveLabel, CurveLabel];
}

/** Builds curves in unit. getLms takes a position on the x axis. */
export function buildLmsCurves(
  { labels, normalRange: [minLabel, maxLabel] }: CurveSet,
  getLms: (x: number) => Lms,
  unit: Unit,
): Pick<Chart, 'curves' | 'normalRange'> {
  const unitsPerCanonicalUnit = convertFromCanonical(1, unit);
  function createCurveFunction(label: CurveLabel): CurveFunction {
    return (x) => calculateValueAtZScore(getLms(x), CURVES[label].zScore) * unitsPerCanonicalUnit;
  }
  return {
    curves: labels.map((label): ChartCurve => ({
      ...CURVES[label],
      label,
      getValue: createCurveFunction(label),
    })),
    normalRange: [createCurveFunction(minLabel), createCurveFunction(maxLabel)],
  };
}
