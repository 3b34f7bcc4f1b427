import type { ChartLayout } from './chart-layout';
import type { ChartSamples, Sample } from './chart-samples';

interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

/** In order of preference. Opposite corners ensure that one is always free of the point. */
const CORNERS: Corner[] = [
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: false },
  { isLeft: false, isTop: true },
];

/** The longest point label at the largest font scale, with a margin, in points. */
const LABEL_SIZE = { width: 200, height: 46 };

export function isInCorner({ isLeft, isTop }: Corner, layout: ChartLayout, point: Sample): boolean {
  return (
    Math.abs(layout.xScale(point.x) - (isLeft ? layout.left : layout.right)) < LABEL_SIZE.width &&
    Math.abs(layout.yScale(point.y) - (isTop ? layout.top : layout.bottom)) < LABEL_SIZE.height
  );
}

/** Orders the corners of the plot by how much of the curves a label there would cover. */
export function rankCorners(samples: ChartSamples, layout: ChartLayout): Corner[] {
  const points = samples.curves.flatMap((curve) => curve.points);
  return CORNERS.map((corner) => ({
    ...corner,
    coveredCount: points.filter((point) => isInCorner(corner, layout, point)).length,
  })).sort((first, second) => first.coveredCount - second.coveredCount);
}
