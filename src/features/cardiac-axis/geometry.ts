import { arc } from 'd3-shape';

import type { AngleRange } from '@/domain/tools/cardiac-axis/calculation';

/** In drawing units, around an origin at the centre of the diagram. */
export const DIAL_RADIUS = 104;
/** From the middle of a line of text down to its baseline. */
export const BASELINE_OFFSET = 4;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** ECG angles run clockwise from three o'clock, as SVG angles do. */
export function getPoint(degrees: number, radius: number): { x: number; y: number } {
  const radians = convertToRadians(degrees);
  return { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
}

export function buildSectorPath(
  [startDegrees, endDegrees]: AngleRange,
  innerRadius: number,
  outerRadius: number,
): string {
  // d3 measures angles from twelve o'clock.
  const startAngle = convertToRadians(startDegrees + 90);
  const endAngle = convertToRadians(endDegrees + 90);
  return arc()({ innerRadius, outerRadius, startAngle, endAngle }) ?? '';
}
