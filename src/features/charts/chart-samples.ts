import type { Chart, ChartCurve } from '@/domain/curves/chart';

import type { Extent } from './chart-layout';

export interface Sample {
  x: number;
  y: number;
}

/** The curves of a chart at evenly spaced positions, in the units of its axes. */
export interface ChartSamples {
  curves: { curve: ChartCurve; points: Sample[] }[];
  normalRange: { x: number; minY: number; maxY: number }[];
  /** The lowest and highest values of curves and normalRange. */
  yExtent: Extent;
}

const SEGMENT_COUNT = 96;

export function sampleChart(chart: Chart): ChartSamples {
  const { min, max } = chart.xAxis;
  const positions = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => min + ((max - min) * index) / SEGMENT_COUNT,
  );
  const curves = chart.curves.map((curve) => ({
    curve,
    points: positions.map((x) => ({ x, y: curve.getValue(x) })),
  }));
  const [getMinY, getMaxY] = chart.normalRange;
  const normalRange = positions.map((x) => ({ x, minY: getMinY(x), maxY: getMaxY(x) }));
  const values = [
    ...curves.flatMap(({ points }) => points.map(({ y }) => y)),
    ...normalRange.flatMap(({ minY, maxY }) => [minY, maxY]),
  ];
  return { curves, normalRange, yExtent: [Math.min(...values), Math.max(...values)] };
}
