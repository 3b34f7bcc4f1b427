import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { Chart } from '@/domain/curves/chart';
import { clampValue } from '@/domain/numbers/arithmetic';
import { formatTrimmed } from '@/domain/numbers/format-number';
import { removeFloatError } from '@/domain/numbers/rounding';

export type Extent = readonly [min: number, max: number];

/** The plot area and its scales, in points. */
export interface ChartLayout {
  left: number;
  right: number;
  top: number;
  bottom: number;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: number[];
  yTicks: number[];
}

export const LABEL_FONT_SIZE = 11;
export const LABEL_GAP = 7;

const CHARACTER_WIDTH = 6.6;
const LABEL_LINE_HEIGHT = 12;
const MARGINS = { top: 10, right: 32, bottom: 22 };
const Y_TICK_COUNT = 6;

/** Widens curveExtent to round numbers that also include pointY, however extreme. */
export function fitYExtent([min, max]: Extent, pointY = min): Extent {
  const scale = scaleLinear([Math.min(min, pointY), Math.max(max, pointY)], [0, 1]).nice(
    2 * Y_TICK_COUNT,
  );
  return [scale.invert(0), scale.invert(1)];
}

export function createLayout(
  { xAxis }: Chart,
  yExtent: Extent,
  width: number,
  height: number,
): ChartLayout {
  const [top, bottom] = [MARGINS.top, height - MARGINS.bottom];
  const yScale = scaleLinear(yExtent, [bottom, top]);
  const yTicks = yScale.ticks(Y_TICK_COUNT);
  const left =
    Math.max(...yTicks.map((tick) => formatTrimmed(tick).length)) * CHARACTER_WIDTH + LABEL_GAP + 2;
  const right = width - MARGINS.right;
  const xTicks: number[] = [];
  for (
    let tick = Math.ceil(xAxis.min / xAxis.tickInterval) * xAxis.tickInterval;
    tick <= xAxis.max;
    tick += xAxis.tickInterval
  ) {
    xTicks.push(tick);
  }
  return {
    left,
    right,
    top,
    bottom,
    xScale: scaleLinear([xAxis.min, xAxis.max], [left, right]),
    yScale,
    xTicks,
    yTicks,
  };
}

/** Snaps the horizontal position of a finger, in points, to a round value on the x axis. */
export function snapToXAxis({ xAxis }: Chart, { xScale }: ChartLayout, touchX: number): number {
  const x = Math.round(xScale.invert(touchX) / xAxis.readoutInterval) * xAxis.readoutInterval;
  return clampValue(removeFloatError(x), xAxis.min, xAxis.max);
}

/** Moves the labels that would overlap apart, keeping their order and staying above maxY. */
export function spreadLabels<Label extends { y: number }>(
  labels: readonly Label[],
  maxY: number,
): Label[] {
  let previousY = -Infinity;
  return [...labels]
    .sort((first, second) => first.y - second.y)
    .map((label, index) => {
      const laterLabelsHeight = (labels.length - 1 - index) * LABEL_LINE_HEIGHT;
      previousY = clampValue(label.y, previousY + LABEL_LINE_HEIGHT, maxY - laterLabelsHeight);
      return { ...label, y: previousY };
    });
}
