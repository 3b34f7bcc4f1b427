import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { PALETTES } from './tokens';

const BEAD_PATH =
  'M11.5 10.4v1.2M17 10.4v1.2M24.5 17.4v1.2M11.5 24.4v1.2M19 24.4v1.2M24.5 24.4v1.2';

export function Logo({ size }: { size: number }): ReactNode {
  const { primary, primaryTint, white } = PALETTES.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 36 36">
      <Rect width={36} height={36} rx={10} fill={primary} />
      <Path
        d="M7 11h22M7 18h22M7 25h22"
        stroke={primaryTint}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path d={BEAD_PATH} stroke={white} strokeWidth={4.4} strokeLinecap="round" />
    </Svg>
  );
}
