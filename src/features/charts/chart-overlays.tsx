import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { ChartCurve, ChartPoint } from '@/domain/curves/chart';
import { Text } from '@/ui/text';

import { CurvePath, type LayerProps } from './chart-layers';
import type { ChartLayout } from './chart-layout';
import type { ChartSamples } from './chart-samples';
import { formatCurveValue } from './chart-text';
import { isInCorner, rankCorners } from './label-corners';

const INSET = 6;
const READOUT_GAP = 12;

function Pill({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded-field bg-inverse px-3 py-1.5">
      <Text size="label" font="strong" color="white" className="text-center">
        {text}
      </Text>
    </View>
  );
}

export function PointLabel({
  samples,
  layout,
  point,
}: {
  samples: ChartSamples;
  layout: ChartLayout;
  point: ChartPoint;
}): ReactNode {
  const { left, right, top, bottom } = layout;
  const corners = useMemo(() => rankCorners(samples, layout), [samples, layout]);
  const corner = corners.find((candidate) => !isInCorner(candidate, layout, point));
  return (
    <View
      className={`absolute ${corner?.isLeft ? 'items-start' : 'items-end'} ${corner?.isTop ? 'justify-start' : 'justify-end'}`}
      style={{ left, top, width: right - left, height: bottom - top, padding: INSET }}
    >
      <Pill text={point.label} />
    </View>
  );
}

export function Prompt({ text }: { text: string }): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center px-4">
      <Pill text={text} />
    </View>
  );
}

/** The value of each curve at x, on the side of the cursor that has more room. */
export function Readout({ chart, layout, x }: LayerProps & { x: number }): ReactNode {
  const cursorX = layout.xScale(x);
  const isOnLeft = cursorX > (layout.left + layout.right) / 2;
  return (
    <View
      className="absolute top-0 items-end"
      style={isOnLeft ? { left: 0, width: cursorX - READOUT_GAP } : { left: cursorX + READOUT_GAP }}
    >
      <View className="rounded-tile bg-inverse px-2.5 py-2">
        <Text size="label" font="strong" color="white" className="pb-1">
          {chart.xAxis.formatValue(x)}
        </Text>
        {[...chart.curves].reverse().map((curve) => (
          <View key={curve.label} className="flex-row justify-between gap-2.5">
            <Text size="label" font="mono" color="inverseAccent">
              {curve.label}
            </Text>
            <Text size="label" font="monoStrong" color="white">
              {formatCurveValue(chart, curve, x)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Spells out the labels of the curves that have a name. */
export const Legend = memo(function Legend({ curves }: { curves: readonly ChartCurve[] }) {
  const namedCurves = curves.filter(({ name }) => name);
  if (namedCurves.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 pt-2.5">
      {namedCurves.map((curve) => (
        <View key={curve.label} className="flex-row items-center gap-1.5">
          <Svg width={13} height={4}>
            <CurvePath curve={curve} pathData="M0 2H13" />
          </Svg>
          <Text size="label" color="muted">{`${curve.name} (${curve.label})`}</Text>
        </View>
      ))}
    </View>
  );
});
