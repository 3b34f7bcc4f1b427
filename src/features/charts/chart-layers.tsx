import { area, line } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path, Text as SvgText, type TextProps } from 'react-native-svg';

import type { Chart, ChartCurve, ChartPoint } from '@/domain/curves/chart';
import { formatTrimmed } from '@/domain/numbers/format-number';
import { useColors } from '@/ui/theme';
import { FONT_FAMILIES, type Palette } from '@/ui/tokens';

import { type ChartLayout, LABEL_FONT_SIZE, LABEL_GAP, spreadLabels } from './chart-layout';
import type { ChartSamples, Sample } from './chart-samples';

export interface LayerProps {
  chart: Chart;
  layout: ChartLayout;
}

/** From the vertical centre of a label to its baseline. */
const BASELINE_OFFSET = 4;

function getCurveColor({ severity }: ChartCurve, colors: Palette): string {
  return severity === 'normal' ? colors.primary : colors[severity];
}

export function CurvePath({ curve, pathData }: { curve: ChartCurve; pathData: string }): ReactNode {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={getCurveColor(curve, useColors())}
      strokeWidth={curve.severity === 'normal' ? 2.25 : 1.5}
      strokeDasharray={curve.isDashed ? '5 3' : undefined}
      strokeLinejoin="round"
    />
  );
}

function ChartLabel({ y, ...props }: Omit<TextProps, 'y'> & { y: number }): ReactNode {
  return (
    <SvgText
      y={y + BASELINE_OFFSET}
      fill={useColors().muted}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={LABEL_FONT_SIZE}
      {...props}
    />
  );
}

export const GridLayer = memo(function GridLayer({ layout }: Pick<LayerProps, 'layout'>) {
  const { left, right, top, bottom, xScale, yScale, xTicks, yTicks } = layout;
  const gridLines = [
    ...yTicks.map((tick) => `M${left} ${yScale(tick)}H${right}`),
    ...xTicks.map((tick) => `M${xScale(tick)} ${top}V${bottom}`),
    `M${left} ${top}V${bottom}H${right}`,
  ];
  return (
    <G>
      <Path d={gridLines.join('')} fill="none" stroke={useColors().border} strokeWidth={0.75} />
      {yTicks.map((tick) => (
        <ChartLabel key={tick} x={left - LABEL_GAP} y={yScale(tick)} textAnchor="end">
          {formatTrimmed(tick)}
        </ChartLabel>
      ))}
      {xTicks.map((tick) => (
        <ChartLabel key={tick} x={xScale(tick)} y={bottom + 2 * LABEL_GAP} textAnchor="middle">
          {formatTrimmed(tick)}
        </ChartLabel>
      ))}
    </G>
  );
});

export const CurveLayer = memo(function CurveLayer({
  chart,
  layout,
  samples,
}: LayerProps & { samples: ChartSamples }) {
  const colors = useColors();
  const { xScale, yScale } = layout;
  const drawNormalRange = area<ChartSamples['normalRange'][number]>(
    ({ x }) => xScale(x),
    ({ minY }) => yScale(minY),
    ({ maxY }) => yScale(maxY),
  );
  const drawCurve = line<Sample>(
    ({ x }) => xScale(x),
    ({ y }) => yScale(y),
  );
  const labels = chart.curves.map(({ label, getValue }) => ({
    label,
    y: yScale(getValue(chart.xAxis.max)),
  }));
  return (
    <G>
      <Path
        d={drawNormalRange(samples.normalRange) ?? ''}
        fill={colors.normal}
        fillOpacity={0.11}
      />
      {samples.curves.map(({ curve, points }) => (
        <CurvePath key={curve.label} curve={curve} pathData={drawCurve(points) ?? ''} />
      ))}
      {spreadLabels(labels, layout.bottom).map(({ label, y }) => (
        <ChartLabel
          key={label}
          x={layout.right + LABEL_GAP + 1}
          y={y}
          fontFamily={FONT_FAMILIES.strong}
        >
          {label}
        </ChartLabel>
      ))}
    </G>
  );
});

export function PointLayer({
  layout,
  point,
}: Pick<LayerProps, 'layout'> & { point: ChartPoint }): ReactNode {
  const colors = useColors();
  const [x, y] = [layout.xScale(point.x), layout.yScale(point.y)];
  return (
    <G>
      <Path
        d={`M${layout.left} ${y}H${x}V${layout.bottom}`}
        fill="none"
        stroke={colors.muted}
        strokeDasharray="3 3"
      />
      <Circle cx={x} cy={y} r={6.5} fill={colors.text} stroke={colors.surface} strokeWidth={2.5} />
    </G>
  );
}

/** The vertical line of a drag, with a dot on each curve. */
export function CursorLayer({ chart, layout, x }: LayerProps & { x: number }): ReactNode {
  const colors = useColors();
  const cursorX = layout.xScale(x);
  return (
    <G>
      <Line x1={cursorX} x2={cursorX} y1={layout.top} y2={layout.bottom} stroke={colors.text} />
      {chart.curves.map((curve) => (
        <Circle
          key={curve.label}
          cx={cursorX}
          cy={layout.yScale(curve.getValue(x))}
          r={4}
          fill={getCurveColor(curve, colors)}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </G>
  );
}
