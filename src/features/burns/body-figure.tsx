import { memo, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { ClipPath, Defs, G, Path, Pattern, Rect, Svg } from 'react-native-svg';

import {
  type BodyDrawing,
  type BodyShape,
  type BodyView,
  DRAWING_SIZE,
  type Point,
} from '@/data/burns/body-tables';
import { findNearestShape } from '@/domain/tools/burns/hit-test';
import { type BurnMarks, getRegionMark, type RegionMark } from '@/domain/tools/burns/marks';
import { useColors } from '@/ui/theme';
import { PALETTES } from '@/ui/tokens';

/** A touch that travels further than this, in points, is a drag rather than a tap. */
const MAX_TAP_TRAVEL = 12;

/** Third degree is hatched, so that colour is not the only sign of depth. */
const HatchPattern = memo(function HatchPattern({ view }: { view: BodyView }) {
  return (
    <Defs>
      <Pattern id={`${view}-hatch`} width={7} height={7} patternUnits="userSpaceOnUse">
        <Rect width={7} height={7} fill={PALETTES.light.critical} />
        <Path
          d="M-1 1l2-2M0 7l7-7M6 8l2-2"
          stroke={PALETTES.light.criticalText}
          strokeWidth={1.8}
        />
      </Pattern>
    </Defs>
  );
});

const RegionShape = memo(function RegionShape({
  view,
  shape,
  partialThickness,
  fullThickness,
}: RegionMark & { view: BodyView; shape: BodyShape }) {
  const colors = useColors();
  const outline = {
    d: shape.pathData,
    stroke: colors.surface,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  } as const;
  const hatchFill = `url(#${view}-hatch)`;
  if (partialThickness + fullThickness === 0) return <Path {...outline} fill={colors.figure} />;
  if (partialThickness === 1) return <Path {...outline} fill={colors.warning} />;
  if (fullThickness === 1) return <Path {...outline} fill={hatchFill} />;

  const clipId = `${view}-${shape.partId}`;
  const top = Math.min(...shape.outline.map(({ y }) => y));
  const height = Math.max(...shape.outline.map(({ y }) => y)) - top;
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={shape.pathData} />
        </ClipPath>
      </Defs>
      <Path d={shape.pathData} fill={colors.figure} />
      <G clipPath={`url(#${clipId})`}>
        <Rect
          y={top}
          width={DRAWING_SIZE.width}
          height={height * partialThickness}
          fill={colors.warning}
        />
        <Rect
          y={top + height * partialThickness}
          width={DRAWING_SIZE.width}
          height={height * fullThickness}
          fill={hatchFill}
        />
      </G>
      <Path {...outline} fill="none" />
    </G>
  );
});

interface BodyFigureProps {
  label: string;
  view: BodyView;
  drawing: BodyDrawing;
  marks: BurnMarks;
  selectedRegionId?: string;
  width: number;
  onTapRegion: (regionId: string) => void;
}

/** One view of the body. A plain View takes the touches, so the enclosing scroll view can claim a drag. */
export function BodyFigure({
  label,
  view,
  drawing,
  marks,
  selectedRegionId,
  width,
  onTapRegion,
}: BodyFigureProps): ReactNode {
  const colors = useColors();
  const touchStartRef = useRef<Point>({ x: 0, y: 0 });
  const scale = width / DRAWING_SIZE.width;
  const getRegionId = (shape: BodyShape): string => `${view}.${shape.partId}`;
  const selectedShape = drawing.shapes.find((shape) => getRegionId(shape) === selectedRegionId);

  function handleRelease({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }: GestureResponderEvent): void {
    const travel = Math.hypot(pageX - touchStartRef.current.x, pageY - touchStartRef.current.y);
    const shape = findNearestShape(drawing.shapes, { x: locationX / scale, y: locationY / scale });
    if (shape && travel <= MAX_TAP_TRAVEL) onTapRegion(getRegionId(shape));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ pointerEvents: 'box-only' }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        touchStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      }}
      onResponderRelease={handleRelease}
    >
      <Svg
        width={width}
        height={DRAWING_SIZE.height * scale}
        viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
      >
        <HatchPattern view={view} />
        {drawing.shapes.map((shape) => (
          <RegionShape
            key={shape.partId}
            view={view}
            shape={shape}
            {...getRegionMark(marks, getRegionId(shape))}
          />
        ))}
        <Path
          d={drawing.detailsPathData}
          fill="none"
          stroke={PALETTES.light.text}
          strokeOpacity={0.25}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
        {selectedShape && (
          <Path
            d={selectedShape.pathData}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
