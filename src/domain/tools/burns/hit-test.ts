import { polygonContains } from 'd3-polygon';

import type { BodyShape, Point } from '@/data/burns/body-tables';
import { clampValue } from '@/domain/numbers/arithmetic';

/** How far outside the body a tap still selects a region, in drawing units. */
const MAX_TAP_DISTANCE = 22;

function measureSegmentDistance(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const position = squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  return Math.hypot(start.x + position * deltaX - point.x, start.y + position * deltaY - point.y);
}

function containsPoint({ outline }: BodyShape, point: Point): boolean {
  return polygonContains(
    outline.map(({ x, y }) => [x, y]),
    [point.x, point.y],
  );
}

function measureOutlineDistance({ outline }: BodyShape, point: Point): number {
  return Math.min(
    ...outline.map((vertex, index) =>
      measureSegmentDistance(point, outline.at(index - 1) ?? vertex, vertex),
    ),
  );
}

/** Returns the shape that contains point, or else the nearest one within MAX_TAP_DISTANCE. */
export function findNearestShape(
  shapes: readonly BodyShape[],
  point: Point,
): BodyShape | undefined {
  const containingShape = shapes.findLast((shape) => containsPoint(shape, point));
  if (containingShape) return containingShape;
  const distances = shapes.map((shape) => measureOutlineDistance(shape, point));
  const minDistance = Math.min(...distances);
  return minDistance <= MAX_TAP_DISTANCE ? shapes[distances.indexOf(minDistance)] : undefined;
}
