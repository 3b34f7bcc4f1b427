import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Svg } from 'react-native-svg';

import {
  type BodyView,
  DRAWING_SIZE,
  loadBodyDrawings,
  type Point,
} from '@/data/burns/body-tables';
import { FIGURE_BY_AGE } from '@/domain/tools/burns/area';
import { findNearestShape } from '@/domain/tools/burns/hit-test';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { FigureLayers, getRegionId } from './figure-layers';
import { useAgeColumn, useMarkEditor } from './mark-editor';

/** The width, in points, that each figure leaves free in its half of the card. */
const FIGURE_INSET = 16;
const MAX_FIGURE_WIDTH = 220;
/** A touch that travels further than this, in points, is a drag rather than a tap. */
const MAX_TAP_TRAVEL = 12;

/** One view of the body. A plain View takes the touches, so the enclosing scroll view can claim a drag. */
export function BodyFigure({ view }: { view: BodyView }): ReactNode {
  const { t } = useTranslation('burns');
  const applyBrush = useMarkEditor((editor) => editor.applyBrush);
  const touchStartRef = useRef<Point>({ x: 0, y: 0 });
  const drawing = loadBodyDrawings()[FIGURE_BY_AGE[useAgeColumn() ?? 'adult']][view];
  const width = Math.min(
    useWindowDimensions().width / 2 - SCREEN_MARGIN - FIGURE_INSET,
    MAX_FIGURE_WIDTH,
  );
  const scale = width / DRAWING_SIZE.width;
  const size = { width, height: DRAWING_SIZE.height * scale };

  function handleRelease({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }: GestureResponderEvent): void {
    const travel = Math.hypot(pageX - touchStartRef.current.x, pageY - touchStartRef.current.y);
    const shape = findNearestShape(drawing.shapes, { x: locationX / scale, y: locationY / scale });
    if (shape && travel <= MAX_TAP_TRAVEL) applyBrush(getRegionId(view, shape));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('diagramLabel', { view: t(view) })}
      style={{ ...size, pointerEvents: 'box-only' }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        touchStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      }}
      onResponderRelease={handleRelease}
    >
      <Svg
        {...size}
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
      >
        <FigureLayers view={view} drawing={drawing} />
      </Svg>
    </View>
  );
}
