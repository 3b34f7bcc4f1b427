import { memo, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import {
  type BodyDrawing,
  type BodyShape,
  type BodyView,
  DRAWING_SIZE,
} from '@/data/burns/body-tables';
import { getRegionMark, type RegionMark } from '@/domain/tools/burns/marks';
import { useSessionState } from '@/features/tool/session-context';
import { useColors } from '@/ui/theme';
import { PALETTES } from '@/ui/tokens';

import { useMarkEditor, useMarks } from './mark-editor';

interface LayerProps {
  view: BodyView;
  drawing: BodyDrawing;
}

export function getRegionId(view: BodyView, shape: BodyShape): string {
  return `${view}.${shape.partId}`;
}

/** Third degree is hatched, so that colour is not the only sign of depth. */
function HatchPattern({ view }: { view: BodyView }): ReactNode {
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
}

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

function RegionLayer({ view, drawing }: LayerProps): ReactNode {
  const marks = useMarks();
  return drawing.shapes.map((shape) => (
    <RegionShape
      key={shape.partId}
      view={view}
      shape={shape}
      {...getRegionMark(marks, getRegionId(view, shape))}
    />
  ));
}

function SelectionLayer({ view, drawing }: LayerProps): ReactNode {
  const { primary } = useColors();
  const isEditing = useSessionState(({ activeKey }) => activeKey === 'marks');
  const selectedShape = useMarkEditor(({ selectedRegionId }) =>
    drawing.shapes.find((shape) => getRegionId(view, shape) === selectedRegionId),
  );
  if (!isEditing || !selectedShape) return null;
  return (
    <Path
      d={selectedShape.pathData}
      fill="none"
      stroke={primary}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}

/** The SVG content of one view. Its layers subscribe by themselves, so that a tap renders only them. */
export function FigureLayers(props: LayerProps): ReactNode {
  return (
    <>
      <HatchPattern view={props.view} />
      <RegionLayer {...props} />
      <Path
        d={props.drawing.detailsPathData}
        fill="none"
        stroke={PALETTES.light.text}
        strokeOpacity={0.25}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <SelectionLayer {...props} />
    </>
  );
}
