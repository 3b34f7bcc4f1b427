import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Text as SvgText } from 'react-native-svg';

import type { AngleRange } from '@/domain/tools/cardiac-axis/calculation';
import { useColors } from '@/ui/theme';
import { FONT_FAMILIES, TYPE_SCALE } from '@/ui/tokens';

import { BASELINE_OFFSET, getPoint } from './geometry';

const LABEL_RADIUS = 70;
const ARROW_CLEARANCE_DEGREES = 14;

/** Each angle lies between two spokes. alternateDegrees applies when the arrow covers degrees. */
const SECTORS = [
  { name: 'extreme', degrees: -165, alternateDegrees: -135 },
  { name: 'left', degrees: -45, alternateDegrees: -75 },
  { name: 'normal', degrees: 15, alternateDegrees: 45 },
  { name: 'right', degrees: 165, alternateDegrees: 135 },
] as const;

/** Names each sector along a radius. */
export function SectorLabels({ range }: { range: AngleRange | undefined }): ReactNode {
  const { t } = useTranslation('formulas');
  const colors = useColors();
  return SECTORS.map(({ name, degrees, alternateDegrees }) => {
    const isCovered = range?.some(
      (limitDegrees) => Math.abs(limitDegrees - degrees) < ARROW_CLEARANCE_DEGREES,
    );
    const labelDegrees = isCovered ? alternateDegrees : degrees;
    const { x, y } = getPoint(labelDegrees, LABEL_RADIUS);
    const uprightDegrees = x < 0 ? labelDegrees + 180 : labelDegrees;
    return (
      <G key={name} transform={`translate(${x} ${y}) rotate(${uprightDegrees})`}>
        <SvgText
          y={BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.strong}
          fontSize={TYPE_SCALE.label.size}
          fill={colors.text}
        >
          {t(`axis.sectors.${name}`)}
        </SvgText>
      </G>
    );
  });
}
