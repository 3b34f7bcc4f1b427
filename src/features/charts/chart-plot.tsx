import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { G, Svg } from 'react-native-svg';

import type { Chart, ChartPoint } from '@/domain/curves/chart';

import { CursorLayer, CurveLayer, GridLayer, PointLayer } from './chart-layers';
import { createLayout, fitYExtent, snapToXAxis } from './chart-layout';
import { PointLabel, Prompt, Readout } from './chart-overlays';
import { sampleChart } from './chart-samples';
import { describeChart } from './chart-text';

export interface ChartContent {
  /** Memoize it: the curves are redrawn whenever it changes. */
  chart: Chart;
  point?: ChartPoint;
  /** Names what is missing to select this patient's curves, and fades the ones shown. */
  prompt?: string;
}

/** How far a finger travels, in points, before it either drags the cursor or scrolls the form. */
const GESTURE_SLOP = 8;

export function ChartPlot({
  chart,
  point,
  prompt,
  width,
  height,
}: ChartContent & { width: number; height: number }): ReactNode {
  const { t } = useTranslation('charts');
  const [touchX, setTouchX] = useState<number>();
  const samples = useMemo(() => sampleChart(chart), [chart]);
  const [minY, maxY] = fitYExtent(samples.yExtent, point?.y);
  const layout = useMemo(
    () => createLayout(chart, [minY, maxY], width, height),
    [chart, minY, maxY, width, height],
  );
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('chart-drag')
        .enabled(!prompt)
        .activeOffsetX([-GESTURE_SLOP, GESTURE_SLOP])
        .failOffsetY([-GESTURE_SLOP, GESTURE_SLOP])
        .runOnJS(true)
        .onUpdate(({ x }) => setTouchX(x))
        .onFinalize(() => setTouchX(undefined)),
    [prompt],
  );
  const cursorX = touchX === undefined ? undefined : snapToXAxis(chart, layout, touchX);

  // The gesture root is here rather than around the app, so that it loads with the first chart.
  return (
    <GestureHandlerRootView style={{ width, height }}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={prompt ?? describeChart(chart, point, t)}
          collapsable={false}
          style={{ pointerEvents: 'box-only' }}
        >
          <Svg width={width} height={height}>
            <G opacity={prompt ? 0.3 : 1}>
              <GridLayer layout={layout} />
              <CurveLayer chart={chart} layout={layout} samples={samples} />
            </G>
            {point && <PointLayer layout={layout} point={point} />}
            {cursorX !== undefined && <CursorLayer chart={chart} layout={layout} x={cursorX} />}
          </Svg>
          {cursorX !== undefined && <Readout chart={chart} layout={layout} x={cursorX} />}
          {cursorX === undefined && point && (
            <PointLabel samples={samples} layout={layout} point={point} />
          )}
          {prompt ? <Prompt text={prompt} /> : null}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
