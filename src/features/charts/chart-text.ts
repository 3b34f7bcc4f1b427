import type { TFunction } from 'i18next';

import type { Chart, ChartCurve, ChartPoint } from '@/domain/curves/chart';
import { appendUnit, formatNumber } from '@/domain/numbers/format-number';

export function formatYTitle({ yAxis }: Chart): string {
  return `${yAxis.title} (${yAxis.unitLabel})`;
}

export function formatCurveValue({ yAxis }: Chart, curve: ChartCurve, x: number): string {
  return appendUnit(formatNumber(curve.getValue(x), yAxis.decimals), yAxis.unitLabel);
}

/** Describes chart for screen readers, with the values that a drag would read at point. */
export function describeChart(
  chart: Chart,
  point: ChartPoint | undefined,
  t: TFunction<'charts'>,
): string {
  const { xAxis, curves } = chart;
  const getName = (curve: ChartCurve): string => curve.name ?? curve.label;
  const description = t('description', {
    yTitle: formatYTitle(chart),
    xTitle: xAxis.title,
    min: xAxis.formatValue(xAxis.min),
    max: xAxis.formatValue(xAxis.max),
    curves: curves.map(getName).join(', '),
  });
  if (!point) return description;
  const readings = curves
    .map((curve) => `${getName(curve)}: ${formatCurveValue(chart, curve, point.x)}`)
    .join('; ');
  return `${description} ${t('pointDescription', { point: point.label, readings })}`;
}
