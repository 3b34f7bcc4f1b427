import { LENGTH_UNITS } from '@/domain/numbers/units';

import { INDICATORS, scoreIndicator } from './calculation';
import { buildGrowthChart, buildGrowthPoint, selectAgeRange } from './chart';
import { getMeasurementUnit } from './inputs';

const BOY = { sex: 'male', weightKg: 12, lengthHeightCm: 88, headCircumferenceCm: 48 };
const RANGE_EDGE_DAYS = [0, 182, 183, 730, 730.5, 731, 1826, 1826.25, 1856, 3652, 3653, 6970];

function buildChart(indicator, ageDays, { scale = 'zScore', units = {} } = {}) {
  return buildGrowthChart({
    indicator,
    sex: 'male',
    ageRange: selectAgeRange(indicator, ageDays),
    scale,
    measurementUnit: getMeasurementUnit(indicator, units),
    lengthUnit: LENGTH_UNITS[0],
  });
}

const readCurves = ({ curves }, x) => curves.map(({ getValue }) => Number(getValue(x).toFixed(1)));

test("draws WHO's published z-score curves of weight at 12 months", () => {
  expect(readCurves(buildChart('weightForAge', 365), 12)).toEqual([6.9, 7.7, 9.6, 12, 13.3]);
});

test("draws WHO's published percentile curves of weight at 12 months", () => {
  expect(readCurves(buildChart('weightForAge', 365, { scale: 'percentile' }), 12)).toEqual([
    7.8, 8.6, 9.6, 10.8, 11.8,
  ]);
});

test('draws the curves in the displayed unit', () => {
  expect(readCurves(buildChart('weightForAge', 365, { units: { weightKg: 'lb' } }), 12)[2]).toBe(
    21.3,
  );
});

describe.each(INDICATORS)('%s at the edges of each age range', (indicator) => {
  const plots = RANGE_EDGE_DAYS.flatMap((ageDays) => {
    const score = scoreIndicator(indicator, { ...BOY, ageDays });
    if (!score) return [];
    return {
      score,
      chart: buildChart(indicator, ageDays),
      point: buildGrowthPoint(indicator, ageDays, score, {}),
    };
  });

  test('keeps the point on the x axis', () => {
    expect(
      plots.filter(({ chart: { xAxis }, point }) => point.x < xAxis.min || point.x > xAxis.max),
    ).toEqual([]);
  });

  test('draws the median that scored the point', () => {
    for (const { score, chart, point } of plots) {
      expect(chart.curves.find(({ label }) => label === '0').getValue(point.x)).toBeCloseTo(
        score.lookup.m,
        2,
      );
    }
  });
});
