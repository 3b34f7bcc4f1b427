import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Severity } from '@/domain/tool/bands';
import type { AngleRange } from '@/domain/tools/cardiac-axis/calculation';
import { formatAngleRange } from '@/domain/tools/cardiac-axis/strings';
import { useColors } from '@/ui/theme';

import { buildSectorPath, DIAL_RADIUS } from './geometry';
import { HexaxialDial } from './hexaxial-dial';
import { SectorLabels } from './sector-labels';

const WIDTH = 316;
const HEIGHT = 292;
/** Points at 0°. */
const ARROW_PATH = `M0 -2H${DIAL_RADIUS - 18}v-6L${DIAL_RADIUS - 1} 0l-17 8v-6H0z`;

interface HexaxialDiagramProps {
  range?: AngleRange;
  severity?: Severity;
}

/** An arrow for an exact axis, or a wedge for a range. */
function AxisMarker({ range, severity }: Required<HexaxialDiagramProps>): ReactNode {
  const colors = useColors();
  const [startDegrees, endDegrees] = range;
  if (startDegrees === endDegrees) {
    return (
      <Path
        d={ARROW_PATH}
        transform={`rotate(${startDegrees})`}
        fill={colors.primary}
        stroke={colors.primary}
        strokeLinejoin="round"
      />
    );
  }
  return (
    <Path
      d={buildSectorPath(range, 0, DIAL_RADIUS - 1)}
      fill={colors[severity]}
      fillOpacity={0.35}
      stroke={colors.primary}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
  );
}

export function HexaxialDiagram({ range, severity = 'neutral' }: HexaxialDiagramProps): ReactNode {
  const { t } = useTranslation('formulas');
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={
        range ? t('axis.diagram', { axis: formatAngleRange(range) }) : t('axis.emptyDiagram')
      }
      className="w-full max-w-[360px] self-center"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        <HexaxialDial />
        {range && <AxisMarker range={range} severity={severity} />}
        <SectorLabels range={range} />
        <Circle
          r={6}
          fill={range ? colors.primary : colors.controlBorder}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
