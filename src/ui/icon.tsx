import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isFilled,
  strokeWidth = 2,
}: IconProps) {
  const colorValue = useColors()[color];
  return (
    <Glyph
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={strokeWidth}
    />
  );
});

export function IconTile({ glyph }: { glyph: LucideIcon }): ReactNode {
  return (
    <View className="h-[38px] w-[38px] items-center justify-center rounded-tile bg-primary-soft">
      <Icon glyph={glyph} color="primary" />
    </View>
  );
}
