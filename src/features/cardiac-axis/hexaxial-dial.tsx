import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { AXIS_BANDS } from '@/domain/tools/cardiac-axis/bands';
import { formatDegrees } from '@/domain/tools/cardiac-axis/strings';
import { useColors } from '@/ui/theme';
import { FONT_FAMILIES, TYPE_SCALE } from '@/ui/tokens';

import { BASELINE_OFFSET, buildSectorPath, DIAL_RADIUS, getPoint } from './geometry';

const RING_WIDTH = 5;
const RING_GAP_DEGREES = 0.8;
/** Labels are wider than tall, so they sit on an ellipse. */
const LABEL_RADII = { x: DIAL_RADIUS + 34, y: DIAL_RADIUS + 26 };
const LABEL_LINE_HEIGHT = 14;

interface SpokeProps {
  degrees: number;
  /** The lead whose positive pole is at degrees. */
  lead?: 'i' | 'ii' | 'iii' | 'avr' | 'avl' | 'avf';
}

const SPOKES: readonly SpokeProps[] = [
  { degrees: -150, lead: 'avr' },
  { degrees: -120 },
  { degrees: -90 },
  { degrees: -60 },
  { degrees: -30, lead: 'avl' },
  { degrees: 0, lead: 'i' },
  { degrees: 30 },
  { degrees: 60, lead: 'ii' },
  { degrees: 90, lead: 'avf' },
  { degrees: 120, lead: 'iii' },
  { degrees: 150 },
  { degrees: 180 },
];

function Spoke({ degrees, lead }: SpokeProps): ReactNode {
  const { t } = useTranslation('formulas');
  const colors = useColors();
  const end = getPoint(degrees, DIAL_RADIUS);
  const labelX = getPoint(degrees, LABEL_RADII.x).x;
  const labelY = getPoint(degrees, LABEL_RADII.y).y + BASELINE_OFFSET;
  return (
    <G>
      <Line
        x1={0}
        y1={0}
        x2={end.x}
        y2={end.y}
        stroke={colors.controlBorder}
        strokeDasharray={lead ? undefined : '2 4'}
      />
      {lead && (
        <SvgText
          x={labelX}
          y={labelY - LABEL_LINE_HEIGHT / 2}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.strong}
          fontSize={TYPE_SCALE.caption.size}
          fill={colors.text}
        >
          {t(`axis.leads.${lead}`)}
        </SvgText>
      )}
      <SvgText
        x={labelX}
        y={lead ? labelY + LABEL_LINE_HEIGHT / 2 : labelY}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.regular}
        fontSize={TYPE_SCALE.label.size}
        fill={colors.muted}
      >
        {formatDegrees(degrees)}
      </SvgText>
    </G>
  );
}

/** The fixed part of the diagram: one sector for each band, and the six limb leads. */
export const HexaxialDial = memo(function HexaxialDial() {
  const colors = useColors();
  return (
    <G>
      {AXIS_BANDS.map(({ min, severity }, index) => {
        const max = AXIS_BANDS[index + 1]?.min ?? 180;
        const ringRange = [min + RING_GAP_DEGREES, max - RING_GAP_DEGREES] as const;
        return (
          <G key={min}>
            <Path
              d={buildSectorPath([min, max], 0, DIAL_RADIUS)}
              fill={colors[`${severity}Fill`]}
            />
            <Path
              d={buildSectorPath(ringRange, DIAL_RADIUS, DIAL_RADIUS + RING_WIDTH)}
              fill={colors[severity]}
            />
          </G>
        );
      })}
      {SPOKES.map((spoke) => (
        <Spoke key={spoke.degrees} {...spoke} />
      ))}
    </G>
  );
});
